import { dateOfDay, isoDateOf, MS_PER_MINUTE, weekdayOf } from '@/calendar/days';
import { localDayOf, localFieldsOf, UTC } from '@/calendar/localTime';
import type { CalendarMonth, EpochDay, Zone } from '@/types/calendar';
import { monthName, weekdayName } from './dateNames';

/** "January 2027" */
export function monthText({ year, month }: CalendarMonth): string {
    return `${monthName(month - 1, 'long')} ${year}`;
}

interface DayStyle {
    weekday: 'long' | 'short';
    month: 'long' | 'short';
    /** Leave the year out when it is the same as this day's. */
    relativeTo?: EpochDay;
}

/** From "Friday 22 January 2027" down to "Fri 22 Jan". */
export function dayText(epochDay: EpochDay, style: DayStyle): string {
    const { year, month, day } = dateOfDay(epochDay);
    const weekday = weekdayName(weekdayOf(epochDay), style.weekday);
    const name = monthName(month - 1, style.month);
    // Japanese, Lithuanian and others number their months, and write the year first.
    if (/\d/.test(name)) {
        return `${weekday} ${isoDateOf(epochDay)}`;
    }
    const text = `${weekday} ${day} ${name}`;
    const isYearKnown = style.relativeTo !== undefined && dateOfDay(style.relativeTo).year === year;
    return isYearKnown ? text : `${text} ${year}`;
}

export function spokenDayText(day: EpochDay): string {
    return dayText(day, { weekday: 'long', month: 'long' });
}

export function nearbyDayText(day: EpochDay, relativeTo: EpochDay): string {
    return dayText(day, { weekday: 'short', month: 'short', relativeTo });
}

/** Dropping the seconds of the result rounds to the nearest minute, in any zone. */
function halfMinuteAfter(instantUtc: string): Date {
    return new Date(Date.parse(instantUtc) + MS_PER_MINUTE / 2);
}

/** "2027-01-22 12:18 UTC" */
export function utcText(instantUtc: string): string {
    const { date, time } = localFieldsOf(halfMinuteAfter(instantUtc), UTC);
    return `${date} ${time} UTC`;
}

/** "13:18 your time, Fri 22 Jan". The date comes last so that right-to-left names keep order. */
export function localTimeText(instantUtc: string, zone: Zone, relativeTo: EpochDay): string {
    const instant = halfMinuteAfter(instantUtc);
    const date = nearbyDayText(localDayOf(instant, zone), relativeTo);
    return `${localFieldsOf(instant, zone).time} your time, ${date}`;
}
