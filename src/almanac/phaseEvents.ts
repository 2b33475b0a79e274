import { MS_PER_DAY } from '@/calendar/days';
import type { PhaseEvent } from '@/types/moon';
import { checkCount, checkedMs, julianDayAt, msAtJulianDay } from './instants';
import { SYNODIC_MONTH_DAYS } from './meanMonth';
import { EVENT_KINDS } from './phaseNames';
import { eventJulianDay, nearestQuarter, placeInLunation, ROUGH_ERROR_DAYS } from './phaseSeries';

const NAMING_WINDOW_DAYS = 1;

function eventMs(quarter: number): number {
    return msAtJulianDay(eventJulianDay(quarter, 'exact'));
}

export function eventOfQuarter(quarter: number): PhaseEvent {
    return {
        kind: EVENT_KINDS[placeInLunation(quarter)],
        instantUtc: new Date(eventMs(quarter)).toISOString(),
    };
}

/** The quarter whose event lies within a day of `ms` and so names the phase, if there is one. */
export function namingQuarterAt(ms: number): number | null {
    const julianDay = julianDayAt(ms);
    const quarter = nearestQuarter(julianDay);
    const pastWindow = Math.abs(julianDay - eventJulianDay(quarter, 'rough')) - NAMING_WINDOW_DAYS;
    // Only near the window's edge can the small terms change the answer.
    const isInWindow =
        Math.abs(pastWindow) > ROUGH_ERROR_DAYS
            ? pastWindow < 0
            : Math.abs(ms - eventMs(quarter)) <= NAMING_WINDOW_DAYS * MS_PER_DAY;
    return isInWindow ? quarter : null;
}

/** The first `count` principal phases strictly after an instant, in time order. */
export function nextPhaseEvents(after: Date, count: number): PhaseEvent[] {
    const afterMs = checkedMs(after, 'after');
    checkCount(count, afterMs, SYNODIC_MONTH_DAYS / 4);
    // No event strays half a quarter from its average time, so the next is this one or the one after.
    const nearest = nearestQuarter(julianDayAt(afterMs));
    const first = eventMs(nearest) > afterMs ? nearest : nearest + 1;
    return Array.from({ length: count }, (_, index) => eventOfQuarter(first + index));
}
