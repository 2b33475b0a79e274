import { expect, test } from './app';

for (const answer of ['Start again', 'Cancel']) {
    test(`double taps on New quiz and ${answer} reach nothing behind them`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await app.launch();
        await app.goTo('Quiz');
        await app.doubleTap(app.button('Start'));
        await app.doubleTap(app.button('New quiz'));
        await expect(page.getByRole('dialog')).toBeVisible();
        await app.doubleTap(app.button(answer));
        expect(await app.id('quiz-option').first().isEnabled()).toBe(true);
        await expect(app.text('Round 1/10')).toBeVisible();
    });
}

test('a whole quiz can be played from a keyboard', async ({ app, page }) => {
    await app.launch();
    await page.getByRole('tab', { name: 'Quiz' }).press('Space');
    await app.button('Start').press('Enter');
    for (let round = 1; round <= 10; round++) {
        await expect(page.locator(':focus')).toContainText(`Round ${round}/10`);
        await page.keyboard.press('Tab');
        await page.keyboard.press('Enter');
    }
    await expect(page.locator(':focus')).toContainText('Your score');
});
