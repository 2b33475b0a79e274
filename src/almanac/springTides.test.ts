import * as fc from 'fast-check';
import { byFormula, crestNear, DAY_MS, engineEvents, RANGE_END, RANGE_START } from '@test/oracle';
import { nextSpringTides } from '.';

const LAG_MS = 36 * 3_600_000;

test.each([
    ['2027-01-06', '2027-01-07', 96, '2027-01-09T10:27Z'],
    ['2027-01-10', '2027-01-22', 119, '2027-01-23T19:35Z'],
    ['2027-01-24', '2027-02-07', 98, '2027-02-08T12:54Z'],
    ['2027-02-09', '2027-02-20', 117, '2027-02-21T23:41Z'],
    ['2100-12-31', '2100-12-30', 117, '2101-01-01T03:09Z'],
])('after %s comes the peak of %s', (after, peakDate, coefficient, biggest) => {
    const [spring] = nextSpringTides(new Date(after), 1);
    expect(spring).toEqual({ peakDate, coefficient, biggestUtc: expect.stringMatching(/Z$/) });
    expect(Math.abs(Date.parse(spring.biggestUtc) - Date.parse(biggest))).toBeLessThan(120_000);
});

test('over 1900–2100 each new and full moon has exactly one, 36 hours after its crest', () => {
    const moons = engineEvents(RANGE_START, RANGE_END).filter(({ kind }) => !/Quarter/.test(kind));
    const springs = nextSpringTides(new Date(RANGE_START), moons.length + 1);
    expect(moons.length).toBeGreaterThan(4900);
    expect(Date.parse(springs.pop()!.peakDate)).toBeGreaterThan(RANGE_END);
    const wrong = springs.filter(({ peakDate, coefficient, biggestUtc }, index) => {
        const crest = crestNear(moons[index].ms);
        const noon = Date.parse(`${peakDate}T12:00Z`);
        const [before, peak, after] = [-1, 0, 1].map((days) => byFormula(noon + days * DAY_MS));
        return !(
            Math.abs(Date.parse(biggestUtc) - LAG_MS - crest) <= 60_000 &&
            Math.abs(noon - crest) < DAY_MS &&
            peak.unrounded > Math.max(before.unrounded, after.unrounded) &&
            coefficient === peak.coefficient
        );
    });
    expect(wrong).toEqual([]);
});

test('from any instant none is skipped, and "next" is strictly after', () => {
    const anyMs = fc.integer({ min: Date.parse('0001-01-01'), max: Date.parse('9999-01-01') });
    fc.assert(
        fc.property(anyMs, (ms) => {
            const [first, second] = nextSpringTides(new Date(ms), 2);
            const earlier = nextSpringTides(new Date(ms - 40 * DAY_MS), 6);
            expect(earlier.find(({ biggestUtc }) => Date.parse(biggestUtc) > ms)).toEqual(first);
            const at = Date.parse(first.biggestUtc);
            expect(nextSpringTides(new Date(at - 1), 1)).toEqual([first]);
            expect(nextSpringTides(new Date(at), 1)).toEqual([second]);
        }),
    );
});

test('a count of 0 gives none', () => {
    expect(nextSpringTides(new Date(0), 0)).toEqual([]);
});

test.each([
    ...[-1, 1.5, NaN, Infinity, 1e9, '4', undefined].map((count) => [new Date(0), count, /^count/]),
    ...[new Date(NaN), new Date(8.64e15), '2027-01-22', null].map((after) => [after, 1, /^after/]),
])('refuses %p with a count of %p, and names the argument', (after, count, message) => {
    expect(() => nextSpringTides(after, count)).toThrow(RangeError);
    expect(() => nextSpringTides(after, count)).toThrow(message);
});
