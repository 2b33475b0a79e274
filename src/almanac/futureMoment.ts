import type { ClockReading, Zone } from '@/types/calendar';
import { FIRST_DAY, LAST_DAY, MS_PER_DAY, MS_PER_MINUTE } from './days';
import { instantsAtWall, type LocalFields, wallMsAt, wallMsOfFields } from './localTime';
import { clamp } from './maths';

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

export function nearestMomentInRange(instant: Date, zone: Zone): Date {
    const wallMs = wallMsAt(instant, zone);
    const nearest = clamp(wallMs, FIRST_WALL_MS, LAST_WALL_MS);
    return nearest === wallMs ? instant : instantsAtWall(nearest, zone)[0];
}

/** The next whole hour of local time strictly after now, or the nearest minute in range. */
export function defaultMoment({ now, zone }: ClockReading): Date {
    // A clock change can bring this hour round again, or skip the next one.
    const thisHour = Math.floor(wallMsAt(now, zone) / MS_PER_HOUR);
    const wholeHours = [0, 1, 2]
        .flatMap((later) => instantsAtWall((thisHour + later) * MS_PER_HOUR, zone))
        .filter((instant) => instant > now && wallMsAt(instant, zone) % MS_PER_HOUR === 0);
    return nearestMomentInRange(new Date(Math.min(...wholeHours.map(Number))), zone);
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
    if (!/^\d\d:\d\d(:|$)/.test(fields.time)) {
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
