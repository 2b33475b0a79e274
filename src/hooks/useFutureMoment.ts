import { useState } from 'react';
import {
    checkMoment,
    defaultMoment,
    fieldsBeforeSkip,
    type MomentProblem,
} from '@/calendar/futureMoment';
import { type LocalFields, localFieldsOf } from '@/calendar/localTime';
import type { ClockReading } from '@/types/calendar';

export interface FutureMoment {
    fields: LocalFields;
    /** The moment in the fields or, while they have a problem, the last one chosen without. */
    instant: Date;
    problem: MomentProblem | null;
    /** The time that was chosen, if a clock change skips it and the fields show another. */
    skippedTime: string | null;
    change: (part: keyof LocalFields, text: string, isStepDown?: boolean) => void;
}

interface Entry {
    fields: LocalFields;
    lastValid: Date;
    /** The skipped time that a step down passed over to reach the fields. */
    steppedOver: string | null;
}

/** Predict's date and time. Until the user enters one, it follows the clock. */
export function useFutureMoment(reading: ClockReading): FutureMoment {
    const [entry, setEntry] = useState<Entry | null>(null);
    const lastValid = entry?.lastValid ?? defaultMoment(reading);
    const entered = entry?.fields ?? localFieldsOf(lastValid, reading.zone);
    const check = checkMoment(entered, reading);
    const instant = check.instant ?? lastValid;
    // Reading the fields back shows where a skipped time has resolved to.
    const fields = check.instant ? localFieldsOf(check.instant, reading.zone) : entered;

    function change(part: keyof LocalFields, text: string, isStepDown: boolean = false): void {
        // Another date gets the time that was chosen, not the one that a skip made of it.
        const changed = { ...(part === 'date' ? entered : fields), [part]: text };
        const beforeSkip = isStepDown ? fieldsBeforeSkip(changed, part, reading) : null;
        const landed = beforeSkip ?? changed;
        setEntry({
            fields: landed,
            lastValid: checkMoment(landed, reading).instant ?? instant,
            steppedOver: beforeSkip && changed.time,
        });
    }

    const wasSkipped = fields.time !== entered.time || fields.date !== entered.date;
    return {
        fields,
        instant,
        problem: check.problem,
        skippedTime: wasSkipped ? entered.time : (entry?.steppedOver ?? null),
        change,
    };
}
