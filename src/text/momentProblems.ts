import { FIRST_DAY, isoDateOf, LAST_DAY } from '@/calendar/days';
import type { MomentProblem } from '@/calendar/futureMoment';

export const MOMENT_PROBLEM_TEXT: Record<MomentProblem, string> = {
    incompleteDate: 'Enter a complete, valid date',
    incompleteTime: 'Enter a complete time',
    past: 'Choose a future moment',
    tooEarly: `Choose a date no earlier than ${isoDateOf(FIRST_DAY)}`,
    tooLate: `Choose a date no later than ${isoDateOf(LAST_DAY)}`,
    clockTooLate: `Predictions end on ${isoDateOf(LAST_DAY)}. Check this device's clock`,
};

export function skippedTimeText(skippedTime: string, shownTime: string): string {
    return `The clock skips ${skippedTime} that day, so this is ${shownTime}`;
}
