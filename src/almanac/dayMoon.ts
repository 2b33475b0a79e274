import { getMoonIllumination } from 'suncalc';
import { isDayInRange, noonOf } from '@/calendar/days';
import type { DayFigures, EpochDay, TideDay } from '@/types/calendar';
import type { TideTrend } from '@/types/moon';
import { julianDayAt } from './instants';
import { moonStateAt } from './moonState';
import { eventOfQuarter, namingQuarterAt, nextPhaseEvents } from './phaseEvents';
import { trendOf, unroundedCoefficient } from './tide';

const WEEK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** Gathers everything that the day card shows. */
export function dayFiguresFor(day: EpochDay): DayFigures {
    if (!Number.isInteger(day) || !isDayInRange(day)) {
        throw new RangeError(`day must be a whole day from 1900 to 2100, but is ${String(day)}`);
    }
    const noon = noonOf(day);
    const namingQuarter = namingQuarterAt(noon.getTime());
    return {
        day,
        moon: moonStateAt(noon),
        truePercent: truePercentAt(noon),
        event: namingQuarter === null ? nextPhaseEvents(noon, 1)[0] : eventOfQuarter(namingQuarter),
        eventNamesDay: namingQuarter !== null,
        trend: trendOn(day),
        week: WEEK_OFFSETS.map((offset) => tideOn(day + offset)),
        nextPeak: tideOn(firstPeakAfter(day)),
    };
}

/** Percent lit as seen from the centre of the Earth, from the moon's true position. */
export function truePercentAt(instant: Date): number {
    return 100 * getMoonIllumination(instant).fraction;
}

function tideOn(day: EpochDay): TideDay {
    const { coefficient, band } = moonStateAt(noonOf(day));
    return { day, coefficient, band, inRange: isDayInRange(day) };
}

function unroundedCoefficientOn(day: EpochDay): number {
    return unroundedCoefficient(julianDayAt(noonOf(day).getTime()));
}

function trendOn(day: EpochDay): TideTrend {
    return trendOf(
        unroundedCoefficientOn(day - 1),
        unroundedCoefficientOn(day),
        unroundedCoefficientOn(day + 1),
    );
}

function firstPeakAfter(day: EpochDay): EpochDay {
    let peak = day + 1;
    while (trendOn(peak) !== 'Peak') {
        peak++;
    }
    return peak;
}
