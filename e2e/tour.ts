import { type App, expect } from './app';
import { answer } from './quiz';

/** Visits every view of a launched app, and calls `look` at each. */
export async function tour(app: App, look: (view: string) => Promise<unknown>) {
    await look('Today');
    await app.goTo('Calendar');
    await look('Calendar');
    await app.id('go-to-month').click();
    await app.field('Year').click();
    await look('month picker');
    await app.field('Year').fill('1850');
    await look('month picker with an error');
    await app.button('Close').click();
    await app.cells().last().click();
    await app.cardAtRest();
    await look('card');
    await app.button(/How this is worked out/).click();
    await app.button(/Show six months/).click();
    await app.button('Previous day').click();
    await look('unfolded card');
    await app.button('Close').click();

    await app.goTo('Predict');
    await app.field('Latitude').fill('-65');
    await look('Predict');
    await app.field('Time').fill('00:00');
    await look('Predict with an error');

    await app.goTo('Quiz');
    await expect(app.button('Reset best score')).toBeVisible();
    await look('quiz start');
    await app.button('Start').click();
    await expect(app.text('Round 1/10')).toBeVisible();
    await look('quiz round');
    await app.button('New quiz').click();
    await expect(app.page.getByRole('dialog')).toBeVisible();
    await look('confirmation');
    await app.button('Cancel').click();

    // A look can take longer than the reveal, so its one-second timer is held back meanwhile.
    await app.page.evaluate(`{
        const later = setTimeout;
        setTimeout = (run, ms, ...rest) => {
            if (ms !== 1000) return later(run, ms, ...rest);
            [setTimeout, window.endReveal] = [later, run];
        };
    } null`);
    await app.pause();
    await answer(app, false);
    await look('quiz reveal');
    await expect(app.button(/wrong answer$/)).toBeVisible();
    await app.page.evaluate('endReveal()');

    for (let round = 2; round <= 10; round++) {
        await expect(app.text(`Round ${round}/10`)).toBeVisible();
        await answer(app, true);
    }
    await expect(app.text('New best!')).toBeVisible();
    await look('quiz result');
}
