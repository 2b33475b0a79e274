import { ROUND_COUNT } from '@/quiz/rules';
import type { QuizSession } from '@/types/quiz';

/** "Best: 7/10" or "Best: —" */
export function bestScoreText(best: number | null): string {
    return `Best: ${best === null ? '—' : `${best}/${ROUND_COUNT}`}`;
}

/** What a screen reader hears of an answer. */
export function spokenOutcome({ state, rounds, current }: QuizSession): string {
    if (state !== 'revealing') {
        return '';
    }
    return rounds[current].correct ? 'Right.' : `Wrong. It is ${rounds[current].target}.`;
}
