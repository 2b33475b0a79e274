import { readdirSync } from 'node:fs';
import { expect, test } from './app';
import { tour } from './tour';

test("a full tour asks only for the app's own files, and stores only the settings", async ({
    app,
    page,
    context,
    baseURL,
}) => {
    const requests: string[] = [];
    context.on('request', (request) =>
        requests.push(`${request.method()} ${decodeURI(request.url())}`),
    );
    page.on('websocket', (socket) => requests.push(socket.url()));
    await app.launch();
    await tour(app, async () => {});

    const files = ['', ...readdirSync('dist', { recursive: true, encoding: 'utf8' })];
    const ownFiles = files.map((file) => `GET ${baseURL}/${file.replaceAll('\\', '/')}`);
    expect(requests.length).toBeGreaterThan(2);
    expect(
        requests.filter(
            (request) => !ownFiles.includes(request) && !request.startsWith('GET data:'),
        ),
    ).toEqual([]);

    expect(await context.cookies()).toEqual([]);
    const stored = await page.evaluate(async () => ({
        local: { ...localStorage },
        others: [
            ...Object.keys(sessionStorage),
            ...(await indexedDB.databases()),
            ...(await caches.keys()),
            ...(await navigator.serviceWorker.getRegistrations()),
        ].length,
    }));
    expect(stored).toEqual({
        local: { 'settings.json': '{"latitudeDeg":-65,"quizBest":9,"schemaVersion":1}' },
        others: 0,
    });
});

test('once loaded, every tab works offline', async ({ app, page, context }) => {
    await app.launch();
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await tour(app, async () => {});
    await expect(app.text('9/10')).toBeVisible();
});
