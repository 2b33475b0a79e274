import { QUIZ_ANSWERS } from '../test/cases';
import { type App, expect } from './app';

export async function answer(app: App, isRight: boolean) {
    const name = QUIZ_ANSWERS[(await app.page.getByRole('img').getAttribute('aria-label'))!];
    await app
        .id('quiz-option')
        .filter(isRight ? { hasText: name } : { hasNotText: name })
        .first()
        .click();
}

export async function playRounds(app: App, answers: boolean[], afterEach = async () => {}) {
    // An answer may lie where Start was.
    await app.pause();
    for (const [index, isRight] of answers.entries()) {
        await expect(app.text(`Round ${index + 1}/10`)).toBeVisible();
        await answer(app, isRight);
        await afterEach();
    }
}
