import { dateOfDay, dayOfDate, MS_PER_DAY } from './days';

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

// Far wider than the almanac's range, so that a wrong device clock still gets an answer.
const FIRST_INSTANT_MS = dayOfDate(0, 1, 1) * MS_PER_DAY;
export const END_INSTANT_MS = dayOfDate(10000, 1, 1) * MS_PER_DAY;

export function julianDayAt(ms: number): number {
    return ms / MS_PER_DAY + UNIX_EPOCH_JULIAN_DAY;
}

export function msAtJulianDay(julianDay: number): number {
    return Math.round((julianDay - UNIX_EPOCH_JULIAN_DAY) * MS_PER_DAY);
}

/** The time of `date` in ms, or a RangeError that names the argument. */
export function checkedMs(date: Date, argumentName: string): number {
    const ms = typeof date?.getTime === 'function' ? date.getTime() : NaN;
    if (ms >= FIRST_INSTANT_MS && ms < END_INSTANT_MS) {
        return ms;
    }
    throw new RangeError(
        `${argumentName} must be a valid Date in the years 0 to 9999, but is ${String(date)}`,
    );
}

const ZERO = '0'.charCodeAt(0);
const [DASH, TEE, COLON, DOT, ZED] = Array.from('-T:.Z', (mark) => mark.charCodeAt(0));

/** What `Date#toISOString` gives. That call alone costs more than the rest of a MoonState. */
export function isoStringAt(ms: number): string {
    const epochDay = Math.floor(ms / MS_PER_DAY);
    const { year, month, day } = dateOfDay(epochDay);
    const msOfDay = (ms - epochDay * MS_PER_DAY) | 0;
    const hour = (msOfDay / 3_600_000) | 0;
    const minute = ((msOfDay / 60_000) | 0) % 60;
    const second = ((msOfDay / 1000) | 0) % 60;
    const milli = msOfDay % 1000;
    // fromCharCode drops fractions, so each quotient gives its whole digit.
    // prettier-ignore
    return String.fromCharCode(
        ZERO + year / 1000, ZERO + (year % 1000) / 100, ZERO + (year % 100) / 10, ZERO + (year % 10),
        DASH, ZERO + month / 10, ZERO + (month % 10),
        DASH, ZERO + day / 10, ZERO + (day % 10),
        TEE, ZERO + hour / 10, ZERO + (hour % 10),
        COLON, ZERO + minute / 10, ZERO + (minute % 10),
        COLON, ZERO + second / 10, ZERO + (second % 10),
        DOT, ZERO + milli / 100, ZERO + (milli % 100) / 10, ZERO + (milli % 10),
        ZED,
    );
}
