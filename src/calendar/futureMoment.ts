import { clamp, mod } from '@/maths';
import type { ClockReading, Zone } from '@/types/calendar';
import { FIRST_DAY, LAST_DAY, MS_PER_DAY, MS_PER_MINUTE } from './days';
import {
    instantsAtWall,
    type LocalFields,
    localDayOf,
    localFieldsOf,
    wallMsAt,
    wallMsOfFields,
} from './localTime';

export type MomentProblem =
    'incompleteDate' | 'incompleteTime' | 'past' | 'tooEarly' | 'tooLate' | 'clockTooLate';

type MomentCheck = { instant: Date; problem: null } | { instant: null; problem: MomentProblem };

const MS_PER_HOUR = 60 * MS_PER_MINUTE;

// The range is by the local calendar.
const FIRST_WALL_MS = FIRST_DAY * MS_PER_DAY;
const LAST_WALL_MS = (LAST_DAY + 1) * MS_PER_DAY - MS_PER_MINUTE;

export function lastMoment(zone: Zone): Date {
    return instantsAtWall(LAST_WALL_MS, zone)[0];
}

/** When the local date began, or the nearest date in range. Unlike now, it holds all day. */
export function firstMomentOfToday({ now, zone }: ClockReading): Date {
    return instantsAtWall(clamp(localDayOf(now, zone), FIRST_DAY, LAST_DAY) * MS_PER_DAY, zone)[0];
}

function nearestMomentInRange(instant: Date, zone: Zone): Date {
    const wallMs = wallMsAt(instant, zone);
    const nearest = clamp(wallMs, FIRST_WALL_MS, LAST_WALL_MS);
    return nearest === wallMs ? instant : instantsAtWall(nearest, zone)[0];
}

/** The next whole hour of local time strictly after now, or the nearest minute in range. */
export function defaultMoment({ now, zone }: ClockReading): Date {
    const nowMs = now.getTime();
    const nextWholeHourAt = (offset: number): number =>
        nowMs + MS_PER_HOUR - mod(nowMs + offset, MS_PER_HOUR);
    // The clocks may change before the hour is up, and by any amount. The new offset's first whole
    // hour counts only if it comes after the change.
    const offset = zone(nextWholeHourAt(zone(nowMs)));
    const first = nextWholeHourAt(offset);
    return nearestMomentInRange(
        new Date(zone(first) === offset ? first : first + MS_PER_HOUR),
        zone,
    );
}

/** The one place that decides whether a date and time can be predicted. */
export function checkMoment(fields: LocalFields, { now, zone }: ClockReading): MomentCheck {
    const refuse = (problem: MomentProblem): MomentCheck => ({ instant: null, problem });
    if (wallMsAt(now, zone) >= LAST_WALL_MS) {
        return refuse('clockTooLate');
    }
    // A browser pads a half-typed year with zeros.
    if (!/^[1-9]\d{3,}-\d\d-\d\d$/.test(fields.date)) {
        return refuse('incompleteDate');
    }
    if (!/^\d\d:\d\d$/.test(fields.time)) {
        return refuse('incompleteTime');
    }
    const wallMs = wallMsOfFields(fields);
    // Written so that a year too large for a Date is refused as well.
    if (!(wallMs <= LAST_WALL_MS)) {
        return refuse('tooLate');
    }
    const instant = instantsAtWall(wallMs, zone).find((each) => each > now);
    if (!instant) {
        return refuse('past');
    }
    return wallMs < FIRST_WALL_MS ? refuse('tooEarly') : { instant, problem: null };
}

/**
 * Where a step down in one field lands if the clocks skip its new value, or else null. Resolving
 * forward would undo the step, so it goes back by the length of the skip.
 */
export function fieldsBeforeSkip(
    fields: LocalFields,
    part: keyof LocalFields,
    reading: ClockReading,
): LocalFields | null {
    const { instant } = checkMoment(fields, reading);
    if (!instant || localFieldsOf(instant, reading.zone)[part] === fields[part]) {
        return null;
    }
    const skipMs = wallMsAt(instant, reading.zone) - wallMsOfFields(fields);
    return localFieldsOf(new Date(instant.getTime() - skipMs), reading.zone);
}
