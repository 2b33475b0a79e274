// Intl writes each date whole, so that it has the locale's own order and grammar.
import { dayOfDate, noonOf } from '@/calendar/days';
import type { EpochDay } from '@/types/calendar';

export type DateFormat = (day: EpochDay) => string;

// A day is given as its noon UTC, so the device's zone plays no part.
const GREGORIAN = { calendar: 'gregory', numberingSystem: 'latn', timeZone: 'UTC' };

/** Hermes ignores the calendar and digits asked for. Better English than a Persian or Thai year. */
function chooseLocale(): string {
    const numeric = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
    const known = new Intl.DateTimeFormat(undefined, { ...GREGORIAN, ...numeric });
    const numbers = known.format(noonOf(dayOfDate(2027, 11, 22))).match(/\d+/g) ?? [];
    return ['2027', '11', '22'].every((part) => numbers.some((each) => each === part))
        ? known.resolvedOptions().locale
        : 'en-GB';
}

// Chosen on first use, since the first screen shows no date in words. It then holds until the next
// launch, or a change of the device's language would reach only the formatters not yet made.
let locale: string | undefined;

/** Formatters are slow to make, so each is made once, when first used. */
export function dateFormat(fields: Intl.DateTimeFormatOptions): DateFormat {
    let formatter: Intl.DateTimeFormat | undefined;
    return (day) => {
        locale ??= chooseLocale();
        formatter ??= new Intl.DateTimeFormat(locale, { ...GREGORIAN, ...fields });
        return formatter.format(noonOf(day));
    };
}
