import { create } from 'zustand';
import { afterReveal, IDLE_SESSION, isNewBest, newSession, withAnswer } from '@/quiz/rules';
import { haptics } from '@/services/haptics';
import type { PhaseName } from '@/types/moon';
import type { QuizSession } from '@/types/quiz';
import { loadSettings, saveScoreIfBest, saveUnsaved, useSettings } from './settings';

interface QuizState {
    session: QuizSession;
    /** Whether the session, once finished, beat the best score before it. */
    beatBest: boolean;
}

export const useQuiz = create<QuizState>(() => ({ session: IDLE_SESSION, beatBest: false }));

export function startQuiz(): void {
    useQuiz.setState({ session: newSession(Math.random), beatBest: false });
}

export function answerRound(chosen: PhaseName): void {
    const { session } = useQuiz.getState();
    const answered = withAnswer(session, chosen);
    if (answered !== session) {
        useQuiz.setState({ session: answered });
        haptics.pulse();
    }
}

function claimIfBest(score: number): void {
    if (isNewBest(score, useSettings.getState().settings.quizBest)) {
        useQuiz.setState({ beatBest: true });
        void saveScoreIfBest(score);
    }
}

export function endReveal(): void {
    const { session } = useQuiz.getState();
    const next = afterReveal(session);
    if (next === session) {
        return;
    }
    useQuiz.setState({ session: next, beatBest: false });
    if (next.state === 'finished') {
        claimIfBest(next.score);
        // The best in memory may have failed to save, or been reset since in another browser tab.
        void saveUnsaved();
        void loadSettings().then(() => claimIfBest(next.score));
    }
}

/** Back to the start view. A quiz that was still running does not count. */
export function leaveQuiz(): void {
    useQuiz.setState({ session: IDLE_SESSION });
}

/** A running quiz is kept. */
export function dismissResult(): void {
    if (useQuiz.getState().session.state === 'finished') {
        leaveQuiz();
    }
}
