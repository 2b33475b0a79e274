// Intl writes each date whole, so that it has the locale's own order and grammar.
import { dayOfDate, noonOf } from '@/calendar/days';
import type { EpochDay } from '@/types/calendar';

export type DateFormat = (day: EpochDay) => string;

// A day is given as its noon UTC, so the device's zone plays no part.
const GREGORIAN = { calendar: 'gregory', numberingSystem: 'latn', timeZone: 'UTC' };

const forms: Intl.DateTimeFormatOptions[] = [];
let formatters: Intl.DateTimeFormat[] | null = null;

/** Hermes ignores the calendar and digits asked for. Better English than a Persian or Thai year. */
function makeFormatters(): Intl.DateTimeFormat[] {
    const numeric = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
    const known = new Intl.DateTimeFormat(undefined, { ...GREGORIAN, ...numeric });
    const numbers = known.format(noonOf(dayOfDate(2027, 11, 22))).split(/\D+/);
    const isGregorian = ['2027', '11', '22'].every((part) => numbers.includes(part));
    // The device's locale goes unnamed, since Hermes can resolve its name to another calendar or script.
    const locale = isGregorian ? undefined : 'en-GB';
    return forms.map((fields) => new Intl.DateTimeFormat(locale, { ...GREGORIAN, ...fields }));
}

/** Call it as a module loads. All are made at the first use of one, so that they share one language. */
export function dateFormat(fields: Intl.DateTimeFormatOptions): DateFormat {
    const place = forms.push(fields) - 1;
    formatters = null;
    return (day) => (formatters ??= makeFormatters())[place].format(noonOf(day));
}
