import { useState } from 'react';
import { checkMoment, defaultMoment, type MomentProblem } from '@/almanac/futureMoment';
import { type LocalFields, localFieldsOf } from '@/almanac/localTime';
import type { ClockReading } from '@/types/calendar';

/** A picker's choice is done at once. Typing passes through moments that nobody chose. */
export type EditStage = 'firstKey' | 'laterKey' | 'done';

export type ChangeMoment = (part: keyof LocalFields, text: string, stage: EditStage) => void;

interface FutureMoment {
    fields: LocalFields;
    /** The moment in the fields or, while they have a problem, the last one chosen without. */
    instant: Date;
    problem: MomentProblem | null;
    change: ChangeMoment;
}

/** Predict's date and time. Until the user enters one, it follows the clock. */
export function useFutureMoment(reading: ClockReading): FutureMoment {
    const [entry, setEntry] = useState<{ fields: LocalFields; lastValid: Date } | null>(null);
    const lastValid = entry?.lastValid ?? defaultMoment(reading);
    const fields = entry?.fields ?? localFieldsOf(lastValid, reading.zone);
    const check = checkMoment(fields, reading);
    const instant = check.instant ?? lastValid;

    const change: ChangeMoment = (part, text, stage) => {
        const entered = { ...fields, [part]: text };
        const chosen = stage === 'done' ? checkMoment(entered, reading).instant : null;
        setEntry(
            chosen
                ? // Reading the fields back shows where a skipped time has resolved to.
                  { fields: localFieldsOf(chosen, reading.zone), lastValid: chosen }
                : { fields: entered, lastValid: stage === 'laterKey' ? lastValid : instant },
        );
    };

    return { fields, instant, problem: check.problem, change };
}
