import * as fc from 'fast-check';
import { WORKED_DAYS } from '@test/cases';
import { bandFor, byFormula, DAY_MS, enginePercent, epochDay } from '@test/oracle';
import { moonStateAt, nextPhaseEvents } from '.';
import { dayFiguresFor } from './dayFigures';
import { nameOfEvent } from './phaseNames';

const FIRST = epochDay('1900-01-01');
const LAST = epochDay('2100-12-31');
const anyDay = fc.integer({ min: FIRST, max: LAST });
const noonMs = (day: number) => (day + 0.5) * DAY_MS;
const level = (day: number) => byFormula(noonMs(day)).unrounded;
const isPeak = (day: number) => level(day) > Math.max(level(day - 1), level(day + 1));

test.each(WORKED_DAYS)('worked day $date', (worked) => {
    const { moon, truePercent, trend, nextPeak, event } = dayFiguresFor(epochDay(worked.date));
    expect([moon.phaseName, moon.illuminationPct]).toEqual([worked.name, worked.percent]);
    expect([moon.coefficient, moon.band]).toEqual([worked.coefficient, worked.band]);
    expect(trend).toBe(worked.trend);
    expect(Math.abs(truePercent - worked.truePercent)).toBeLessThanOrEqual(0.1);
    expect(nameOfEvent(event.kind)).toBe(worked.eventName);
    const eventError = Date.parse(event.instantUtc) - Date.parse(worked.eventAt);
    expect(Math.abs(eventError)).toBeLessThanOrEqual(120_000);
    expect(nextPeak).toMatchObject(
        worked.peakDate
            ? { day: epochDay(worked.peakDate), coefficient: worked.peak, inRange: true }
            : { inRange: false },
    );
});

describe('the card never contradicts itself or the grid', () => {
    const holdsOnAnyDay = (check: (figures: ReturnType<typeof dayFiguresFor>) => void) =>
        fc.assert(
            fc.property(anyDay, (day) => check(dayFiguresFor(day))),
            { numRuns: 3000, examples: [[FIRST], [LAST]] },
        );

    test("its moon is the cell's, and the band matches the value", () => {
        holdsOnAnyDay(({ day, moon }) => {
            expect(moon).toEqual(moonStateAt(new Date(noonMs(day))));
            expect(moon.band).toBe(bandFor(moon.coefficient));
        });
    });

    test('the strip matches the neighbouring cards', () => {
        holdsOnAnyDay(({ day, week }) => {
            expect(week.map((tide) => tide.day - day)).toEqual([-3, -2, -1, 0, 1, 2, 3]);
            for (const tide of week) {
                expect(tide.inRange).toBe(tide.day >= FIRST && tide.day <= LAST);
                const { coefficient, band } = tide.inRange
                    ? dayFiguresFor(tide.day).moon
                    : byFormula(noonMs(tide.day));
                expect(tide).toMatchObject({ coefficient, band });
            }
        });
    });

    test('the trend follows the unrounded coefficients', () => {
        const trends = { '1,1': 'Building', '1,-1': 'Peak', '-1,-1': 'Easing', '-1,1': 'Low' };
        holdsOnAnyDay(({ day, trend }) => {
            const slopes = [day, day + 1].map((to) => Math.sign(level(to) - level(to - 1)));
            expect(trend).toBe(trends[slopes.join() as keyof typeof trends]);
        });
    });

    test('the next peak is the first later peak before rounding', () => {
        holdsOnAnyDay(({ day, nextPeak }) => {
            const later = Array.from({ length: 20 }, (_, index) => day + 1 + index);
            expect(nextPeak.day).toBe(later.find(isPeak));
            expect(nextPeak.coefficient).toBe(Math.round(level(nextPeak.day)));
        });
    });

    test('a principal name has its event within a day, and any other shows the next event', () => {
        holdsOnAnyDay(({ day, moon, event, eventNamesDay }) => {
            const daysAway = (Date.parse(event.instantUtc) - noonMs(day)) / DAY_MS;
            expect(eventNamesDay).toBe(!/Crescent|Gibbous/.test(moon.phaseName));
            expect(Math.abs(daysAway) <= 1).toBe(eventNamesDay);
            if (eventNamesDay) {
                expect(nameOfEvent(event.kind)).toBe(moon.phaseName);
            } else {
                expect([event]).toEqual(nextPhaseEvents(new Date(noonMs(day)), 1));
            }
        });
    });

    test('the true percent is within 0.05 point of astronomy-engine', () => {
        holdsOnAnyDay(({ day, truePercent }) => {
            expect(Math.abs(truePercent - enginePercent(noonMs(day)))).toBeLessThan(0.05);
        });
    });
});

test.each([FIRST - 1, LAST + 1, 0.5, NaN])('refuses the day %p', (day) => {
    expect(() => dayFiguresFor(day)).toThrow(RangeError);
});
