import type { PhaseName } from './moon';

export interface QuizRound {
    /** 1 to 10. */
    index: number;
    target: PhaseName;
    options: PhaseName[];
    chosen: PhaseName | null;
    correct: boolean | null;
}

export interface QuizSession {
    rounds: QuizRound[];
    /** The place in `rounds` of the round on show, from 0. */
    current: number;
    score: number;
    state: 'idle' | 'answering' | 'revealing' | 'finished';
}
