import { dayOfDate, MS_PER_DAY } from '@/calendar/days';
import type { Zone } from '@/types/calendar';

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
};

/**
 * On Hermes, Date's local getters keep the zone that the app started in. A new Intl formatter
 * takes the present one, so all local time comes from here.
 */
export function deviceZone(): Zone {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instantMs) => {
        formatter ??= new Intl.DateTimeFormat('en-US', WALL_CLOCK);
        // "1/22/2027, 1:17:09 PM", or by the 24-hour clock where iOS insists on it.
        const text = formatter.format(instantMs);
        const [month, day, year, hour, minute, second] = (text.match(/\d+/g) ?? []).map(Number);
        const hour24 = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
        const wallSeconds =
            (dayOfDate(year, month, day) * MS_PER_DAY) / 1000 +
            3600 * hour24 +
            60 * minute +
            second;
        return 1000 * (wallSeconds - Math.floor(instantMs / 1000));
    };
}
