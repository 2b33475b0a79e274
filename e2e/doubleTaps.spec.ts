import { type App, centreOf, expect, test } from './app';

for (const date of ['2027-01-01', '2027-01-20', '2027-01-31']) {
    test(`a double tap on ${date} opens that day and leaves it open`, async ({ app }) => {
        await app.launch();
        await app.goTo('Calendar');
        await app.doubleTap(app.cell(date));
        await app.cardAtRest();
        await app.expectCardOn(date);
    });
}

test('a tap straight after the closing slide opens the new day', async ({ app, page }) => {
    await app.launchAtCard('2027-01-22');
    const { x, y } = await centreOf(app.cell('2027-01-05'));
    await app.button('Close').tap();
    await page.waitForFunction(() => !document.querySelector('[data-testid=day-card]'));
    await page.touchscreen.tap(x, y);
    await app.cardAtRest();
    await app.expectCardOn('2027-01-05');
});

for (const [reducedMotion, gapMs] of [
    ['reduce', 60],
    ['no-preference', 60],
    ['no-preference', 220],
] as const) {
    test(`with motion set to ${reducedMotion}, a second tap ${gapMs} ms after Close reaches nothing`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 360, height: 640 });
        await page.emulateMedia({ reducedMotion });
        await app.launchAtCard('2027-01-13');
        const { x, y, height } = (await app.button('Close').boundingBox())!;
        const at = { x: x + 22, y: y + height - 1 };
        // Only a test if a day lies under the foot of the button.
        expect((await app.cell('2027-01-03').boundingBox())!.y).toBeLessThan(at.y);
        await app.tapInTurn([at, at], gapMs);
        await page.waitForTimeout(500);
        await app.expectCardClosed();
    });
}

for (const [reducedMotion, gapMs] of [
    ['reduce', 60],
    ['no-preference', 220],
] as const) {
    test(`with motion set to ${reducedMotion}, a second tap ${gapMs} ms after one outside reaches nothing`, async ({
        app,
        page,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await app.launch();
        await app.goTo('Calendar');
        const at = await centreOf(app.button('Next month'));
        await app.openCard('2027-01-13');
        await app.tapInTurn([at, at], gapMs);
        await app.expectCardClosed();
        await expect(app.heading).toContainText('January 2027');
    });
}

test('a double tap on Show six months unfolds it, and keeps the day', async ({ app }) => {
    await app.launchAtCard('2027-02-07');
    await app.doubleTap(app.button(/Show six months/));
    await expect(app.button(/Show fewer/)).toBeAttached();
    await app.expectCardOn('2027-02-07');
});

test('a second tap that is slow to lift is dropped too', async ({ app }) => {
    await app.launchAtCard('2027-02-07');
    const at = await centreOf(app.button(/Show six months/));
    await app.tapInTurn([at, at], 250, 200);
    await app.pause();
    await expect(app.button(/Show fewer/)).toBeAttached();
    await app.expectCardOn('2027-02-07');
});

test('a second click that is slow to lift is dropped too', async ({ app }) => {
    await app.launchAtCard('2027-02-07');
    await app.button(/Show six months/).click();
    await app.page.mouse.down();
    await app.pause();
    await app.page.mouse.up();
    await expect(app.button(/Show fewer/)).toBeAttached();
    await app.expectCardOn('2027-02-07');
});

test('every tap on the strip counts', async ({ app, page }) => {
    await app.launchAtCard('2027-01-13');
    const { x, y } = await centreOf(app.button(/^Coefficient/).nth(4));
    for (let tap = 0; tap < 10; tap++) {
        await page.touchscreen.tap(x, y);
        await page.waitForTimeout(tap % 2 ? 300 : 100);
    }
    await app.expectCardOn('2027-01-23');
});

for (const [scroll, gapMs] of [
    [25, 120],
    [40, 190],
    [60, 260],
    [80, 160],
    [0, 110],
    [0, 125],
    [0, 140],
]) {
    test(`scrolled by ${scroll}, two taps on Change ${gapMs} ms apart reach Predict and keep the latitude`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 375, height: 667 });
        await app.launchAtCard('2027-01-15', { latitudeDeg: -34 });
        await app
            .id('day-card-scroll')
            .evaluate((area, scroll) => (area.scrollTop = scroll), scroll);
        await app.doubleTap(app.text('Change'), gapMs);
        await expectPredictAt34South(app);
    });
}

for (const gapMs of [60, 250]) {
    test(`a second tap on Change after ${gapMs} ms that is slow to lift keeps the latitude too`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 375, height: 667 });
        await app.launchAtCard('2027-01-15', { latitudeDeg: -34 });
        await app.id('day-card-scroll').evaluate((area) => (area.scrollTop = 50));
        const at = await centreOf(app.text('Change'));
        await page.touchscreen.tap(at.x, at.y);
        await page.waitForTimeout(gapMs);
        await app.drag(
            at,
            { x: 0, y: 0 },
            { ms: 300, steps: 0, beforeRelease: () => page.waitForTimeout(400 - gapMs) },
        );
        await expectPredictAt34South(app);
        // Only a test if the slider lies under the finger.
        expect(Math.abs((await centreOf(app.field('Latitude'))).y - at.y)).toBeLessThan(22);
    });
}

test('a finger that comes down late in the half second after Change, and lifts after it, keeps the latitude', async ({
    app,
    page,
}) => {
    await app.launchAtCard('2027-01-15', { latitudeDeg: -34 });
    await app.text('Change').tap();
    await page.waitForFunction(() => document.querySelector('input[type=range]'));
    const [at] = await Promise.all([centreOf(app.field('Latitude')), page.waitForTimeout(200)]);
    await app.tapInTurn([at], 0, 350);
    await expectPredictAt34South(app);
});

async function expectPredictAt34South(app: App) {
    await app.page.waitForTimeout(300);
    await app.expectCardClosed();
    await expect(app.text('34° S')).toBeVisible();
    expect((await app.storedSettings()).latitudeDeg).toBe(-34);
}

for (const [way, close] of [
    ['Escape', (app: App) => app.page.keyboard.press('Escape')],
    ['a drag', (app: App) => app.drag({ x: 150, y: 85 }, { x: 0, y: 250 })],
] as const) {
    test(`250 ms after closing by ${way}, the day under where Close was opens`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 360, height: 640 });
        await app.launchAtCard('2027-01-13');
        const { x, y, height } = (await app.button('Close').boundingBox())!;
        await close(app);
        await page.waitForTimeout(250);
        await page.touchscreen.tap(x + 22, y + height - 1);
        await app.expectCardOn('2027-01-03');
    });
}

for (const place of ['just under the header', 'on the same spot']) {
    test(`swipes work after a finger rests ${place} as a row is tapped, and drags up`, async ({
        app,
        page,
    }) => {
        await app.launchAtCard('2027-01-13');
        const row = await centreOf(app.id('spring-tide').first());
        const { y } = (await app.id('day-card-scroll').boundingBox())!;
        const from = place === 'on the same spot' ? row : { x: 200, y: y + 4 };
        await page.touchscreen.tap(row.x, row.y);
        await app.drag(from, { x: 0, y: 60 - from.y }, { steps: 3, restMs: 500 });
        await page.waitForTimeout(300);
        await app.expectCardOn('2027-01-23');
        await app.drag({ x: 300, y: 300 }, { x: -120, y: 0 });
        await app.expectCardOn('2027-01-24');
    });
}

test('after a flick that closes the card, the next tap counts', async ({ app, page }) => {
    await app.launchAtCard('2027-01-13');
    const { x, y } = await centreOf(app.cell('2027-01-03'));
    await app.drag({ x: 150, y: 85 }, { x: 0, y: 250 }, { ms: 100, steps: 8 });
    await page.waitForTimeout(250);
    await page.touchscreen.tap(x, y);
    await app.expectCardOn('2027-01-03');
});

for (const [way, strays] of [
    ['a second tap that strays', [-40]],
    ['a third tap', [0, 0]],
] as const) {
    test(`${way} on Change keeps the latitude`, async ({ app, page }) => {
        await page.setViewportSize({ width: 375, height: 667 });
        await app.launchAtCard('2027-01-15', { latitudeDeg: -34 });
        await app.id('day-card-scroll').evaluate((area) => (area.scrollTop = 50));
        const { x, y } = await centreOf(app.text('Change'));
        for (const stray of [0, ...strays]) {
            await page.touchscreen.tap(x + stray, y);
            await page.waitForTimeout(190);
        }
        await expectPredictAt34South(app);
    });
}

test('a press in the very moment that the card has gone counts', async ({ app, page }) => {
    await app.launchAtCard('2027-01-13');
    await page.evaluate(() => {
        const find = (selector: string) => document.querySelector<HTMLElement>(selector);
        const watch = new MutationObserver(() => {
            if (find('[data-testid=day-card]')) return;
            watch.disconnect();
            find('[data-testid=day-2027-01-20]')!.click();
        });
        watch.observe(document.body, { childList: true, subtree: true });
    });
    await page.keyboard.press('Escape');
    await app.expectCardOn('2027-01-20');
});
