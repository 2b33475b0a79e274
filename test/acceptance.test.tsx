import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { ascending, CAPTION, DEFAULTS, FULL_MOON, minutesFrom, shownUtcMs } from './cases';
import { disk } from './fakeFileSystem';
import { bandFor } from './oracle';
import * as app from './phone';
import { seededRandom } from './seededRandom';

test('1. Known full moon', async () => {
    await app.launch({ now: FULL_MOON });
    expect(app.textOfId('today-name')).toBe('Full Moon');
    expect(parseInt(app.textOfId('today-percent'))).toBeGreaterThanOrEqual(99);
    expect(screen.getByText(CAPTION)).toBeOnTheScreen();
});

test('2. Next phase events', async () => {
    await app.launch({ now: FULL_MOON });
    const rows = app.eventRows();
    expect(rows).toHaveLength(4);
    expect(
        minutesFrom(
            rows.find((row) => row.startsWith('New'))!,
            '2024-05-08T03:22Z',
        ),
    ).toBeLessThanOrEqual(10);
    expect(rows.map(shownUtcMs)).toEqual(ascending(rows.map(shownUtcMs)));
});

test('3. Coefficient range', async () => {
    const random = seededRandom(3);
    await app.launch();
    await app.goTo('Calendar');
    for (let month = 0; month < 24; month++) {
        const day = new Date(Date.UTC(2027, month, 1 + Math.floor(28 * random())));
        await app.openCard(day.toISOString().slice(0, 10));
        const coefficient = Number(app.textOfId('day-card-coefficient'));
        expect(coefficient).toBeGreaterThanOrEqual(40);
        expect(coefficient).toBeLessThanOrEqual(120);
        expect(app.textOfId('day-card-band')).toBe(bandFor(coefficient));
        await app.press('Close');
        await app.finishClosing();
        await app.press('Next month');
    }
});

test('4. Month arrows', async () => {
    await app.launch({ now: '2100-12-10T12:00Z' });
    await app.goTo('Calendar');
    await app.press('Next month');
    expect(app.button('Next month')).toBeDisabled();
    expect(screen.getByText('December 2100')).toBeOnTheScreen();
});

test('5. Day detail', async () => {
    await app.launchAtCard('2027-01-15');
    const shown = ['date', 'name', 'percent', 'coefficient'].map((part) =>
        app.textOfId(`day-card-${part}`),
    );
    expect(shown).toEqual([
        expect.stringMatching(/^Fri,? 15 January 2027$/),
        'First Quarter',
        '53%',
        '59',
    ]);
    await app.tap(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    await app.finishClosing();
    expect(screen.queryByTestId('day-card')).toBeNull();
});

test('6. Latitude persists', async () => {
    await app.launch({ now: '2027-01-12T09:30Z' });
    await app.goTo('Predict');
    expect(app.litSide(screen.getByTestId('prediction'))).toBe('right');
    await app.slideTo(-34);
    await app.restart();
    await app.goTo('Predict');
    expect(screen.getByText('34° S')).toBeOnTheScreen();
    expect(screen.getByTestId('latitude-slider').props.value).toBe(-34);
    expect(app.litSide(screen.getByTestId('prediction'))).toBe('left');
});

test('7. Past moment rejected', async () => {
    await app.launch({ now: '2027-01-06T09:30Z' });
    await app.goTo('Predict');
    const before = app.textOfId('prediction');
    await app.pick('Time', new Date('2027-01-06T08:30Z'));
    expect(screen.getByText('Choose a future moment')).toBeOnTheScreen();
    expect(app.textOfId('prediction')).toBe(before);
});

test('8. Predict event list', async () => {
    await app.launch();
    await app.goTo('Predict');
    await app.pick('Date', new Date('2031-07-04T10:00Z'));
    const times = app.eventRows().map(shownUtcMs);
    expect(times).toHaveLength(4);
    expect(times[0]).toBeGreaterThan(Date.parse('2031-07-04T10:00Z'));
    expect(times).toEqual(ascending(times));
});

test('9. Quiz flow', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await app.launch();
    await app.goTo('Quiz');
    await app.press('Start');
    for (let round = 1; round <= 10; round++) {
        expect(screen.getByText(`Round ${round}/10`)).toBeOnTheScreen();
        await app.tap(app.quizOption(round <= 7));
        expect(vibrate).toHaveBeenCalledTimes(round);
        screen.getAllByTestId('quiz-option').forEach((option) => expect(option).toBeDisabled());
        await app.wait(1000);
    }
    expect(screen.getByText('7/10')).toBeOnTheScreen();
    await app.restart();
    await app.goTo('Quiz');
    expect(screen.getByText('Best: 7/10')).toBeOnTheScreen();
});

test('10. Abandoned quiz', async () => {
    await app.launch({ quizBest: 8 });
    await app.goTo('Quiz');
    await app.press('Start');
    await app.playRounds([true, true]);
    await app.press('New quiz');
    await app.press('Start again');
    expect(screen.getByText('Round 1/10')).toBeOnTheScreen();
    expect(disk.record.quizBest).toBe(8);
});

test('11. Reset best', async () => {
    await app.launch({ quizBest: 8 });
    await app.goTo('Quiz');
    await app.press('Reset best score');
    await app.press('Reset');
    expect(screen.getByText('Best: —')).toBeOnTheScreen();
    await app.restart();
    await app.goTo('Quiz');
    expect(screen.getByText('Best: —')).toBeOnTheScreen();
});

test('12. Corrupt settings', async () => {
    disk.put('not json {');
    await app.launch();
    await app.goTo('Predict');
    expect(screen.getByText('0°')).toBeOnTheScreen();
    await app.goTo('Quiz');
    expect(screen.getByText('Best: —')).toBeOnTheScreen();
    expect(disk.record).toEqual(DEFAULTS);
});
