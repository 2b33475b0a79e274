import { FIRST_DAY, isoDateOf, LAST_DAY } from '@/calendar/days';
import type { MomentProblem } from '@/calendar/futureMoment';
import { timeText } from './dates';

export const MOMENT_PROBLEM_TEXT: Record<MomentProblem, string> = {
    incompleteDate: 'Enter a complete, valid date',
    incompleteTime: 'Enter a complete time',
    past: 'Choose a future moment',
    tooEarly: `Choose a date no earlier than ${isoDateOf(FIRST_DAY)}`,
    tooLate: `Choose a date no later than ${isoDateOf(LAST_DAY)}`,
    clockTooLate: `Predictions end on ${isoDateOf(LAST_DAY)}. Check this device's clock`,
};

export function skippedTimeText(skipped: string, shown: string, uses24Hours: boolean): string {
    // Two-digit hours, as in the field above it.
    const [from, to] = [skipped, shown].map((time) =>
        timeText(time, uses24Hours).replace(/^\d:/, '0$&'),
    );
    return `The clock skips ${from} that day, so this is ${to}`;
}
