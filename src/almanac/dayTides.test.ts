import { FIRST, holdsOnAnyCard, LAST, localDayByDate, noonMs } from '@test/anyCard';
import { byFormula, crestNear, DAY_MS } from '@test/oracle';
import { openingDayOf, seasonFrom, shoreTidesOn, springDaysFrom, tideWeekAround } from './dayTides';

const level = (day: number) => byFormula(noonMs(day)).unrounded;

/** The spring tides that peak between two days, found by walking through the coefficients. */
function springsByFormula(from: number, to: number) {
    return Array.from({ length: to - from + 1 }, (_, index) => from + index)
        .filter((day) => level(day) > Math.max(level(day - 1), level(day + 1)))
        .map((peakDay) => {
            const middle = localDayByDate(crestNear(noonMs(peakDay)) + 36 * 3_600_000);
            return {
                firstDay: middle - 1,
                lastDay: middle + 1,
                peakDay,
                coefficient: Math.round(level(peakDay)),
            };
        });
}

test('the rows are the spring tides whose three days have not ended', () => {
    holdsOnAnyCard((day, zone) => {
        const expected = springsByFormula(day - 6, day + 32).filter(
            ({ lastDay }) => lastDay >= day,
        );
        expect(springDaysFrom(day, zone, 2)).toEqual(expected.slice(0, 2));
    });
});

test("the strip matches the neighbouring cards, and marks exactly each row's three days", () => {
    holdsOnAnyCard((day, zone) => {
        const week = tideWeekAround(day, zone);
        expect(week.map((tide) => tide.day - day)).toEqual([-3, -2, -1, 0, 1, 2, 3]);
        for (const tide of week) {
            const { coefficient, band } = byFormula(noonMs(tide.day));
            const [row] = springDaysFrom(tide.day, zone, 1);
            expect(tide).toMatchObject({ coefficient, band, isBiggest: row.firstDay <= tide.day });
        }
        for (const { firstDay, lastDay } of springDaysFrom(day, zone, 2)) {
            const marked = tideWeekAround(firstDay + 1, zone).filter(({ isBiggest }) => isBiggest);
            expect(marked.map((tide) => tide.day)).toEqual([firstDay, firstDay + 1, lastDay]);
        }
    });
});

test('a season starts with the rows, runs for six months, and knows its highest peak', () => {
    holdsOnAnyCard((day, zone) => {
        const { springs, highest } = seasonFrom(day, zone);
        expect(springs.slice(0, 2)).toEqual(springDaysFrom(day, zone, 2));
        const after = springDaysFrom(day, zone, springs.length + 1).at(-1)!;
        expect(springs.at(-1)!.peakDay - day).toBeLessThanOrEqual(184);
        expect(after.peakDay - day).toBeGreaterThan(181);
        const days = Array.from({ length: springs.at(-1)!.peakDay - springs[0].peakDay + 1 });
        expect(highest).toBe(
            Math.round(Math.max(...days.map((_, later) => level(springs[0].peakDay + later)))),
        );
    });
});

test('the shore word is "biggest" on exactly the underlined days', () => {
    holdsOnAnyCard((day, zone) => {
        const springs = springsByFormula(day - 9, day + 6);
        for (const tide of tideWeekAround(day, zone)) {
            const isOfThree = springs.some(
                ({ firstDay, lastDay }) => tide.day >= firstDay && tide.day <= lastDay,
            );
            expect([tide.isBiggest, shoreTidesOn(tide.day, zone) === 'biggest']).toEqual([
                isOfThree,
                isOfThree,
            ]);
        }
    });
});

test('on other days it follows the band of 36 hours before local noon', () => {
    holdsOnAnyCard((day, zone) => {
        const localNoon = new Date(1970, 0, 1 + day, 12).getTime();
        const { band } = byFormula(localNoon - 1.5 * DAY_MS);
        expect(shoreTidesOn(day, zone)).toBe(
            tideWeekAround(day, zone)[3].isBiggest
                ? 'biggest'
                : { Neap: 'small', Moderate: 'medium', Spring: 'large' }[band],
        );
    });
});

test('a row opens its middle day, or else another of its three, if any has a card', () => {
    holdsOnAnyCard((day, zone) => {
        for (const { firstDay, lastDay } of seasonFrom(day, zone).springs) {
            const withCard = [firstDay + 1, firstDay, lastDay].find(
                (each) => each >= FIRST && each <= LAST,
            );
            const opened = openingDayOf(firstDay, lastDay);
            expect(opened >= FIRST && opened <= LAST ? opened : undefined).toBe(withCard);
        }
    });
});
