import type { CalendarDate, EpochDay } from '@/types/calendar';
import { mod } from '@/maths';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export const FIRST_DAY: EpochDay = dayOfDate(1900, 1, 1);
export const LAST_DAY: EpochDay = dayOfDate(2100, 12, 31);

/** A month or day past its end carries into the next. */
export function dayOfDate(year: number, month: number, day: number): EpochDay {
    // Date.UTC would read the years 0 to 99 as 1900 to 1999.
    return new Date(0).setUTCFullYear(year, month - 1, day) / MS_PER_DAY;
}

const DAYS_PER_400_YEARS = 146_097;
const DAYS_PER_4_YEARS = 1461;
const DAYS_PER_5_MONTHS = 153;
// From 1 March of the year −400, which keeps every count below positive.
const DAYS_BEFORE_1970 = 719_468 + DAYS_PER_400_YEARS;

/**
 * Arithmetic rather than Date's getters, as every MoonState needs it. Years are counted from
 * March: the leap day then comes last, and month lengths repeat every five months.
 */
export function dateOfDay(epochDay: EpochDay): CalendarDate {
    const quarterDays = 4 * (epochDay + DAYS_BEFORE_1970) + 3;
    const century = (quarterDays / DAYS_PER_400_YEARS) | 0;
    const quarterDaysInCentury = (quarterDays % DAYS_PER_400_YEARS) | 3;
    const year = 100 * century + ((quarterDaysInCentury / DAYS_PER_4_YEARS) | 0) - 400;
    const fifthDaysInYear = 5 * ((quarterDaysInCentury % DAYS_PER_4_YEARS) >> 2) + 2;
    const month = ((fifthDaysInYear / DAYS_PER_5_MONTHS) | 0) + 3;
    const day = (((fifthDaysInYear % DAYS_PER_5_MONTHS) / 5) | 0) + 1;
    return month > 12 ? { year: year + 1, month: month - 12, day } : { year, month, day };
}

export function isDayInRange(day: EpochDay): boolean {
    return day >= FIRST_DAY && day <= LAST_DAY;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: EpochDay): number {
    // 1970-01-01 was a Thursday.
    return mod(day + 3, 7);
}

/** 12:00 UTC, the moment that a calendar day's figures are for. */
export function noonOf(day: EpochDay): Date {
    return new Date((day + 0.5) * MS_PER_DAY);
}

/** As YYYY-MM-DD. */
export function isoDateOf(day: EpochDay): string {
    return noonOf(day).toISOString().slice(0, 10);
}
