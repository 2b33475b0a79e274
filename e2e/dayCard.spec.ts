import { DAY_MS } from '../test/oracle';
import { seededRandom } from '../test/seededRandom';
import { type App, centreOf, expect, test } from './app';

const top = async (app: App) => (await app.card.boundingBox())!.y;
const onContent = (app: App) => centreOf(app.id('day-card-coefficient'));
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
    await expect.poll(app.cardScrollTop).toBeGreaterThan(90);
    const scrolled = await app.cardScrollTop();
    await app.drag({ x: 160, y: 200 }, { x: 0, y: 80 }, staysPut);
    await expect.poll(app.cardScrollTop).toBeLessThan(scrolled - 40);
    await app.drag(await onHeader(app), { x: 0, y: 250 });
    await app.expectCardClosed();
});

test('changes day by button, swipe, strip and row, across a year, and the grid follows', async ({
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
    await app.button(/, Sun 3,/).tap();
    await app.expectCardOn('2027-01-03');
    await app.launchAtCard('2027-01-22');
    await app.button(/7 Feb – Tue,? 9 Feb, 98 peak coefficient/).tap();
    await app.expectCardOn('2027-02-08');
    await app.button(/^Full Moon, /).tap();
    await app.expectCardOn('2027-02-20');
});

test('a mouse drag that starts on a button does not press it', async ({ app }) => {
    await app.launchAtCard('2027-01-22');
    await dragByMouse(app, await centreOf(app.button(/, Mon 25,/)), -150, 0);
    await app.expectCardOn('2027-01-23');
    await dragByMouse(app, await centreOf(app.button('Next day')), 0, 25);
    await app.cardAtRest();
    await app.expectCardOn('2027-01-23');
});

for (const [date, step, x, outside] of [
    ['1900-01-01', 'Previous day', 120, /, (Fri 29|Sat 30|Sun 31),/],
    ['2100-12-31', 'Next day', -120, /, (Sat 1|Sun 2|Mon 3),/],
] as const) {
    test(`nothing leads past ${date}`, async ({ app, page }) => {
        await app.launchAtCard(date);
        await expect(app.button(step)).toBeDisabled();
        await expect(app.button(outside).and(page.locator(':disabled'))).toHaveCount(3);
        for (const row of ['spring-tide', 'phase-row']) {
            await expect(app.id(row).last()).toBeEnabled({ enabled: date < '2100' });
        }
        await app.drag(await onContent(app), { x, y: 0 });
        await app.expectCardOn(date);
    });
}

for (const [width, locale] of [
    [320, 'en-GB'],
    [360, 'en-US'],
    [390, 'en-GB'],
    [360, 'ru-RU'],
    [360, 'ar-EG'],
] as const) {
    test.describe(() => {
        test.use({ locale, timezoneId: 'Pacific/Auckland', viewport: { width, height: 700 } });
        test(`at ${width} wide in ${locale}, nothing in the card moves from day to day`, async ({
            app,
        }) => {
            // This month has a quarter whose sky is far from its percent, and so both notes.
            await app.launchAtCard('2027-08-01', { latitudeDeg: -34 });
            const parts = [
                app.card,
                app.id('day-card-shore'),
                app.id('tide-strip'),
                app.button(/How this is/),
            ];
            const places = new Set<string>();
            for (let day = 0; day < 31; day++) {
                places.add(
                    JSON.stringify(await Promise.all(parts.map((part) => part.boundingBox()))),
                );
                await app.button('Next day').click();
            }
            expect(places.size).toBe(1);
        });
    });
}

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
        // The card's latitude link leads away.
        if (await app.field('Latitude').isVisible()) await app.goTo('Calendar');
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

test('the focus stays in the card when an arrow reaches the end of the range', async ({ app }) => {
    await app.launchAtCard('1900-01-02');
    await app.button('Previous day').press('Enter');
    await expect(app.card.getByRole('heading', { level: 2 })).toBeFocused();
});

test('on a busy machine the sheet only ever moves down as it closes', async ({
    app,
    page,
    context,
}) => {
    await app.launch();
    await app.goTo('Calendar');
    await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
    for (let close = 0; close < 8; close++) {
        await app.openCard('2027-01-22');
        const offsets = await app.card.evaluate(
            (card) =>
                new Promise<number[]>((resolve) => {
                    const seen = [0];
                    new MutationObserver(() =>
                        seen.push(new DOMMatrix(card.style.transform).m42),
                    ).observe(card, { attributeFilter: ['style'] });
                    // Late in a frame, so that the animation starts after the frame's own time.
                    requestAnimationFrame(() =>
                        card.querySelector<HTMLElement>('[aria-label=Close]')!.click(),
                    );
                    const poll = setInterval(
                        () => card.isConnected || (clearInterval(poll), resolve(seen)),
                        20,
                    );
                }),
        );
        expect(offsets.at(-1)).toBeGreaterThan(0);
        expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
    }
});

test.describe('scrolled down', () => {
    test.use({ viewport: { width: 360, height: 640 } });

    for (const [way, change, date] of [
        ['an arrow', (app: App) => app.button('Next day').tap(), '2027-01-20'],
        ['a swipe', (app: App) => app.drag({ x: 100, y: 400 }, { x: 120, y: 0 }), '2027-01-18'],
        ['a spring tide', (app: App) => app.doubleTap(app.id('spring-tide').last()), '2027-02-08'],
        ['a phase', (app: App) => app.doubleTap(app.id('phase-row').nth(1)), '2027-01-29'],
    ] as const) {
        test(`${way} brings the new day's figures into view`, async ({ app }) => {
            await app.launchAtCard('2027-01-19');
            await app.id('day-card-scroll').evaluate((area) => (area.scrollTop = 9999));
            await expect(app.id('day-card-name')).not.toBeInViewport();
            await change(app);
            await app.expectCardOn(date);
            for (const part of ['name', 'percent', 'coefficient']) {
                await expect(app.id(`day-card-${part}`)).toBeInViewport({ ratio: 1 });
            }
        });
    }

    for (const scale of [1, 2]) {
        test(`with text at ${scale}×, the strip stays under the finger`, async ({ app }) => {
            await app.launchAtCard('2027-08-06');
            await app.scaleText(scale);
            await app
                .id('spring-tide')
                .first()
                .evaluate((row) => row.scrollIntoView({ block: 'end' }));
            await app
                .button(/^Coefficient/)
                .nth(4)
                .tap({ trial: true });
            const stripTop = async () => Math.round((await app.id('tide-strip').boundingBox())!.y);
            const before = await stripTop();
            for (const day of ['07', '08', '09', '10']) {
                await app
                    .button(/^Coefficient/)
                    .nth(4)
                    .tap();
                await app.expectCardOn(`2027-08-${day}`);
                await expect.poll(stripTop).toBe(before);
            }
        });
    }
});

// At its top the card cannot scroll to make up for the lines that go with a day's notes.
for (const [width, height, scale, from] of [
    [320, 1100, 1.5, '2027-08-09'],
    [320, 1100, 1.5, '2027-01-22'],
    [320, 800, 1.15, '2027-01-22'],
    [360, 800, 1.3, '2027-01-22'],
    [390, 844, 1.5, '2027-01-22'],
] as const) {
    test(`from ${from}, unscrolled at ${width}×${height} with text at ${scale}×, the strip stays under the finger`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await app.launchAtCard(from);
        await app.scaleText(scale);
        await page.waitForTimeout(300);
        const stripTop = async () => Math.round((await app.id('tide-strip').boundingBox())!.y);
        const before = await stripTop();
        const { x, y } = await centreOf(app.button(/^Coefficient/).nth(4));
        for (let later = 1; later <= 17; later++) {
            await page.touchscreen.tap(x, y);
            await app.expectCardOn(
                new Date(Date.parse(from) + later * DAY_MS).toISOString().slice(0, 10),
            );
            await expect.poll(stripTop).toBe(before);
        }
    });
}

test('at 320 wide the longest shore line takes one line', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launchAtCard('2027-01-09');
    await expect(app.id('day-card-shore')).toHaveText('The fortnight’s biggest tides likely');
    expect((await app.id('day-card-shore').boundingBox())!.height).toBeLessThan(2 * 15);
});

for (const [change, make] of [
    ['larger text', (app: App) => app.scaleText(1.5)],
    ['a narrower window', (app: App) => app.page.setViewportSize({ width: 280, height: 640 })],
] as const) {
    test(`long after a tap on the strip, ${change} leaves the card where it is`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 430, height: 640 });
        await app.launchAtCard('2027-01-13');
        await app.button(/, Thu 14,/).tap();
        await app.button(/Show six months/).tap();
        await app.id('day-card-scroll').evaluate((area) => (area.scrollTop = 700));
        await page.waitForTimeout(300);
        await make(app);
        await page.waitForTimeout(500);
        expect(await app.cardScrollTop()).toBeGreaterThan(650);
    });
}

test('a tap on the line above the hemisphere link does nothing', async ({ app, page }) => {
    await app.launchAtCard('2026-12-30');
    const { x, y, height } = (await app.id('day-card-notes').boundingBox())!;
    await expect(app.id('day-card-notes')).toHaveText(/In the sky.*\n.*\n/);
    await page.touchscreen.tap(x + 40, y + height - 1);
    await page.waitForTimeout(500);
    await app.expectCardOn('2026-12-30');
});

test.describe(() => {
    test.use({
        locale: 'en-US',
        timezoneId: 'Pacific/Auckland',
        viewport: { width: 320, height: 568 },
    });
    test('with text at 200% the pager keeps to two lines, with the time and its weekday', async ({
        app,
    }) => {
        await app.launchAtCard('2026-09-22');
        await app.scaleText(2);
        await expect(app.id('day-card-date')).toHaveText('Sep 22');
        await expect(app.id('day-card-time')).toHaveText('Moon at 12:00 AM Wed');
        await expect(app.id('day-card-time')).toBeInViewport({ ratio: 1 });
        expect((await app.id('day-card-time').boundingBox())!.height).toBeLessThan(40);
        const overflow = (line: Element) => line.scrollWidth - line.clientWidth;
        expect(await app.id('day-card-time').evaluate(overflow)).toBe(0);
    });

    for (const scale of [1.1, 1.25, 1.4]) {
        test(`with text at ${scale}× the pager is as tall on every weekday`, async ({ app }) => {
            await app.launchAtCard('2026-09-12');
            await app.scaleText(scale);
            await app.pause();
            const tops = new Set<number>();
            for (let day = 0; day < 7; day++) {
                tops.add((await app.id('day-card-scroll').boundingBox())!.y);
                await app.button('Next day').click();
            }
            expect(tops.size).toBe(1);
        });
    }
});

test('the hemisphere link reaches the slider, wherever Predict was left', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch();
    await app.goTo('Predict');
    await app.eventRows().last().scrollIntoViewIfNeeded();
    await app.goTo('Calendar');
    await app.openCard('2027-01-22');
    await app.button(/change latitude/).tap();
    await app.expectCardClosed();
    await expect(app.field('Latitude')).toBeInViewport({ ratio: 1 });
    await expect(app.field('Latitude')).toBeFocused();
});
