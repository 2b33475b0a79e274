// Only names come from Intl. Left to itself it would also bring the locale's calendar and digits.
import { dayOfDate, noonOf } from '@/almanac/days';

type Width = 'long' | 'short' | 'narrow';

/** Looks names up by index. Formatters are slow to make, so each is made once, when first used. */
function nameLookup(
    field: 'month' | 'weekday',
    sampleDays: number[],
): (index: number, width: Width) => string {
    const names: Partial<Record<Width, string[]>> = {};
    return (index, width) => {
        if (!names[width]) {
            const options = { [field]: width, calendar: 'gregory', timeZone: 'UTC' };
            const formatter = new Intl.DateTimeFormat(undefined, options);
            names[width] = sampleDays.map((day) => formatter.format(noonOf(day)));
        }
        return names[width][index];
    };
}

/** 0 is January. */
export const monthName = nameLookup(
    'month',
    Array.from({ length: 12 }, (_, index) => dayOfDate(2024, index + 1, 15)),
);

export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** 0 is Monday, as 2024-01-01 was. */
export const weekdayName = nameLookup(
    'weekday',
    WEEKDAYS.map((weekday) => dayOfDate(2024, 1, weekday + 1)),
);

/** The most letters that fit a seventh of a phone's width. */
const COLUMN_LETTERS = 4;

/** The short name, or the initial in languages whose short names are whole words. */
export function columnWeekdayName(weekday: number): string {
    const fits = WEEKDAYS.every((each) => weekdayName(each, 'short').length <= COLUMN_LETTERS);
    return weekdayName(weekday, fits ? 'short' : 'narrow');
}
