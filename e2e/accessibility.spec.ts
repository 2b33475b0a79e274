import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { CAPTION } from '../test/cases';
import { centreOf, expect, test } from './app';
import { tour } from './tour';

test('axe-core finds no violations in any view', async ({ app, page }) => {
    await app.launch();
    await page.evaluate(axe.source);
    await tour(app, async (view) => {
        const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
        expect
            .soft(
                violations.map(({ id, nodes }) => [id, nodes[0].html]),
                view,
            )
            .toEqual([]);
    });
});

test('the card is a named modal dialog with spoken values, and announces a new day', async ({
    app,
    page,
}) => {
    await app.launchAtCard('2027-01-21');
    await app.button('Next day').click();
    const dialog = page.getByRole('dialog', {
        name: /^Moon and tide on Friday,? 22 January 2027$/,
    });
    await expect(dialog).toHaveAttribute('aria-modal', 'true');
    await expect(dialog.getByRole('meter')).toHaveAttribute('aria-valuetext', /^119, Spring/);
    await expect(
        app.button(/^Coefficient 107, Tue 19, Spring, Tuesday,? 19 January 2027$/),
    ).toBeVisible();
    await expect(dialog.getByRole('status')).toHaveText(
        /^Friday,? 22 January 2027. Full Moon, 100% lit. Tidal coefficient 119, Spring. The fortnight’s biggest tides likely.$/,
    );
});

test('the card works from a keyboard, holds the focus, and hands it to the last day', async ({
    app,
    page,
}) => {
    await app.launch();
    await app.goTo('Calendar');
    await app.cell('2027-01-31').press('Enter');
    await expect(app.card.getByRole('heading', { level: 2 })).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
    await app.expectCardOn('2027-02-01');
    for (const key of [...Array(22).fill('Tab'), ...Array(22).fill('Shift+Tab')]) {
        await page.keyboard.press(key);
        await expect(app.card.locator(':focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');
    await expect(app.cell('2027-02-01')).toBeFocused();
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
    test(`with motion set to ${reducedMotion}, the sheet jumps or slides`, async ({
        app,
        page,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await app.launch();
        await app.goTo('Calendar');
        const tops = new Set<number>();
        await page.exposeFunction('recordTop', (top: number) => tops.add(top));
        await page.evaluate(`(function watch() {
            const top = document.querySelector('[data-testid=day-card]')?.getBoundingClientRect().top;
            if (top < innerHeight) recordTop(top);
            requestAnimationFrame(watch);
        })()`);
        await app.openCard('2027-01-22');
        await app.button('Close').click();
        await app.expectCardClosed();
        expect(tops.size).toBeGreaterThan(0);
        expect(tops.size === 1).toBe(reducedMotion === 'reduce');
    });
}

test('the name, percent, coefficient, caption and shore line show unscrolled at 360×640', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.launchAtCard('2027-08-08');
    for (const part of ['name', 'percent', 'coefficient', 'shore']) {
        await expect(app.id(`day-card-${part}`)).toBeInViewport({ ratio: 1 });
    }
    await expect(app.card.getByText(CAPTION)).toBeInViewport({ ratio: 1 });
    expect((await app.card.boundingBox())!.y).toBeGreaterThanOrEqual(44);
});

/** Text that is cut off or overlaps other text, and targets that are too small for a thumb or cover other text. */
function layoutFaults(page: Page) {
    return page.evaluate(() => {
        const scope = document.querySelector('[role=dialog]') ?? document.body;
        const shown = (selector: string) =>
            [...scope.querySelectorAll<HTMLElement>(selector)].filter(
                (element) =>
                    element.checkVisibility({ opacityProperty: true }) &&
                    !element.closest('[aria-hidden=true]:not([data-testid])'),
            );
        const scrollerOf = (element: Element | null): Element | null =>
            !element || getComputedStyle(element).overflowY === 'auto'
                ? element
                : scrollerOf(element.parentElement);
        const texts = shown('[dir=auto]').map((element) => {
            const range = document.createRange();
            range.selectNodeContents(element);
            return {
                element,
                name: element.textContent,
                box: range.getBoundingClientRect(),
                scroller: scrollerOf(element),
            };
        });

        const faults: string[] = [];
        for (const { element, name, box, scroller } of texts) {
            if (box.left < 0 || box.right > innerWidth) faults.push(`off screen: ${name}`);
            for (
                let holder: Element | null = element;
                holder && holder !== scroller;
                holder = holder.parentElement
            ) {
                const edge = holder.getBoundingClientRect();
                const spill = Math.max(
                    edge.left - box.left,
                    box.right - edge.right,
                    edge.top - box.top,
                    box.bottom - edge.bottom,
                );
                if (getComputedStyle(holder).overflowX === 'hidden' && spill > 1)
                    faults.push(`clipped: ${name}`);
            }
            for (const other of texts.filter(
                (text) => text.element !== element && text.scroller === scroller,
            )) {
                const across =
                    Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
                const down =
                    Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
                if (across > 1 && down > 1) faults.push(`overlap: ${name} / ${other.name}`);
            }
        }
        for (const target of shown('button, input, [role=tab]')) {
            const { width, height, top, bottom, left, right } = target.getBoundingClientRect();
            for (const { element, name, box, scroller } of texts) {
                const isUnder =
                    Math.min(box.right, right) - Math.max(box.left, left) > 1 &&
                    Math.min(box.bottom, bottom) - Math.max(box.top, top) > 1;
                if (
                    isUnder &&
                    name!.trim() &&
                    !target.contains(element) &&
                    scroller === scrollerOf(target)
                )
                    faults.push(`under a target: ${name}`);
            }
            if (height < 43.9 || width < 43.9)
                faults.push(`small: ${target.textContent} ${width}×${height}`);
        }
        return faults;
    });
}

for (const [width, height] of [
    [320, 568],
    [360, 640],
    [820, 1180],
]) {
    for (const isDoubled of [false, true]) {
        test(`nothing clips or overlaps at ${width}×${height}, text at ${isDoubled ? 200 : 100}%`, async ({
            app,
            page,
        }) => {
            await page.setViewportSize({ width, height });
            await app.launch({ now: '2026-09-14T09:30Z' });
            if (isDoubled) await app.scaleText(2);
            await tour(app, (view) => expect.poll(() => layoutFaults(page), view).toEqual([]));
        });
    }
}

test('the weekdays and the strip go back to their usual form when the text shrinks again', async ({
    app,
}) => {
    await app.launchAtCard('2027-01-22');
    const stripRows = async () =>
        new Set(
            (await Promise.all((await app.button(/^Coefficient/).all()).map(centreOf))).map(
                ({ y }) => y,
            ),
        ).size;
    for (const [scale, weekdays, rows] of [
        [2, 'M T W T F S S', 2],
        [1, 'Mon Tue Wed Thu Fri Sat Sun', 1],
    ] as const) {
        await app.scaleText(scale);
        await expect(app.id('weekdays')).toHaveText(weekdays, { useInnerText: true });
        await expect.poll(stripRows).toBe(rows);
    }
});
