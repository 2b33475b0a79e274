import type { Locator } from '@playwright/test';
import { byFormula } from '../test/oracle';
import { expect, test } from './app';
import { measureCellDisc, measureDisc } from './pixels';

test.use({ deviceScaleFactor: 3 });

/** A moment in 2027 at which the average month has this phase angle. */
function instantAt(angleDeg: number) {
    const julianDay = 2451550.1 + 29.530588853 * (340 + angleDeg / 360);
    return new Date((julianDay - 2440587.5) * 86_400_000).toISOString();
}

const ANGLES = [0.01, 20, 45, 70, 89, 91, 110, 135, 160, 180, 200, 225, 269, 271, 300, 340];

for (const latitudeDeg of [51, -34]) {
    test(`at latitude ${latitudeDeg} the lit share and side are right`, async ({ app, page }) => {
        await app.launch({ latitudeDeg });
        for (const angle of ANGLES) {
            await app.setClock(instantAt(angle));
            await page.reload();
            const { litPercent, litSide } = await measureDisc(page.getByRole('img'));
            const expected = 50 * (1 - Math.cos((angle * Math.PI) / 180));
            expect(Math.abs(litPercent - expected), `share at ${angle}°`).toBeLessThanOrEqual(2);
            if (expected > 1 && expected < 99) {
                expect(litSide, `side at ${angle}°`).toBe(
                    angle < 180 === latitudeDeg >= 0 ? 'right' : 'left',
                );
            }
        }
    });

    test(`at latitude ${latitudeDeg} each cell has its own day's flat disc, with no seam`, async ({
        app,
    }) => {
        await app.launch({ latitudeDeg });
        await app.goTo('Calendar');
        for (const cell of await app.cells().all()) {
            const { litPercent, litSide, across } = await measureCellDisc(cell);
            const date = (await cell.getAttribute('data-testid'))!.slice(4);
            const { percent } = byFormula(Date.parse(`${date}T12:00Z`));
            expect(Math.abs(litPercent - percent), `share on ${date}`).toBeLessThanOrEqual(3);
            // Inside the rim, brightness only ever rises towards the lit side. A seam would dip.
            const inside = across.slice(6, -6);
            const towardsLight = litSide === 'right' ? inside : inside.reverse();
            const dips = towardsLight.slice(1).map((level, x) => towardsLight[x] - level);
            // Blending can round by one level in 255.
            expect(Math.max(...dips), `seam on ${date}`).toBeLessThanOrEqual(1);
        }
    });

    test(`at latitude ${latitudeDeg} Crisium is ${latitudeDeg > 0 ? 'upper right' : 'lower left'} on every large disc`, async ({
        app,
        page,
    }) => {
        // At 16° N, 59° E. The place opposite it is highland.
        const [x, y] = [0.824, 0.276].map((share) => share * Math.sign(latitudeDeg));
        const expectCrisium = async (scope: Locator) => {
            const { at } = await measureDisc(scope);
            expect(at(x, y)).toBeLessThan(175);
            expect(at(x, y)).toBeLessThan(at(-x, -y) - 30);
            // A dark spot of its own, with pale ground between it and Tranquillitatis.
            expect(at(x, y)).toBeLessThan(at(0.86 * x, 1.15 * y) - 30);
        };
        await app.launch({ now: '2027-01-22T11:30Z', latitudeDeg });
        await expectCrisium(page.getByRole('img'));
        await app.goTo('Predict');
        await expectCrisium(app.id('prediction'));
        await app.goTo('Calendar');
        await app.openCard('2027-01-22');
        await expectCrisium(app.card);
    });
}

test('a new moon shows by its rim, even in a cell', async ({ app }) => {
    await app.launch();
    await app.goTo('Calendar');
    const { litPercent, across } = await measureCellDisc(app.cell('2027-01-08'));
    expect(litPercent).toBeLessThan(1);
    const card = 0x36;
    expect(Math.max(...across.slice(0, 5))).toBeGreaterThan(card + 40);
    expect(Math.max(...across.slice(-5))).toBeGreaterThan(card + 40);
});

test('the southern view is lit on the right at last quarter, in the cell and the card', async ({
    app,
}) => {
    await app.launch({ now: '2024-09-14T12:00Z', latitudeDeg: -34 });
    await app.goTo('Calendar');
    expect((await measureCellDisc(app.cell('2024-09-24'))).litSide).toBe('right');
    await app.openCard('2024-09-24');
    expect((await measureDisc(app.card)).litSide).toBe('right');
    await expect(app.id('day-card-name')).toHaveText('Last Quarter');
});
