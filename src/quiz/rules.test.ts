import * as fc from 'fast-check';
import { seededRandom } from '@test/seededRandom';
import { PHASE_NAMES, standardAngleOf } from '@/almanac/phaseNames';
import { afterReveal, isNewBest, newSession, withAnswer } from './rules';

test('ten rounds, no target twice running, four distinct options with the target', () => {
    // Any numbers at all, including the extremes that a real source rarely gives.
    const stream = fc.infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }));
    const sources = fc.oneof(
        fc.integer().map(seededRandom),
        stream.map((numbers) => () => numbers.next().value),
    );
    fc.assert(
        fc.property(sources, (random) => {
            const { rounds } = newSession(random);
            expect(rounds.map((round) => round.index)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
            rounds.forEach(({ target, options }, place) => {
                expect(target).not.toBe(rounds[place - 1]?.target);
                expect(options).toHaveLength(4);
                expect(PHASE_NAMES.filter((name) => options.includes(name))).toHaveLength(4);
                expect(options).toContain(target);
            });
        }),
        { numRuns: 300 },
    );
});

test('the right answer falls evenly on the four positions, and targets on the eight phases', () => {
    const random = seededRandom(7);
    const rounds = Array.from({ length: 4000 }, () => newSession(random).rounds).flat();
    const share = (matches: (round: (typeof rounds)[0]) => boolean) =>
        rounds.filter(matches).length / rounds.length;
    // 0.01 is over four standard errors for 40,000 rounds.
    for (const position of [0, 1, 2, 3]) {
        expect(Math.abs(share((r) => r.options[position] === r.target) - 1 / 4)).toBeLessThan(0.01);
    }
    for (const name of PHASE_NAMES) {
        expect(Math.abs(share((r) => r.target === name) - 1 / 8)).toBeLessThan(0.01);
    }
});

test('only the first tap of a round counts, and the tenth reveal finishes', () => {
    const taps = fc.array(fc.array(fc.nat(3), { minLength: 1, maxLength: 3 }), {
        minLength: 10,
        maxLength: 10,
    });
    fc.assert(
        fc.property(fc.integer(), taps, (seed, tapsByRound) => {
            let session = newSession(seededRandom(seed));
            let score = 0;
            tapsByRound.forEach((positions, place) => {
                expect(session).toMatchObject({ state: 'answering', current: place });
                expect(afterReveal(session)).toBe(session);
                const { options, target } = session.rounds[place];
                session = positions.reduce((s, at) => withAnswer(s, options[at]), session);
                const chosen = options[positions[0]];
                score += chosen === target ? 1 : 0;
                expect(session.rounds[place]).toMatchObject({ chosen, correct: chosen === target });
                session = afterReveal(session);
            });
            expect(session).toMatchObject({ state: 'finished', score });
            expect(withAnswer(session, 'New Moon')).toBe(session);
        }),
        { numRuns: 200 },
    );
});

test.each([
    [0, null, true],
    [0, 0, false],
    [8, 8, false],
    [9, 8, true],
])('a score of %p against a best of %p is a best: %p', (score, best, expected) => {
    expect(isNewBest(score, best)).toBe(expected);
});

test('the discs are drawn 45° apart', () => {
    expect(PHASE_NAMES.map(standardAngleOf)).toEqual([0, 45, 90, 135, 180, 225, 270, 315]);
});
