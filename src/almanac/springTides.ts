import { isoDateOf, MS_PER_DAY, noonOf } from '@/calendar/days';
import type { EpochDay } from '@/types/calendar';
import type { SpringTide } from '@/types/moon';
import { checkCount, checkedMs, julianDayAt, msAtJulianDay } from './instants';
import { halfMonthAt, julianDayOfHalfMonth, SYNODIC_MONTH_DAYS } from './meanMonth';
import { SEA_LAG_DAYS, unroundedCoefficient } from './tide';

const SLOPE_STEP_DAYS = 0.01;
const CREST_PASSES = 4;

/** The coefficient is one smooth hump around a new or full moon, so Newton's method finds its top. */
function crestJulianDay(halfMonth: number): number {
    let crest = julianDayOfHalfMonth(halfMonth);
    for (let pass = 0; pass < CREST_PASSES; pass++) {
        const before = unroundedCoefficient(crest - SLOPE_STEP_DAYS);
        const after = unroundedCoefficient(crest + SLOPE_STEP_DAYS);
        const bend = before + after - 2 * unroundedCoefficient(crest);
        crest -= (SLOPE_STEP_DAYS * (after - before)) / (2 * bend);
    }
    return crest;
}

function levelOn(day: EpochDay): number {
    return unroundedCoefficient(julianDayAt(noonOf(day).getTime()));
}

function springTideOf(halfMonth: number): SpringTide {
    const crest = crestJulianDay(halfMonth);
    const noonBefore = Math.floor(msAtJulianDay(crest) / MS_PER_DAY - 0.5);
    const peakDay = levelOn(noonBefore + 1) > levelOn(noonBefore) ? noonBefore + 1 : noonBefore;
    return {
        peakDate: isoDateOf(peakDay),
        coefficient: Math.round(levelOn(peakDay)),
        biggestUtc: new Date(msAtJulianDay(crest + SEA_LAG_DAYS)).toISOString(),
    };
}

/** The first `count` spring tides whose biggest tide is strictly after an instant, in time order. */
export function nextSpringTides(after: Date, count: number): SpringTide[] {
    const afterMs = checkedMs(after, 'after');
    checkCount(count, afterMs, SYNODIC_MONTH_DAYS / 2);
    // The biggest tide always follows its new or full moon, by under three days.
    const latest = halfMonthAt(julianDayAt(afterMs));
    const first = Date.parse(springTideOf(latest).biggestUtc) > afterMs ? latest : latest + 1;
    return Array.from({ length: count }, (_, index) => springTideOf(first + index));
}
