import { FIRST_DAY, isoDateOf, LAST_DAY, MS_PER_MINUTE } from './days';
import { instantOfFields, type LocalFields, localFieldsOf } from './localFields';
import { clamp } from './maths';

export type MomentProblem =
    'incompleteDate' | 'incompleteTime' | 'past' | 'tooEarly' | 'tooLate' | 'clockTooLate';

export type MomentCheck =
    { instant: Date; problem: null } | { instant: null; problem: MomentProblem };

/** The first and last minutes of the range, by the local calendar. */
export function momentLimits(): { first: Date; last: Date } {
    return {
        first: instantOfFields({ date: isoDateOf(FIRST_DAY), time: '00:00' }),
        last: instantOfFields({ date: isoDateOf(LAST_DAY), time: '23:59' }),
    };
}

/** The next whole hour of local time strictly after now, or the nearest minute in range. */
export function defaultMoment(now: Date): Date {
    // Stepping through real minutes copes with any offset and any clock change.
    let ms = Math.floor(now.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
    do {
        ms += MS_PER_MINUTE;
    } while (new Date(ms).getMinutes() !== 0);
    const { first, last } = momentLimits();
    return new Date(clamp(ms, first.getTime(), last.getTime()));
}

/** The one place that decides whether a date and time can be predicted. */
export function checkMoment(fields: LocalFields, now: Date): MomentCheck {
    const refuse = (problem: MomentProblem): MomentCheck => ({ instant: null, problem });
    const { first, last } = momentLimits();
    if (now >= last) {
        return refuse('clockTooLate');
    }
    // A browser pads a half-typed year with zeros.
    if (!/^[1-9]\d{3,}-\d\d-\d\d$/.test(fields.date)) {
        return refuse('incompleteDate');
    }
    if (!/^\d\d:\d\d(:|$)/.test(fields.time)) {
        return refuse('incompleteTime');
    }
    const instant = occurrenceStillToCome(instantOfFields(fields), now);
    // Written so that a year too large for a Date is refused as well.
    if (!(instant <= last)) {
        return refuse('tooLate');
    }
    if (instant <= now) {
        return refuse('past');
    }
    return instant < first ? refuse('tooEarly') : { instant, problem: null };
}

/** When clocks go back a time comes twice, and the second may be ahead when the first is past. */
function occurrenceStillToCome(first: Date, now: Date): Date {
    if (!(first <= now)) {
        return first;
    }
    const hoursLater = new Date(first.getTime() + 3 * 60 * MS_PER_MINUTE);
    const minutesGained = hoursLater.getTimezoneOffset() - first.getTimezoneOffset();
    const second = new Date(first.getTime() + minutesGained * MS_PER_MINUTE);
    return localFieldsOf(second).time === localFieldsOf(first).time ? second : first;
}
