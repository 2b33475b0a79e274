import { ascending, CAPTION, DEFAULTS, FULL_MOON, minutesFrom, shownUtcMs } from '../test/cases';
import { bandFor } from '../test/oracle';
import { seededRandom } from '../test/seededRandom';
import { expect, test } from './app';
import { measureDisc } from './pixels';
import { playRounds } from './quiz';

test('1. Known full moon', async ({ app }) => {
    await app.launch({ now: FULL_MOON });
    await expect(app.id('today-name')).toHaveText('Full Moon');
    await expect(app.id('today-percent')).toHaveText(/^(99|100)%$/);
    await expect(app.text(CAPTION)).toBeVisible();
});

test('2. Next phase events', async ({ app }) => {
    await app.launch({ now: FULL_MOON });
    const newMoon = await app.eventRows().filter({ hasText: 'New' }).innerText();
    expect(minutesFrom(newMoon, '2024-05-08T03:22Z')).toBeLessThanOrEqual(10);
    const times = (await app.eventRows().allInnerTexts()).map(shownUtcMs);
    expect(ascending(times)).toHaveLength(4);
    expect(times).toEqual(ascending(times));
});

test('3. Coefficient range', async ({ app }) => {
    const random = seededRandom(3);
    await app.launch();
    await app.goTo('Calendar');
    for (let month = 0; month < 24; month++) {
        await app
            .cells()
            .nth(Math.floor(28 * random()))
            .click();
        const coefficient = Number(await app.id('day-card-coefficient').innerText());
        expect(coefficient).toBeGreaterThanOrEqual(40);
        expect(coefficient).toBeLessThanOrEqual(120);
        await expect(app.id('day-card-band')).toContainText(bandFor(coefficient));
        await app.button('Close').click();
        await app.button('Next month').click();
    }
    await expect(app.heading).toHaveText('January 2029');
});

test('4. Month arrows', async ({ app }) => {
    await app.launch({ now: '2100-11-10T12:00Z' });
    await app.goTo('Calendar');
    await app.button('Next month').click();
    await expect(app.button('Next month')).toBeDisabled();
    await app.button('Next month').click({ force: true });
    await expect(app.heading).toHaveText('December 2100');
});

test('5. Day detail', async ({ app, page }) => {
    await app.launchAtCard('2027-01-15');
    await expect(app.id('day-card-date')).toHaveText(/^Fri,? 15 January 2027$/);
    await expect(app.id('day-card-name')).toHaveText('First Quarter');
    await expect(app.id('day-card-percent')).toHaveText('53%');
    await expect(app.id('day-card-coefficient')).toHaveText('59');
    await page.touchscreen.tap(100, 20);
    await app.expectCardClosed();
});

test('6. Latitude persists', async ({ app, page }) => {
    await app.launch({ now: '2027-01-12T09:30Z' });
    await app.goTo('Predict');
    expect((await measureDisc(app.id('prediction'))).litSide).toBe('right');
    await app.field('Latitude').fill('-34');
    await page.reload();
    await app.goTo('Predict');
    await expect(app.text('34° S')).toBeVisible();
    await expect(app.field('Latitude')).toHaveValue('-34');
    expect((await measureDisc(app.id('prediction'))).litSide).toBe('left');
});

test('7. Past moment rejected', async ({ app }) => {
    await app.launch({ now: '2027-01-06T09:30Z' });
    await app.goTo('Predict');
    const before = await app.id('prediction').textContent();
    await app.field('Time').fill('08:30');
    await expect(app.text('Choose a future moment')).toBeVisible();
    await expect(app.id('prediction')).toHaveText(before!);
});

test('8. Predict event list', async ({ app }) => {
    await app.launch();
    await app.goTo('Predict');
    await app.field('Date').fill('2031-07-04');
    const times = (await app.eventRows().allInnerTexts()).map(shownUtcMs);
    expect(times).toEqual(ascending(times.filter((ms) => ms > Date.parse('2031-07-04T10:00Z'))));
    expect(times).toHaveLength(4);
});

test('9. Quiz flow', async ({ app, page }) => {
    let [vibrations, taps] = [0, 0];
    await page.exposeFunction('recordVibration', () => vibrations++);
    await page.addInitScript('navigator.vibrate = () => Boolean(recordVibration())');
    await app.launch();
    await app.goTo('Quiz');
    await app.button('Start').click();
    await playRounds(
        app,
        Array.from({ length: 10 }, (_, round) => round < 7),
        async () => {
            await expect(app.id('quiz-option').and(page.locator(':disabled'))).toHaveCount(4);
            await expect.poll(() => vibrations).toBe(++taps);
        },
    );
    await expect(app.text('7/10')).toBeVisible();
    await expect(app.text('New best!')).toBeVisible();
    await page.reload();
    await app.goTo('Quiz');
    await expect(app.text('Best: 7/10')).toBeVisible();
});

test('10. Abandoned quiz', async ({ app }) => {
    await app.launch({ quizBest: 8 });
    await app.goTo('Quiz');
    await app.button('Start').click();
    await playRounds(app, [true, true]);
    await app.button('New quiz').click();
    await app.button('Start again').click();
    await expect(app.text('Round 1/10')).toBeVisible();
    expect((await app.storedSettings()).quizBest).toBe(8);
});

test('11. Reset best', async ({ app, page }) => {
    await app.launch({ quizBest: 8 });
    await app.goTo('Quiz');
    await app.button('Reset best score').click();
    await app.button('Reset').click();
    await expect(app.text('Best: —')).toBeVisible();
    await page.reload();
    await app.goTo('Quiz');
    await expect(app.text('Best: —')).toBeVisible();
});

test('12. Corrupt settings', async ({ app }) => {
    await app.launch({ settingsText: 'not json {' });
    await app.goTo('Predict');
    await expect(app.text('0°')).toBeVisible();
    await app.goTo('Quiz');
    await expect(app.text('Best: —')).toBeVisible();
    expect(await app.storedSettings()).toEqual(DEFAULTS);
});
