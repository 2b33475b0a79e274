import { dateOfDay } from '@/calendar/days';
import { localDayOf, localFieldsOf, nearestMinuteOf, UTC } from '@/calendar/localTime';
import type { EpochDay, LocalClock } from '@/types/calendar';
import { type DateFormat, dateFormat } from './dateFormats';
import { firstFormThatFits } from './fitting';
import { shortWeekday } from './weekdays';

const DAY = { day: 'numeric', month: 'short' } as const;
const BARE_DAY = dateFormat(DAY);
const NEAR_DAY = dateFormat({ ...DAY, weekday: 'short' });
const FAR_DAY = dateFormat({ ...DAY, weekday: 'short', year: 'numeric' });

/** "Friday 22 January 2027" */
export const spokenDayText = dateFormat({
    ...DAY,
    weekday: 'long',
    month: 'long',
    year: 'numeric',
});

/** From "Fri 22 January 2027" down to "22/01". */
const DAY_TITLES = [
    dateFormat({ ...DAY, weekday: 'short', month: 'long', year: 'numeric' }),
    FAR_DAY,
    dateFormat({ ...DAY, year: 'numeric' }),
    BARE_DAY,
    dateFormat({ ...DAY, month: 'numeric' }),
];

/** The fullest form that fits each weekday of a month, so that a title keeps its form from day to day. */
export function dayTitleFormFor(
    firstOfMonth: EpochDay,
    room: number,
    fontSize: number,
): DateFormat {
    const fourthWeek = Array.from({ length: 7 }, (_, later) => firstOfMonth + 21 + later);
    return firstFormThatFits(DAY_TITLES, fourthWeek, room, fontSize);
}

/**
 * Right-to-left text is drawn out of order in English unless it is set apart. It is hard to follow
 * across lines, so it wraps only at a comma, a dash or the year.
 */
function amidEnglish(text: string): string {
    return /[\u0590-\u08FF]/.test(text)
        ? `\u200E\u2067${text.replace(/([^,\u060C–]) (?!\d{4})/g, '$1\u00A0')}\u2069`
        : text;
}

/** "Fri", ready to stand in an English sentence. */
export function weekdayText(day: EpochDay): string {
    return amidEnglish(shortWeekday(day));
}

/** "Fri 22 Jan" and "22 Jan", ready to stand in an English sentence. */
export function yearlessDayTexts(day: EpochDay): string[] {
    return [NEAR_DAY, BARE_DAY].map((format) => amidEnglish(format(day)));
}

/**
 * Days such as "Fri 22 Jan", joined by a dash and ready to stand in an English sentence. A year
 * other than `knownYear` is given once, with its last day.
 */
export function nearbyDaysText(days: EpochDay[], knownYear: number): string {
    const years = days.map((day) => dateOfDay(day).year);
    const texts = days.map((day, place) =>
        [knownYear, years[place + 1]].includes(years[place]) ? NEAR_DAY(day) : FAR_DAY(day),
    );
    return amidEnglish(texts.join(' – '));
}

/** HH:mm as "19:17" or "7:17 PM", which never breaks across lines. */
export function timeText(time: string, uses24Hours: boolean): string {
    const hour = Number(time.slice(0, 2));
    return uses24Hours
        ? time
        : `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

/** "2027-01-22 12:18 UTC" */
export function utcText(instantUtc: string): string {
    const { date, time } = localFieldsOf(nearestMinuteOf(instantUtc), UTC);
    return `${date} ${time} UTC`;
}

/** The day, and a time such as "13:18", that the device's clock has for an instant. */
export function localMomentOf(
    instantUtc: string,
    { zone, uses24Hours }: LocalClock,
): { day: EpochDay; time: string } {
    const instant = nearestMinuteOf(instantUtc);
    return {
        day: localDayOf(instant, zone),
        time: timeText(localFieldsOf(instant, zone).time, uses24Hours),
    };
}
