// Only names come from Intl. Left to itself it would also bring the locale's calendar and digits.
import { dayOfDate, noonOf } from '@/calendar/days';

type Width = 'long' | 'short' | 'narrow';
type Namer = (month: number, day: number) => string;

/** Names a date in 2024, a year that began on a Monday. */
function namer(field: 'month' | 'weekday', width: Width, locale?: string): Namer {
    const formatter = new Intl.DateTimeFormat(locale, {
        [field]: width,
        calendar: 'gregory',
        timeZone: 'UTC',
    });
    return (month, day) => formatter.format(noonOf(dayOfDate(2024, month, day)));
}

/** Looks names up by index. Formatters are slow to make, so each list is made once, when first used. */
function nameLookup(
    listNames: (width: Width) => string[],
): (index: number, width: Width) => string {
    const names: Partial<Record<Width, string[]>> = {};
    return (index, width) => (names[width] ??= listNames(width))[index];
}

/** 0 is January. */
export const monthName = nameLookup((width) => {
    // Hermes on iOS does not honour `calendar`. Better English than a Persian or Hijri month.
    const local = namer('month', width);
    const name = local(1, 1) === local(1, 31) ? local : namer('month', width, 'en');
    return Array.from({ length: 12 }, (_, index) => name(index + 1, 15));
});

export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** 0 is Monday. */
export const weekdayName = nameLookup((width) => {
    const name = namer('weekday', width);
    return WEEKDAYS.map((weekday) => name(1, weekday + 1));
});

/** The most letters that fit a seventh of a phone's width. */
const COLUMN_LETTERS = 4;

/** The short name, or the initial in languages whose short names are whole words. */
export function columnWeekdayName(weekday: number): string {
    const fits = WEEKDAYS.every((each) => weekdayName(each, 'short').length <= COLUMN_LETTERS);
    return weekdayName(weekday, fits ? 'short' : 'narrow');
}
