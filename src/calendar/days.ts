import { mod } from '@/maths';
import type { CalendarDate, EpochDay } from '@/types/calendar';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export const FIRST_DAY: EpochDay = dayOfDate(1900, 1, 1);
export const LAST_DAY: EpochDay = dayOfDate(2100, 12, 31);

/** A month or day past its end carries into the next. */
export function dayOfDate(year: number, month: number, day: number): EpochDay {
    // Date.UTC would read the years 0 to 99 as 1900 to 1999.
    return new Date(0).setUTCFullYear(year, month - 1, day) / MS_PER_DAY;
}

export function dateOfDay(day: EpochDay): CalendarDate {
    const noon = noonOf(day);
    return { year: noon.getUTCFullYear(), month: noon.getUTCMonth() + 1, day: noon.getUTCDate() };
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
    return noonOf(day).toISOString().split('T')[0];
}

export function dayOfIsoDate(isoDate: string): EpochDay {
    return Date.parse(isoDate) / MS_PER_DAY;
}
