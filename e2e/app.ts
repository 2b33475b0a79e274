import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { DEFAULTS } from '../test/cases';

interface Launch {
    now?: string;
    latitudeDeg?: number;
    quizBest?: number | null;
    /** The settings file's text, in place of a valid record. */
    settingsText?: string;
}

export interface Point {
    x: number;
    y: number;
}

/** The app as a person meets it. */
export class App {
    constructor(readonly page: Page) {}

    async launch({ now = '2027-01-06T09:30Z', settingsText, ...settings }: Launch = {}) {
        const record = { ...DEFAULTS, ...settings };
        const text = settingsText ?? (Object.keys(settings).length ? JSON.stringify(record) : null);
        if (text !== null) {
            // Any file of the app's gives access to its storage without starting it.
            await this.page.goto('/metadata.json');
            await this.page.evaluate((value) => localStorage.setItem('settings.json', value), text);
        }
        await this.setClock(now);
        await this.page.goto('/');
        await expect(this.id('today-name')).toBeVisible();
    }

    /**
     * Fixes the date from the next load on. Playwright's own clock would also replace frames,
     * timers and event times, which gestures and the benchmark need real.
     */
    setClock(now: string) {
        return this.page.addInitScript(this.clockScript(now));
    }

    clockScript = (now: string) => `
        Date = new Proxy((window.RealDate ??= Date), {
            construct: (Real, given) => new Real(...(given.length ? given : [${Date.parse(now)}])),
        }); null`;

    id = (testId: string) => this.page.getByTestId(testId);
    button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
    text = (text: string) => this.page.getByText(text, { exact: true }).filter({ visible: true });
    goTo = (name: string) => this.page.getByRole('tab', { name, exact: true }).click();
    cell = (date: string) => this.id(`day-${date}`);
    cells = () => this.page.getByTestId(/^day-\d{4}/);
    eventRows = () => this.page.getByRole('main').getByTestId('event-row');
    field = (name: string) => this.page.getByLabel(name, { exact: true });

    get card() {
        return this.id('day-card');
    }

    get heading() {
        return this.page.getByRole('main').getByRole('heading', { level: 1 });
    }

    cardScrollTop = () => this.id('day-card-scroll').evaluate((area) => area.scrollTop);

    storedSettings = () =>
        this.page.evaluate(() => JSON.parse(localStorage.getItem('settings.json') ?? 'null'));

    /** Launches in the middle of the date's month, and opens its card. */
    async launchAtCard(date: string, launch: Launch = {}) {
        await this.launch({ now: `${date.slice(0, 8)}14T12:00Z`, ...launch });
        await this.goTo('Calendar');
        await this.openCard(date);
    }

    async openCard(date: string) {
        await this.cell(date).click();
        await this.cardAtRest();
        await this.pause();
    }

    /** A person's pause between two taps that are both meant, and may fall on one spot. */
    pause = () => this.page.waitForTimeout(400);

    async cardAtRest() {
        await expect(this.card).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    }

    async expectCardOn(date: string) {
        await expect(this.cell(date)).toBeAttached();
        const [year, , day] = date.split('-').map(Number);
        await expect(this.id('day-card-date')).toHaveText(new RegExp(`\\b${day} .+ ${year}$`));
    }

    async expectCardClosed() {
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
        await expect(this.card).toHaveCount(0);
    }

    async doubleTap(target: Locator, gapMs = 60) {
        await target.tap({ trial: true });
        const at = await centreOf(target);
        await this.tapInTurn([at, at], gapMs);
        await this.pause();
    }

    /** Real touches, whose own times are `gapMs` from a release to the next, however busy the machine is. */
    async tapInTurn(points: Point[], gapMs: number, heldMs = 0) {
        const session = await this.page.context().newCDPSession(this.page);
        let time = Date.now();
        const touch = async (type, touchPoints: Point[], afterMs: number) => {
            time += afterMs;
            await sleep(Math.max(0, time - Date.now()));
            const timestamp = time / 1000;
            await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
        };
        for (const [place, point] of points.entries()) {
            await touch('touchStart', [point], place && gapMs);
            await touch('touchEnd', [], heldMs);
        }
        await session.detach();
    }

    /** Real touch events, so that the browser's own scrolling takes part. */
    async drag(
        from: Point,
        by: Point,
        {
            ms = 500,
            steps = 10,
            restMs = 0,
            ease = (share: number) => share,
            beforeRelease = async () => {},
            end = 'touchEnd',
        } = {},
    ) {
        const session = await this.page.context().newCDPSession(this.page);
        const start = Date.now();
        const touch = async (type, share: number) => {
            const point = { x: from.x + by.x * ease(share), y: from.y + by.y * ease(share) };
            const touchPoints = type === end ? [] : [point];
            // Given times set the speed, however busy the machine is.
            const timestamp = (start + (share && restMs) + ms * share) / 1000;
            await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
        };
        await touch('touchStart', 0);
        if (restMs) await this.page.waitForTimeout(restMs);
        for (let step = 1; step <= steps; step++) {
            await touch('touchMove', step / steps);
        }
        await beforeRelease();
        await touch(end, 1);
        await session.detach();
    }

    /** A browser has no system text size, so this scales every text, now and as it appears. */
    scaleText(scale: number) {
        return this.page.evaluate((scale) => {
            const isFirstCall = !document.body.style.getPropertyValue('--text-scale');
            document.body.style.setProperty('--text-scale', `${scale}`);
            if (!isFirstCall) return;
            const scaled = new WeakSet<Element>();
            const enlarge = () => {
                const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input')];
                for (const text of texts.filter((each) => !scaled.has(each))) {
                    const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
                    // Icons do not follow the text size on a phone either.
                    if (!text.textContent && text.tagName !== 'INPUT') continue;
                    scaled.add(text);
                    if (/ionicons/i.test(fontFamily)) continue;
                    text.style.fontSize = `calc(${fontSize} * var(--text-scale))`;
                    if (lineHeight !== 'normal')
                        text.style.lineHeight = `calc(${lineHeight} * var(--text-scale))`;
                }
            };
            enlarge();
            new MutationObserver(enlarge).observe(document.body, {
                childList: true,
                subtree: true,
            });
        }, scale);
    }
}

export async function centreOf(locator: Locator): Promise<Point> {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Every test also fails on an uncaught or logged error. */
export const test = base.extend<{ app: App }>({
    app: async ({ page }, run) => {
        const errors: string[] = [];
        page.on('pageerror', (error) => errors.push(error.message));
        page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
        await run(new App(page));
        expect(errors).toEqual([]);
    },
});

export { expect };
