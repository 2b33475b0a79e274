import { hemisphereAt } from './latitude';

test('only latitudes below zero are southern', () => {
    expect([-1, -0, 0, 1].map(hemisphereAt)).toEqual([
        'Southern',
        'Northern',
        'Northern',
        'Northern',
    ]);
});
