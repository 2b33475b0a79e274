// The moon's half of the day card.
import { getMoonIllumination } from 'suncalc';
import { isDayInRange, MS_PER_DAY, noonOf } from '@/calendar/days';
import { localDayOf, nearestMinuteOf, UTC } from '@/calendar/localTime';
import type { EpochDay, Zone } from '@/types/calendar';
import type { ComingPhase, DayMoon } from '@/types/dayCard';
import type { PhaseEvent } from '@/types/moon';
import { moonStateAt } from './moonState';
import { eventOfQuarter, namingQuarterAt, nextPhaseEvents } from './phaseEvents';
import { EVENT_KINDS, nameOfEvent } from './phaseNames';

const NOTICEABLE_POINTS = 5;

/** Percent lit as seen from the centre of the Earth, from the moon's true position. */
export function skyPercentAt(instant: Date): number {
    return 100 * getMoonIllumination(instant).fraction;
}

function namingEventOf(day: EpochDay): PhaseEvent | null {
    const quarter = namingQuarterAt(noonOf(day).getTime());
    return quarter === null ? null : eventOfQuarter(quarter);
}

export function dayMoonOf(day: EpochDay): DayMoon {
    if (!Number.isInteger(day) || !isDayInRange(day)) {
        throw new RangeError(`day must be a whole day from 1900 to 2100, but is ${String(day)}`);
    }
    const moon = moonStateAt(noonOf(day));
    const skyPercent = Math.round(skyPercentAt(noonOf(day)));
    return {
        moon,
        skyPercent,
        isSkyNoticeable: Math.abs(skyPercent - moon.illuminationPct) >= NOTICEABLE_POINTS,
        namingEvent: namingEventOf(day),
    };
}

/**
 * The date on which the night nearest to a full moon begins, if this day's card names it: a Full
 * Moon's card does, and so does that date's own, which in the west can bear another name.
 */
export function fullestNightFor(day: EpochDay, zone: Zone): EpochDay | null {
    // Either way, the full moon is within two days of the day's noon.
    const [{ kind, instantUtc }] = nextPhaseEvents(noonOf(day - 2), 1);
    if (kind !== 'Full') {
        return null;
    }
    const night = localDayOf(new Date(Date.parse(instantUtc) - MS_PER_DAY / 2), zone);
    return night === day || namingEventOf(day)?.kind === 'Full' ? night : null;
}

/** One of each principal phase, after the event that names the day or else after its noon. */
export function phasesAfter(day: EpochDay, zone: Zone): ComingPhase[] {
    const after = new Date(namingEventOf(day)?.instantUtc ?? noonOf(day));
    return nextPhaseEvents(after, EVENT_KINDS.length).map((event) => {
        // Far from Greenwich, the local date's noon UTC can be more than a day from the event.
        const localDay = localDayOf(nearestMinuteOf(event.instantUtc), zone);
        const bearsName = moonStateAt(noonOf(localDay)).phaseName === nameOfEvent(event.kind);
        return {
            ...event,
            day: bearsName ? localDay : localDayOf(new Date(event.instantUtc), UTC),
        };
    });
}
