import { FIRST, holdsOnAnyCard, LAST, localDayByDate, noonMs } from '@test/anyCard';
import { WORKED_DAYS } from '@test/cases';
import { bandFor, byFormula, DAY_MS, engineEvents, enginePercent, epochDay } from '@test/oracle';
import { moonStateAt, nextPhaseEvents } from '.';
import { dayMoonOf, fullestNightFor, phasesAfter, skyPercentAt } from './dayMoon';
import { nameOfEvent } from './phaseNames';

const nameOn = (day: number) => moonStateAt(new Date(noonMs(day))).phaseName;

test.each(WORKED_DAYS)('worked day $date', (worked) => {
    const day = epochDay(worked.date);
    const { moon, namingEvent } = dayMoonOf(day);
    expect([moon.phaseName, moon.illuminationPct]).toEqual([worked.name, worked.percent]);
    expect([moon.coefficient, moon.band]).toEqual([worked.coefficient, worked.band]);
    expect(Math.abs(skyPercentAt(new Date(noonMs(day))) - worked.skyPercent)).toBeLessThanOrEqual(
        0.1,
    );
    const event = namingEvent ?? phasesAfter(day, () => 0)[0];
    expect(nameOfEvent(event.kind)).toBe(worked.eventName);
    const eventError = Date.parse(event.instantUtc) - Date.parse(worked.eventAt);
    expect(Math.abs(eventError)).toBeLessThanOrEqual(120_000);
});

test("a card's moon is the cell's, and the band matches the value", () => {
    holdsOnAnyCard((day) => {
        const { moon } = dayMoonOf(day);
        expect(moon).toEqual(moonStateAt(new Date(noonMs(day))));
        expect(moon.band).toBe(bandFor(moon.coefficient));
    });
});

test('a principal name has its event within a day, and no other name has one', () => {
    holdsOnAnyCard((day) => {
        const { moon, namingEvent } = dayMoonOf(day);
        expect(namingEvent === null).toBe(/Crescent|Gibbous/.test(moon.phaseName));
        if (namingEvent) {
            expect(nameOfEvent(namingEvent.kind)).toBe(moon.phaseName);
            expect(Math.abs(Date.parse(namingEvent.instantUtc) - noonMs(day))).toBeLessThanOrEqual(
                DAY_MS,
            );
        }
    });
});

test('the next phases hold the next full moon, and each leads to a day of its name', () => {
    holdsOnAnyCard((day, zone) => {
        const phases = phasesAfter(day, zone);
        // No two events are within two days, so this skips the naming event and no other.
        expect(phases).toMatchObject(nextPhaseEvents(new Date(noonMs(day + 1)), 4));
        expect(phases.map(({ kind }) => kind)).toContain('Full');
        for (const { kind, instantUtc, day: opened } of phases) {
            const localDay = localDayByDate(Date.parse(instantUtc) + 30_000);
            const utcDay = epochDay(instantUtc.slice(0, 10));
            expect(nameOn(opened)).toBe(nameOfEvent(kind));
            expect(opened).toBe(nameOn(localDay) === nameOfEvent(kind) ? localDay : utcDay);
        }
    });
});

test("the sky's percent is astronomy-engine's, and is noticeable from a gap of 5 points", () => {
    holdsOnAnyCard((day) => {
        const { skyPercent, isSkyNoticeable } = dayMoonOf(day);
        const expected = enginePercent(noonMs(day));
        expect(Math.abs(skyPercentAt(new Date(noonMs(day))) - expected)).toBeLessThan(0.05);
        expect(Math.abs(skyPercent - expected)).toBeLessThan(0.55);
        expect(isSkyNoticeable).toBe(Math.abs(skyPercent - byFormula(noonMs(day)).percent) > 4);
    });
});

test("the fullest night is on each Full Moon card and on its own date's, and on no other", () => {
    holdsOnAnyCard((day, zone) => {
        const full = engineEvents(noonMs(day - 3), noonMs(day + 3)).find(
            ({ kind }) => kind === 'Full',
        );
        // The two sources can differ by a minute, and so on either side of midnight.
        const allowed = [-120_000, 120_000].map((error) => {
            const night = full && localDayByDate(full.ms + error - DAY_MS / 2);
            return night === day || nameOn(day) === 'Full Moon' ? night : null;
        });
        expect(allowed).toContain(fullestNightFor(day, zone));
    });
});

test.each([FIRST - 1, LAST + 1, 0.5, NaN])('refuses the day %p', (day) => {
    expect(() => dayMoonOf(day)).toThrow(RangeError);
});
