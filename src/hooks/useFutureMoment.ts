import { useState } from 'react';
import { checkMoment, defaultMoment, type MomentProblem } from '@/almanac/futureMoment';
import { type LocalFields, localFieldsOf } from '@/almanac/localFields';

interface FutureMoment {
    fields: LocalFields;
    /** The moment in the fields or, while they have a problem, the last one that had none. */
    instant: Date;
    problem: MomentProblem | null;
    change: (part: keyof LocalFields, text: string) => void;
}

/** Predict's date and time. Until the user enters one, it follows the clock. */
export function useFutureMoment(now: Date): FutureMoment {
    const [entry, setEntry] = useState<{ fields: LocalFields; lastValid: Date } | null>(null);
    const lastValid = entry?.lastValid ?? defaultMoment(now);
    const fields = entry?.fields ?? localFieldsOf(lastValid);
    const check = checkMoment(fields, now);
    const instant = check.instant ?? lastValid;

    function change(part: keyof LocalFields, text: string): void {
        const entered = { ...fields, [part]: text };
        const valid = checkMoment(entered, now).instant;
        // Reading the fields back shows where a time that a clock change skips has resolved to.
        setEntry({ fields: valid ? localFieldsOf(valid) : entered, lastValid: valid ?? instant });
    }

    return { fields, instant, problem: check.problem, change };
}
