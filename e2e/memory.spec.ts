import { expect, test } from './app';

test('the heap stays level through all 2,412 months and 500 cards', async ({
    app,
    page,
    context,
}) => {
    test.setTimeout(900_000);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch({ now: '1900-01-10T12:00Z' });
    await app.goTo('Calendar');
    const session = await context.newCDPSession(page);

    // Driven inside the page, where the test's own locators cannot add to the heap.
    async function heapAfter(months: number, cards: number) {
        await page.evaluate(
            async ([months, cards]) => {
                const find = (selector: string) => document.querySelector<HTMLElement>(selector);
                const until = async (isDone: () => unknown) => {
                    do await new Promise((resume) => setTimeout(resume));
                    while (!isDone());
                };
                for (let month = 0, opened = 0; month < months; month++) {
                    find('[aria-label="Next month"]')!.click();
                    await until(() => true);
                    if (opened < ((month + 1) * cards) / months) {
                        find(
                            `[data-testid^=day-][data-testid$="-${10 + (opened++ % 19)}"]`,
                        )!.click();
                        await until(() => find('[role=dialog]'));
                        find('[aria-label=Close]')!.click();
                        await until(() => !find('[data-testid=day-card]'));
                    }
                }
            },
            [months, cards],
        );
        await page.waitForTimeout(1000);
        await session.send('HeapProfiler.collectGarbage');
        return (await session.send('Runtime.getHeapUsage')).usedSize / 1e6;
    }

    const early = await heapAfter(239, 50);
    const late = await heapAfter(2412 - 240, 450);
    await expect(app.heading).toHaveText('December 2100');
    console.log(`Heap: ${early.toFixed(2)} MB after 240 months, ${late.toFixed(2)} MB after all`);
    expect(late / early).toBeLessThanOrEqual(1.1);
});
