import { clamp } from '@/maths';
import type { CalendarMonth, CalendarView, EpochDay } from '@/types/calendar';
import { dateOfDay, dayOfDate, FIRST_DAY, isDayInRange, LAST_DAY } from './days';

export const MONTHS: readonly number[] = Array.from({ length: 12 }, (_, index) => index + 1);

/** A month that starts late in a week reaches into a sixth. */
export const MOST_WEEKS = 6;

export function daysOf({ year, month }: CalendarMonth): EpochDay[] {
    const first = dayOfDate(year, month, 1);
    return Array.from(
        { length: dayOfDate(year, month + 1, 1) - first },
        (_, later) => first + later,
    );
}

/** The view with `day` chosen, or the nearest day in range. */
export function viewOfDay(day: EpochDay): CalendarView {
    const date = dateOfDay(clamp(day, FIRST_DAY, LAST_DAY));
    return { year: date.year, month: date.month, selectedDay: date.day };
}

/** The month around `day`, or the nearest month in range, with no day chosen. */
export function viewOfMonth(day: EpochDay): CalendarView {
    return { ...viewOfDay(day), selectedDay: null };
}

export function selectedDayOf({ year, month, selectedDay }: CalendarView): EpochDay | null {
    return selectedDay === null ? null : dayOfDate(year, month, selectedDay);
}

export function canStepMonth({ year, month }: CalendarMonth, step: number): boolean {
    return isDayInRange(dayOfDate(year, month + step, 1));
}

export function stepMonth({ year, month }: CalendarMonth, step: number): CalendarView {
    return viewOfMonth(dayOfDate(year, month + step, 1));
}

export function stepDay({ year, month, selectedDay }: CalendarView, step: number): CalendarView {
    return viewOfDay(dayOfDate(year, month, (selectedDay ?? 1) + step));
}

export function isSameMonth(one: CalendarMonth, other: CalendarMonth): boolean {
    return one.year === other.year && one.month === other.month;
}
