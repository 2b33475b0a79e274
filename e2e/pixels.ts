import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

/** Looks at the first disc inside `scope` as it is painted. */
export async function measureDisc(scope: Locator) {
    return measure(await scope.locator('svg').first().screenshot());
}

/** The grid draws a month's discs together. This looks at the one that lies within a cell. */
export async function measureCellDisc(cell: Locator) {
    const clip = await cell.evaluate((element) => {
        const svg = document.querySelector('[data-testid=month-discs] svg')!;
        const [origin, edges] = [svg, element].map((each) => each.getBoundingClientRect());
        return [
            ...svg
                .querySelector('path')!
                .getAttribute('d')!
                .matchAll(/M(\S+) ([^A]+)A(\S+)/g),
        ]
            .map((circle) => circle.map(Number))
            .map(([, middle, top, radius]) => ({
                x: origin.x + middle - radius,
                y: origin.y + top,
                width: 2 * radius,
                height: 2 * radius,
            }))
            .find(
                ({ x, y, width }) =>
                    x > edges.left &&
                    x + width < edges.right &&
                    y > edges.top &&
                    y + width < edges.bottom,
            );
    });
    if (!clip) throw new Error('No disc lies within the cell');
    return measure(await cell.page().screenshot({ clip }));
}

function measure(screenshot: Buffer) {
    const { width, height, data } = PNG.sync.read(screenshot);
    const brightness = (x: number, y: number) =>
        data[4 * (Math.floor(y) * width + Math.floor(x)) + 1];
    const count = { left: 0, right: 0, all: 0 };
    for (let y = 0.5; y < height; y++) {
        for (let x = 0.5; x < width; x++) {
            if (Math.hypot(x - width / 2, y - height / 2) <= width / 2) {
                count.all++;
                count[x < width / 2 ? 'left' : 'right'] += brightness(x, y) > 140 ? 1 : 0;
            }
        }
    }
    const across = Array.from({ length: width }, (_, x) => brightness(x, height / 2));
    return {
        litPercent: (100 * (count.left + count.right)) / count.all,
        litSide: count.right > count.left ? 'right' : 'left',
        /** The brightness of each pixel along the middle row. */
        across,
        /** The brightness at a place given in radii, right and up from the centre. */
        at: (right: number, up: number) =>
            brightness(((1 + right) * width) / 2, ((1 - up) * height) / 2),
    };
}
