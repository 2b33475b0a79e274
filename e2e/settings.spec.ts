import { BAD_SETTINGS, DEFAULTS, MEGABYTE_OF_NOISE, RESTYLED_SETTINGS } from '../test/cases';
import { App, expect, test } from './app';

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

test('a failed write shows the toast and keeps the value', async ({ app, page }) => {
    await app.launch();
    await page.evaluate('Storage.prototype.setItem = () => { throw new Error("Full") }; null');
    await app.goTo('Predict');
    await app.field('Latitude').fill('-34');
    await expect(page.getByRole('alert')).toHaveText("Couldn't save setting");
    await expect(app.text('34° S')).toBeVisible();
    expect(await app.storedSettings()).toEqual(DEFAULTS);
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
