import { centreOf, expect, test } from './app';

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

test('a double tap on End quiz reaches nothing on the start view', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 520 });
    await app.launch();
    await app.goTo('Quiz');
    await app.button('Start').click();
    await app.button('New quiz').click();
    await app.doubleTap(app.button('End quiz'));
    await expect(app.button('Start')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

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

test('four answers are in view at 360×640, between a status bar and three buttons', async ({
    app,
    page,
    context,
}) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 48 } });
    await app.launch();
    await app.goTo('Quiz');
    await app.button('Start').click();
    expect((await page.getByRole('navigation').boundingBox())!.height).toBe(70 + 48);
    await expect(app.id('quiz-option').nth(3)).toBeInViewport({ ratio: 1 });
});

for (const by of ['finger', 'mouse']) {
    test(`a ${by} that presses a locked answer and lifts in the next round does nothing`, async ({
        app,
        page,
    }) => {
        await app.launch();
        await app.goTo('Quiz');
        await app.button('Start').click();
        const at = await centreOf(app.id('quiz-option').first());
        await app.id('quiz-option').first().click();
        // Late enough in the reveal to be a tap, and not a long press.
        await page.waitForTimeout(650);
        const beforeRelease = () =>
            page.waitForFunction(() => document.body.innerText.includes('Round 2/10'));
        if (by === 'finger') {
            await app.drag(at, { x: 0, y: 0 }, { ms: 200, steps: 0, beforeRelease });
        } else {
            await page.mouse.move(at.x, at.y);
            await page.mouse.down();
            await beforeRelease();
            await page.mouse.up();
        }
        await page.waitForTimeout(1200);
        await expect(app.text('Round 2/10')).toBeVisible();
        await app.id('quiz-option').first().tap();
        await expect(app.text('Round 3/10')).toBeVisible();
    });
}

test('a reset disables its button, and hands the focus on', async ({ app }) => {
    await app.launch({ quizBest: 8 });
    await app.goTo('Quiz');
    await app.button('Reset best score').press('Enter');
    await app.button('Reset').press('Enter');
    await expect(app.button('Reset best score')).toBeDisabled();
    await expect(app.button('Start')).toBeFocused();
});
