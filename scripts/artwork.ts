// Draws the icons, the splash and the README's screenshot from the running app's own disc.
import { test } from '../e2e/app';

const SCREEN = '#1E1E1E';

// Android's masks may crop anything outside the middle 61% of an adaptive icon.
const PICTURES = [
    { path: 'assets/icons/icon.png', size: 1024, disc: 0.68, background: SCREEN },
    { path: 'assets/icons/android-adaptive-icon.png', size: 1024, disc: 0.5 },
    { path: 'assets/icons/favicon.png', size: 48, disc: 1 },
    { path: 'assets/splash/splash-icon.png', size: 1024, disc: 0.8 },
];

test('icons and splash', async ({ app, page }) => {
    await app.launch({ now: '2027-01-13T00:00Z' });
    const svg = await page
        .getByRole('img')
        .locator('svg')
        .evaluate((element) => {
            // An icon is too small for the seas.
            element.querySelector('g')!.remove();
            element.setAttribute('viewBox', `0 0 ${element.clientWidth} ${element.clientHeight}`);
            return element.outerHTML;
        });
    const canvas = await page.context().newPage();
    for (const { path, size, disc, background = 'transparent' } of PICTURES) {
        await canvas.setViewportSize({ width: size, height: size });
        await canvas.setContent(`
            <style>
                body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
                svg { width: ${100 * disc}vw; height: ${100 * disc}vw }
            </style>${svg}`);
        await canvas.screenshot({ path, omitBackground: background === 'transparent' });
    }
});

test.describe(() => {
    test.use({ deviceScaleFactor: 2, timezoneId: 'Europe/London' });

    test('screenshot', async ({ app, page }) => {
        await app.launchAtCard('2027-01-23', { now: '2027-01-06T09:30Z' });
        await page.screenshot({ path: 'docs/day-card.png' });
    });
});
