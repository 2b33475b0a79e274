import { dayOfDate, MS_PER_DAY } from '@/calendar/days';

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

// Far wider than the almanac's range, so that a wrong device clock still gets an answer.
const FIRST_INSTANT_MS = dayOfDate(0, 1, 1) * MS_PER_DAY;
const END_INSTANT_MS = dayOfDate(10000, 1, 1) * MS_PER_DAY;

// A list that starts on the last day needs room to run on.
const END_OF_LISTS_MS = dayOfDate(10001, 1, 1) * MS_PER_DAY;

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

/** Throws a RangeError unless `count` things, `daysApart` on average, can follow `afterMs`. */
export function checkCount(count: number, afterMs: number, daysApart: number): void {
    if (!Number.isInteger(count) || count < 0) {
        throw new RangeError(`count must be a whole number, 0 or more, but is ${String(count)}`);
    }
    if (afterMs + count * daysApart * MS_PER_DAY > END_OF_LISTS_MS) {
        throw new RangeError(`count of ${count} runs past the year 10000`);
    }
}
