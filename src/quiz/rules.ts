import { PHASE_NAMES } from '@/almanac/phaseNames';
import type { PhaseName } from '@/types/moon';
import type { QuizRound, QuizSession } from '@/types/quiz';

/** Gives a number from 0 up to, but not including, 1. */
type Random = () => number;

export const ROUND_COUNT = 10;
const OPTION_COUNT = 4;

export const IDLE_SESSION: QuizSession = { rounds: [], current: 0, score: 0, state: 'idle' };

/** `count` different items, in random order. */
function draw<Item>(items: readonly Item[], count: number, random: Random): Item[] {
    const left = [...items];
    return Array.from(
        { length: count },
        () => left.splice(Math.floor(random() * left.length), 1)[0],
    );
}

function namesOtherThan(name: PhaseName | undefined): PhaseName[] {
    return PHASE_NAMES.filter((other) => other !== name);
}

export function newSession(random: Random): QuizSession {
    const rounds: QuizRound[] = [];
    for (let index = 1; index <= ROUND_COUNT; index++) {
        const [target] = draw(namesOtherThan(rounds.at(-1)?.target), 1, random);
        const decoys = draw(namesOtherThan(target), OPTION_COUNT - 1, random);
        const options = draw([target, ...decoys], OPTION_COUNT, random);
        rounds.push({ index, target, options, chosen: null, correct: null });
    }
    return { rounds, current: 0, score: 0, state: 'answering' };
}

/** Gives the same session back when the round is already locked. */
export function withAnswer(session: QuizSession, chosen: PhaseName): QuizSession {
    if (session.state !== 'answering') {
        return session;
    }
    const correct = chosen === session.rounds[session.current].target;
    return {
        ...session,
        rounds: session.rounds.map((round, place) =>
            place === session.current ? { ...round, chosen, correct } : round,
        ),
        score: session.score + Number(correct),
        state: 'revealing',
    };
}

/** Gives the same session back unless an answer is being revealed. */
export function afterReveal(session: QuizSession): QuizSession {
    if (session.state !== 'revealing') {
        return session;
    }
    return session.current === ROUND_COUNT - 1
        ? { ...session, state: 'finished' }
        : { ...session, current: session.current + 1, state: 'answering' };
}

export function isNewBest(score: number, best: number | null): boolean {
    return score > (best ?? -1);
}
