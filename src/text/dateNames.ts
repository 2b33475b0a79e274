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

/** 0 is Monday, as 2024-01-01 was. */
export const weekdayName = nameLookup(
    'weekday',
    Array.from({ length: 7 }, (_, index) => dayOfDate(2024, 1, index + 1)),
);
