import { clamp } from '@/maths';
import type { CalendarMonth, CalendarView, EpochDay } from '@/types/calendar';
import { dateOfDay, dayOfDate, FIRST_DAY, isDayInRange, LAST_DAY, weekdayOf } from './days';

/** The month's weeks from Monday, with null where a place belongs to another month. */
export function weeksOf({ year, month }: CalendarMonth): (EpochDay | null)[][] {
    const first = dayOfDate(year, month, 1);
    const last = dayOfDate(year, month + 1, 0);
    const weeks: (EpochDay | null)[][] = [];
    for (let monday = first - weekdayOf(first); monday <= last; monday += 7) {
        const days = Array.from({ length: 7 }, (_, weekday) => monday + weekday);
        weeks.push(days.map((day) => (day >= first && day <= last ? day : null)));
    }
    return weeks;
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
