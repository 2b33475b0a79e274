import { dateOfDay, dayOfDate } from '@/calendar/days';
import { localDayOf, localFieldsOf, nearestMinuteOf, UTC } from '@/calendar/localTime';
import type { CalendarMonth, EpochDay, LocalClock } from '@/types/calendar';
import { dateFormat } from './dateFormats';

const MONTH_AND_YEAR = dateFormat({ month: 'long', year: 'numeric' });
const DAY = { day: 'numeric', month: 'short' } as const;
const NEAR_DAY = dateFormat({ ...DAY, weekday: 'short' });
const FAR_DAY = dateFormat({ ...DAY, weekday: 'short', year: 'numeric' });

/** "Friday 22 January 2027" */
export const spokenDayText = dateFormat({
    ...DAY,
    weekday: 'long',
    month: 'long',
    year: 'numeric',
});

/** From "Fri 22 January 2027" down to "22 Jan". */
export const DAY_TITLES = [
    dateFormat({ ...DAY, weekday: 'short', month: 'long', year: 'numeric' }),
    FAR_DAY,
    dateFormat({ ...DAY, year: 'numeric' }),
    dateFormat(DAY),
];

/** "January 2027" */
export function monthText({ year, month }: CalendarMonth): string {
    return MONTH_AND_YEAR(dayOfDate(year, month, 1));
}

/**
 * Days such as "Fri 22 Jan", joined by a dash and ready to stand in an English sentence. Each has
 * its year unless that is `knownYear`.
 */
export function nearbyDaysText(days: EpochDay[], knownYear: number): string {
    const text = days
        .map((day) => (dateOfDay(day).year === knownYear ? NEAR_DAY : FAR_DAY)(day))
        .join(' – ');
    // Unless it is set apart, a right-to-left date draws the words around it out of order.
    return /[\u0590-\u08FF]/.test(text) ? `\u200E\u2067${text}\u2069` : text;
}

/** HH:mm as "19:17" or "7:17 PM". */
export function timeText(time: string, uses24Hours: boolean): string {
    const hour = Number(time.slice(0, 2));
    return uses24Hours ? time : `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "2027-01-22 12:18 UTC" */
export function utcText(instantUtc: string): string {
    const { date, time } = localFieldsOf(nearestMinuteOf(instantUtc), UTC);
    return `${date} ${time} UTC`;
}

/** "Fri 22 Jan" and "13:18", as the device's clock has them. */
export function localMomentText(
    instantUtc: string,
    { zone, uses24Hours }: LocalClock,
    knownYear: number,
): { date: string; time: string } {
    const instant = nearestMinuteOf(instantUtc);
    return {
        date: nearbyDaysText([localDayOf(instant, zone)], knownYear),
        time: timeText(localFieldsOf(instant, zone).time, uses24Hours),
    };
}
