import { seededRandom } from '../test/seededRandom';
import { type App, centreOf, expect, test } from './app';

const top = async (app: App) => (await app.card.boundingBox())!.y;
const scrollTop = (app: App) => app.id('day-card-scroll').evaluate((area) => area.scrollTop);
const onContent = (app: App) => centreOf(app.id('day-card-event'));
const onHeader = (app: App) => centreOf(app.id('day-card-date'));

async function dragByMouse({ page }: App, from: { x: number; y: number }, x: number, y: number) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + x, from.y + y, { steps: 10 });
    await page.mouse.up();
}

const WAYS_TO_CLOSE: Record<string, (app: App) => Promise<unknown>> = {
    'its button': (app) => app.button('Close').tap(),
    'a click outside': (app) => app.page.mouse.click(30, 30),
    Escape: (app) => app.page.keyboard.press('Escape'),
    'a drag on the header': async (app) =>
        app.drag(await onHeader(app), { x: 0, y: 250 }, { ms: 900 }),
    'a drag on the content': async (app) =>
        app.drag(await onContent(app), { x: 0, y: 250 }, { ms: 900 }),
    'a flick': async (app) => app.drag(await onHeader(app), { x: 0, y: 100 }, { ms: 50 }),
    'a drag by mouse': async (app) => dragByMouse(app, await onContent(app), 0, 250),
};

for (const [way, close] of Object.entries(WAYS_TO_CLOSE)) {
    test(`closes by ${way}, and the focus returns to the cell`, async ({ app }) => {
        await app.launchAtCard('2027-01-22');
        await close(app);
        await app.expectCardClosed();
        await expect(app.cell('2027-01-22')).toBeFocused();
    });
}

test('follows the finger, and a short drag springs back', async ({ app }) => {
    await app.launchAtCard('2027-01-22');
    const atRest = await top(app);
    await app.drag(
        await onContent(app),
        { x: 0, y: 100 },
        {
            ms: 900,
            beforeRelease: () => expect.poll(() => top(app)).toBeGreaterThan(atRest + 60),
        },
    );
    await app.cardAtRest();
});

test('dragging and scrolling do not fight', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchAtCard('2027-01-22');
    const atRest = await top(app);
    const staysPut = { ms: 2000, beforeRelease: async () => expect(await top(app)).toBe(atRest) };
    await app.drag({ x: 160, y: 500 }, { x: 0, y: -200 }, staysPut);
    await expect.poll(() => scrollTop(app)).toBeGreaterThan(90);
    const scrolled = await scrollTop(app);
    await app.drag({ x: 160, y: 200 }, { x: 0, y: 80 }, staysPut);
    await expect.poll(() => scrollTop(app)).toBeLessThan(scrolled - 40);
    await app.drag(await onHeader(app), { x: 0, y: 250 });
    await app.expectCardClosed();
});

test('changes day by button, swipe, strip and peak, across a year, and the grid follows', async ({
    app,
}) => {
    await app.launchAtCard('2026-12-31');
    await app.button('Next day').tap();
    await app.expectCardOn('2027-01-01');
    await expect(app.heading).toHaveText('January 2027');
    await app.drag(await onContent(app), { x: 120, y: 5 });
    await app.expectCardOn('2026-12-31');
    await app.drag(await onHeader(app), { x: -120, y: -5 });
    await app.expectCardOn('2027-01-01');
    await app.button('Previous day').tap();
    await app.button(/, Sun 3 January 2027/).tap();
    await app.expectCardOn('2027-01-03');
    await app.launchAtCard('2027-01-22');
    await app.button(/^Next peak: 98 on Sun 7 Feb/).tap();
    await app.expectCardOn('2027-02-07');
});

test('a mouse drag that starts on a button does not press it', async ({ app }) => {
    await app.launchAtCard('2027-01-22');
    await dragByMouse(app, await centreOf(app.button(/, Mon 25 January/)), -150, 0);
    await app.expectCardOn('2027-01-23');
    await dragByMouse(app, await centreOf(app.button('Next day')), 0, 25);
    await app.cardAtRest();
    await app.expectCardOn('2027-01-23');
});

for (const [date, step, x, outside] of [
    ['1900-01-01', 'Previous day', 120, /December 1899/],
    ['2100-12-31', 'Next day', -120, /January 2101/],
] as const) {
    test(`nothing leads past ${date}`, async ({ app, page }) => {
        await app.launchAtCard(date);
        await expect(app.button(step)).toBeDisabled();
        await expect(app.button(outside).and(page.locator(':disabled'))).toHaveCount(3);
        await expect(app.id('day-card-peak')).toBeEnabled({ enabled: date < '2100' });
        await app.drag(await onContent(app), { x, y: 0 });
        await app.expectCardOn(date);
    });
}

for (const width of [320, 360, 390]) {
    test(`at ${width} wide, nothing in the card moves from day to day`, async ({ app, page }) => {
        await page.setViewportSize({ width, height: 700 });
        await app.launchAtCard('2026-09-05', { latitudeDeg: -34 });
        const places = new Set<string>();
        for (let day = 0; day < 31; day++) {
            const boxes = await Promise.all(
                [app.card, app.id('tide-strip')].map((part) => part.boundingBox()),
            );
            places.add(JSON.stringify(boxes));
            await app.button('Next day').click();
        }
        expect(places.size).toBe(1);
    });
}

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

test('500 random taps and drags end with no error and no stuck sheet', async ({ app, page }) => {
    test.setTimeout(400_000);
    const random = seededRandom(500);
    const within = (size: number) => Math.round(size * random());
    await app.launch();
    await app.goTo('Calendar');
    let actionsOnCard = 0;
    for (let action = 0; action < 500; action++) {
        // Anywhere above the tab bar.
        const at = { x: 5 + within(380), y: 5 + within(random() < 0.6 ? 440 : 740) };
        const kind = random();
        if (kind < 0.6) await page.touchscreen.tap(at.x, at.y);
        else if (kind < 0.65) await page.keyboard.press('Escape');
        else
            await app.drag(
                at,
                { x: within(380) - at.x, y: within(760) - at.y },
                { ms: 40 + within(200), steps: 4 },
            );
        actionsOnCard += await app.card.count();
    }
    expect(actionsOnCard).toBeGreaterThan(100);
    // The sheet comes to rest wholly open or wholly gone, and still answers.
    const transforms = () =>
        app.card.evaluateAll((cards) =>
            cards.map((card) => getComputedStyle(card).transform).join(),
        );
    await expect.poll(transforms).toMatch(/^(matrix\(1, 0, 0, 1, 0, 0\))?$/);
    await page.keyboard.press('Escape');
    await app.expectCardClosed();
    const date = (await app.cells().nth(10).getAttribute('data-testid'))!.slice(4);
    await app.openCard(date);
    await app.expectCardOn(date);
});

test('the explanation scrolls into view as it unfolds', async ({ app }) => {
    await app.launchAtCard('2027-01-22');
    await app.button(/How this is worked out/).click();
    await expect(app.card.getByText(/use local tide tables/)).toBeInViewport({ ratio: 1 });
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
        // The foot of the button lies over Sunday the 3rd.
        const at = { x: x + 22, y: y + height - 3 };
        expect((await app.cell('2027-01-03').boundingBox())!.y).toBeLessThan(at.y);
        await page.touchscreen.tap(at.x, at.y);
        await page.waitForTimeout(gapMs);
        await page.touchscreen.tap(at.x, at.y);
        await page.waitForTimeout(500);
        await app.expectCardClosed();
    });
}

test('every tap on the strip counts', async ({ app, page }) => {
    await app.launchAtCard('2027-01-13');
    const { x, y } = await centreOf(app.button(/^Coefficient/).nth(4));
    for (let tap = 0; tap < 10; tap++) {
        await page.touchscreen.tap(x, y);
        await page.waitForTimeout(tap % 2 ? 300 : 100);
    }
    await app.expectCardOn('2027-01-23');
});

test('the focus stays in the card when an arrow reaches the end of the range', async ({ app }) => {
    await app.launchAtCard('1900-01-02');
    await app.button('Previous day').press('Enter');
    await expect(app.card.getByRole('heading')).toBeFocused();
});
