import { latitudeContextAt } from './latitude';

test.each([
    [[0, 29, -29], "Tides near the equator vary less with the moon's declination"],
    [[30, 59, -30, -59], 'Mid-latitude context'],
    [[60, 90, -60, -65], 'High-latitude coasts may show strong daily inequality'],
])('latitudes %p read %p', (latitudes, line) => {
    expect(new Set(latitudes.map(latitudeContextAt))).toEqual(new Set([line]));
});
