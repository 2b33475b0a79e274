// What the rule on double taps must let through.
import { centreOf, expect, test } from './app';

test.use({ isMobile: true });

test.beforeEach(async ({ app }) => {
    await app.launch({ now: '2027-01-13T12:00Z' });
    await app.goTo('Calendar');
});

test('a run of taps on the dimmed Next month closes the card, and all but one page on', async ({
    app,
}) => {
    const arrow = await centreOf(app.button('Next month'));
    await app.openCard('2027-01-13');
    await app.tapInTurn(Array(13).fill(arrow), 250);
    await app.expectCardClosed();
    await expect(app.heading).toHaveText('December 2027');
});

test('after the right end of Today, every tap on Previous month counts', async ({ app }) => {
    const today = (await app.button('Go to today').boundingBox())!;
    const arrow = await centreOf(app.button('Previous month'));
    const rightEnd = { x: today.x + today.width - 2, y: arrow.y };
    // Only a test if the two are near enough to pass for a double tap.
    expect(arrow.x - rightEnd.x).toBeLessThan(30);
    await app.tapInTurn([rightEnd, ...Array(4).fill(arrow)], 250);
    await expect(app.heading).toHaveText('September 2026');
});

test('a scroll from Show six months works straight after its tap', async ({ app, page }) => {
    await app.openCard('2027-01-13');
    const at = await centreOf(app.button(/Show six months/));
    await page.touchscreen.tap(at.x, at.y);
    await page.waitForTimeout(200);
    await app.drag(at, { x: 0, y: -200 });
    await expect.poll(app.cardScrollTop).toBeGreaterThan(100);
});

test('a swipe from a row works straight after its tap', async ({ app, page }) => {
    await app.openCard('2027-01-13');
    const at = await centreOf(app.id('spring-tide').first());
    await page.touchscreen.tap(at.x, at.y);
    await page.waitForTimeout(200);
    await app.drag(at, { x: -120, y: 0 });
    await app.expectCardOn('2027-01-24');
});

test('a tap on Close never widens the page', async ({ app, page }) => {
    await app.openCard('2027-01-13');
    await page.evaluate(`window.widths = new Set();
        (function measure() {
            widths.add(innerWidth).add(document.documentElement.scrollWidth);
            requestAnimationFrame(measure);
        })()`);
    await app.button('Close').tap();
    await app.expectCardClosed();
    await app.pause();
    expect(await page.evaluate('[...widths]')).toEqual([390]);
});

test('a double tap on the Calendar tab comes back to the month that was left', async ({
    app,
    page,
}) => {
    await app.doubleTap(app.button('Next month'));
    await app.goTo('Quiz');
    await app.doubleTap(page.getByRole('tab', { name: 'Calendar' }));
    await expect(app.heading).toHaveText('March 2027');
});

test('a key counts straight after a tap on the same button, and after itself', async ({
    app,
    page,
}) => {
    await app.openCard('2027-01-13');
    await app.button(/Show six months/).tap();
    await page.keyboard.press('Enter');
    await expect(app.id('spring-tide')).toHaveCount(2);
    await page.keyboard.press('Enter');
    await expect(app.button(/Show fewer/)).toBeAttached();
});

test('after Change the slider takes a key at once, and a touch after half a second', async ({
    app,
    page,
}) => {
    await app.openCard('2027-01-13');
    await app.text('Change').tap();
    await page.waitForFunction(() => document.activeElement?.ariaLabel === 'Latitude');
    await page.keyboard.press('ArrowRight');
    await expect(app.text('1° N')).toBeVisible();
    await page.waitForTimeout(500);
    const { x, y } = (await app.field('Latitude').boundingBox())!;
    await page.touchscreen.tap(x + 2, y + 22);
    await expect(app.text('90° S')).toBeVisible();
});

// From the time line, the first move that the page hears of is the one that leaves the header.
const GATHERING_FLICK = { ms: 167, steps: 10, ease: (share: number) => share ** 2 };

test('after a flick down from the time line, a tap on a tab counts', async ({ app, page }) => {
    const quiz = await centreOf(page.getByRole('tab', { name: 'Quiz' }));
    await app.openCard('2027-01-13');
    await app.drag({ x: 170, y: 96 }, { x: 0, y: 250 }, GATHERING_FLICK);
    await page.waitForTimeout(500);
    await page.touchscreen.tap(quiz.x, quiz.y);
    await expect(app.heading).toHaveText('Quiz');
});

test('after a flick up on the header, which moves nothing, a tap counts', async ({ app, page }) => {
    await app.openCard('2027-01-13');
    const next = await centreOf(app.button('Next day'));
    await app.drag({ x: 170, y: 105 }, { x: 0, y: -100 }, { ms: 40, steps: 5 });
    await page.waitForTimeout(200);
    await page.touchscreen.tap(next.x, next.y);
    await app.expectCardOn('2027-01-14');
});

test('a tap in the header counts though the finger slips', async ({ app }) => {
    await app.openCard('2027-01-13');
    await app.drag(await centreOf(app.button('Next day')), { x: 5, y: 6 }, { ms: 80, steps: 3 });
    await app.expectCardOn('2027-01-14');
});

test('straight after Change, a drag from the slider scrolls Predict', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.openCard('2027-01-13');
    await app.text('Change').tap();
    await page.waitForFunction(() => document.activeElement?.ariaLabel === 'Latitude');
    const { y } = await centreOf(app.field('Latitude'));
    await app.drag({ x: 280, y }, { x: 0, y: -120 });
    await expect.poll(async () => (await centreOf(app.field('Latitude'))).y).toBeLessThan(y - 50);
    await expect(app.field('Latitude')).toHaveValue('0');
});
