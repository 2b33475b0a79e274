import { useState } from 'react';
import { checkMoment, defaultMoment, type MomentProblem } from '@/calendar/futureMoment';
import { type LocalFields, localFieldsOf } from '@/calendar/localTime';
import type { ClockReading } from '@/types/calendar';

export interface FutureMoment {
    fields: LocalFields;
    /** The moment in the fields or, while they have a problem, the last one chosen without. */
    instant: Date;
    problem: MomentProblem | null;
    /** The time that was chosen, if a clock change skips it and the fields show a later one. */
    skippedTime: string | null;
    change: (part: keyof LocalFields, text: string) => void;
}

/** Predict's date and time. Until the user enters one, it follows the clock. */
export function useFutureMoment(reading: ClockReading): FutureMoment {
    const [entry, setEntry] = useState<{ fields: LocalFields; lastValid: Date } | null>(null);
    const lastValid = entry?.lastValid ?? defaultMoment(reading);
    const entered = entry?.fields ?? localFieldsOf(lastValid, reading.zone);
    const check = checkMoment(entered, reading);
    const instant = check.instant ?? lastValid;
    // Reading the fields back shows where a skipped time has resolved to.
    const fields = check.instant ? localFieldsOf(check.instant, reading.zone) : entered;

    function change(part: keyof LocalFields, text: string): void {
        // Another date gets the time that was chosen, not the one that a skip made of it.
        const changed = { ...(part === 'date' ? entered : fields), [part]: text };
        setEntry({ fields: changed, lastValid: checkMoment(changed, reading).instant ?? instant });
    }

    const wasSkipped = fields.time !== entered.time || fields.date !== entered.date;
    return {
        fields,
        instant,
        problem: check.problem,
        skippedTime: wasSkipped ? entered.time : null,
        change,
    };
}
