import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

/** Looks at the disc inside `scope` as it is painted. */
export async function measureDisc(scope: Locator) {
    const { width, height, data } = PNG.sync.read(await scope.locator('svg').first().screenshot());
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
