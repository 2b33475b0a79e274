import * as fc from 'fast-check';
import { DAY_MS, engineEvents, RANGE_END, RANGE_START } from '@test/oracle';
import { nextPhaseEvents } from '.';
import { eventJulianDay, nearestQuarter, ROUGH_ERROR_DAYS } from './phaseSeries';

const KINDS = ['New', 'FirstQuarter', 'Full', 'LastQuarter'];

test('every event of 1900–2100 is within 120 s of astronomy-engine, none missing or doubled', () => {
    const expected = engineEvents(RANGE_START, RANGE_END);
    const events = nextPhaseEvents(new Date(RANGE_START), expected.length + 1);
    expect(Date.parse(events.pop()!.instantUtc)).toBeGreaterThan(RANGE_END);
    expect(events.length).toBeGreaterThan(9900);
    expect(events.map(({ kind }) => kind)).toEqual(expected.map(({ kind }) => kind));
    const errors = events.map((event, i) =>
        Math.abs(Date.parse(event.instantUtc) - expected[i].ms),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(120_000);
});

test('from any instant, events follow in order, with none skipped', () => {
    const anyMs = fc.integer({ min: Date.parse('0001-01-01'), max: Date.parse('9999-01-01') });
    fc.assert(
        fc.property(anyMs, fc.integer({ min: 1, max: 9 }), (ms, count) => {
            const events = nextPhaseEvents(new Date(ms), count);
            const earlier = nextPhaseEvents(new Date(ms - 30 * DAY_MS), count + 6);
            const stillToCome = earlier.filter((event) => Date.parse(event.instantUtc) > ms);
            expect(events).toEqual(stillToCome.slice(0, count));
            earlier.slice(1).forEach((event, i) => {
                const gap = Date.parse(event.instantUtc) - Date.parse(earlier[i].instantUtc);
                expect(Math.abs(gap / DAY_MS - 7.4)).toBeLessThan(1);
                expect(event.kind).toBe(KINDS[(KINDS.indexOf(earlier[i].kind) + 1) % 4]);
            });
        }),
    );
});

test('"next" is strictly after', () => {
    fc.assert(
        fc.property(fc.integer({ min: RANGE_START, max: RANGE_END }), (ms) => {
            const [first, second] = nextPhaseEvents(new Date(ms), 2);
            const at = Date.parse(first.instantUtc);
            expect(nextPhaseEvents(new Date(at - 1), 1)).toEqual([first]);
            expect(nextPhaseEvents(new Date(at), 1)).toEqual([second]);
        }),
    );
});

test('a rough event time is within its stated error for every event of the years 0 to 9999', () => {
    let worst = 0;
    const last = nearestQuarter(5_373_485);
    for (let quarter = nearestQuarter(1_721_059); quarter <= last; quarter += 1) {
        const error = eventJulianDay(quarter, 'rough') - eventJulianDay(quarter, 'exact');
        worst = Math.max(worst, Math.abs(error));
    }
    expect(worst).toBeLessThan(ROUGH_ERROR_DAYS);
});

test('the next event is not a month late', () => {
    const [first] = nextPhaseEvents(new Date('2024-01-24T12:00Z'), 4);
    expect(first.kind).toBe('Full');
    const error = Date.parse(first.instantUtc) - Date.parse('2024-01-25T17:54Z');
    expect(Math.abs(error)).toBeLessThan(120_000);
});

test('a list that starts late in 2100 runs on into 2101', () => {
    const events = nextPhaseEvents(new Date('2100-12-31T12:00Z'), 4);
    expect(events.map((event) => event.instantUtc.slice(0, 7))).toEqual(Array(4).fill('2101-01'));
});

test('a count of 0 gives no events', () => {
    expect(nextPhaseEvents(new Date(0), 0)).toEqual([]);
});

test.each([-1, 1.5, NaN, Infinity, 1e9, '4', undefined])('refuses a count of %p', (count) => {
    const call = () => nextPhaseEvents(new Date(0), count as number);
    expect(call).toThrow(RangeError);
    expect(call).toThrow(new RegExp(`^count .*${count}`));
});

test('refuses an invalid Date', () => {
    expect(() => nextPhaseEvents(new Date(NaN), 4)).toThrow(
        new RangeError('after must be a valid Date in the years 0 to 9999, but is Invalid Date'),
    );
});
