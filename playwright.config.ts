import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.ALMANAC_TEST_PORT ?? 4817);

// bench/interactions.sh names the build to compare with, if there is one.
const baseline = process.env.ALMANAC_BASELINE;

const serve = (folder: string, port: number) => ({
    command: `sirv ${folder} --host 127.0.0.1 --port ${port} --dev --quiet`,
    port,
});

// Without either, Playwright uses the browser from `npx playwright install chromium`.
const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
        .split(path.delimiter)
        .map((folder) => path.join(folder, 'chromium'))
        .find(existsSync);

export default defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // A stalled machine can miss a double tap's window or the quiz's one-second reveal.
    retries: process.env.CI ? 1 : 0,
    reporter: process.env.CI ? 'dot' : 'list',
    timeout: 90_000,
    expect: { timeout: 10_000 },
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'UTC',
        hasTouch: true,
        actionTimeout: 20_000,
        launchOptions: { executablePath, args: ['--disable-quic'] },
    },
    webServer: [serve('dist', port), ...(baseline ? [serve(baseline, port + 1)] : [])],
    projects: [
        { name: 'checks', testDir: 'e2e' },
        { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 3_600_000 },
        { name: 'artwork', testDir: 'scripts', testMatch: 'artwork.ts' },
    ],
});
