import { BAD_SETTINGS, DEFAULTS, MEGABYTE_OF_NOISE, RESTYLED_SETTINGS } from '../test/cases';
import { App, centreOf, expect, test } from './app';
import { playRounds } from './quiz';

test('bad settings open the app on the defaults, and are rewritten', async ({ app }) => {
    for (const [name, settingsText] of [
        ...BAD_SETTINGS,
        ['noise', MEGABYTE_OF_NOISE.toString('latin1')],
    ]) {
        await app.launch({ settingsText });
        expect(await app.storedSettings(), name).toEqual(DEFAULTS);
    }
});

test('a valid record in another style loads unchanged', async ({ app, page }) => {
    for (const [name, settingsText] of RESTYLED_SETTINGS) {
        await app.launch({ settingsText });
        await app.goTo('Quiz');
        await expect(app.text('Best: 8/10'), name).toBeVisible();
        expect(await page.evaluate(() => localStorage.getItem('settings.json'))).toBe(settingsText);
    }
});

test('a failed write shows the toast and keeps the value, which can be set again', async ({
    app,
    page,
}) => {
    await app.launch();
    await page.evaluate(
        'realSetItem = Storage.prototype.setItem; Storage.prototype.setItem = () => { throw new Error("Full") }; null',
    );
    await app.goTo('Predict');
    await app.field('Latitude').fill('-34');
    await expect(page.getByRole('alert')).toHaveText("Couldn't save setting");
    await expect(app.text('34° S')).toBeVisible();
    expect(await app.storedSettings()).toEqual(DEFAULTS);

    // Writes work again, and a finger lifts from the thumb where it is.
    await page.evaluate('Storage.prototype.setItem = realSetItem; null');
    const { x, y } = await centreOf(app.field('Latitude'));
    await app.drag({ x: x - 65, y }, { x: 0, y: 0 }, { steps: 0 });
    await expect.poll(app.storedSettings).toMatchObject({ latitudeDeg: -34 });
});

test("two browser tabs do not undo each other's saves", async ({ app, context }) => {
    await app.launch({ quizBest: 8 });
    const other = new App(await context.newPage());
    await other.launch();
    await other.goTo('Predict');
    await other.field('Latitude').fill('-34');
    await expect.poll(app.storedSettings).toMatchObject({ latitudeDeg: -34 });
    await app.goTo('Quiz');
    await app.button('Reset best score').click();
    await app.button('Reset').click();
    await expect.poll(app.storedSettings).toEqual({ ...DEFAULTS, latitudeDeg: -34 });
});

test('a score is saved after another tab has reset a higher best', async ({ app, context }) => {
    await app.launch({ quizBest: 10 });
    const other = new App(await context.newPage());
    await other.launch();
    await other.goTo('Quiz');
    await other.button('Reset best score').click();
    await other.button('Reset').click();
    await expect.poll(app.storedSettings).toEqual(DEFAULTS);
    await app.goTo('Quiz');
    await app.button('Start').click();
    await playRounds(app, [true, true, ...Array(8).fill(false)]);
    await expect(app.text('Best: 2/10')).toBeVisible();
    await expect.poll(app.storedSettings).toMatchObject({ quizBest: 2 });
});
