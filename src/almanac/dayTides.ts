// The tide's half of the day card.
import { dateOfDay, dayOfDate, dayOfIsoDate, FIRST_DAY, LAST_DAY, noonOf } from '@/calendar/days';
import { instantsAtWall, localDayOf } from '@/calendar/localTime';
import { clamp } from '@/maths';
import type { EpochDay, Zone } from '@/types/calendar';
import type { ShoreTides, SpringDays, TideDay } from '@/types/dayCard';
import type { TideBand } from '@/types/moon';
import { julianDayAt } from './instants';
import { moonStateAt } from './moonState';
import { nextSpringTides } from './springTides';
import { bandOf, SEA_LAG_DAYS, unroundedCoefficient } from './tide';

const WEEK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** More than six months can hold. */
const SEASON_COUNT = 14;

const SHORE_TIDES: Record<TideBand, ShoreTides> = {
    Neap: 'small',
    Moderate: 'medium',
    Spring: 'large',
};

/** The first `count` spring tides whose three days have not ended before `day`. */
export function springDaysFrom(day: EpochDay, zone: Zone, count: number): SpringDays[] {
    // Three days back covers any zone, and can bring in one that has ended.
    return nextSpringTides(noonOf(day - 3), count + 1)
        .map(({ peakDate, coefficient, biggestUtc }) => {
            const middle = localDayOf(new Date(biggestUtc), zone);
            const peakDay = dayOfIsoDate(peakDate);
            return { firstDay: middle - 1, lastDay: middle + 1, peakDay, coefficient };
        })
        .filter(({ lastDay }) => lastDay >= day)
        .slice(0, count);
}

/** The middle one of a spring tide's three days, or else the nearest of them to the almanac's range. */
export function openingDayOf(firstDay: EpochDay, lastDay: EpochDay): EpochDay {
    return clamp(clamp(firstDay + 1, FIRST_DAY, LAST_DAY), firstDay, lastDay);
}

/** How big a day's tides are likely to be, once the sea's delay is allowed for. */
export function shoreTidesOn(day: EpochDay, zone: Zone): ShoreTides {
    const [{ firstDay }] = springDaysFrom(day, zone, 1);
    if (day >= firstDay) {
        return 'biggest';
    }
    const [localNoon] = instantsAtWall(noonOf(day).getTime(), zone);
    const earlier = unroundedCoefficient(julianDayAt(localNoon.getTime()) - SEA_LAG_DAYS);
    return SHORE_TIDES[bandOf(Math.round(earlier))];
}

/** Those that peak within six months of `day`, and the highest of their coefficients. */
export function seasonFrom(day: EpochDay, zone: Zone): { springs: SpringDays[]; highest: number } {
    const date = dateOfDay(day);
    const end = dayOfDate(date.year, date.month + 6, date.day);
    const springs = springDaysFrom(day, zone, SEASON_COUNT).filter(({ peakDay }) => peakDay <= end);
    return { springs, highest: Math.max(...springs.map(({ coefficient }) => coefficient)) };
}

/** Seven days, with `day` in the middle. */
export function tideWeekAround(day: EpochDay, zone: Zone): TideDay[] {
    // Spring tides are a fortnight apart, so a week meets one at most.
    const [{ firstDay, lastDay }] = springDaysFrom(day + WEEK_OFFSETS[0], zone, 1);
    return WEEK_OFFSETS.map((offset) => {
        const each = day + offset;
        const { coefficient, band } = moonStateAt(noonOf(each));
        return { day: each, coefficient, band, isBiggest: each >= firstDay && each <= lastDay };
    });
}
