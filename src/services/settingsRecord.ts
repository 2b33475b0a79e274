import * as v from 'valibot';
import { LATITUDE_LIMIT_DEG } from '@/almanac/latitude';
import { ROUND_COUNT } from '@/quiz/rules';
import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = { latitudeDeg: 0, quizBest: null, schemaVersion: 1 };

function wholeNumber(min: number, max: number): v.GenericSchema<number> {
    return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const recordSchema = v.object({
    latitudeDeg: wholeNumber(-LATITUDE_LIMIT_DEG, LATITUDE_LIMIT_DEG),
    quizBest: v.nullable(wholeNumber(0, ROUND_COUNT)),
    schemaVersion: v.literal(1),
});

// Trimming also drops a byte order mark, which JSON does not allow.
const textSchema = v.pipe(v.string(), v.trim(), v.parseJson(), recordSchema);

/** Null for a missing, unparsable, misshapen or out-of-range record. */
export function parseSettings(text: string | null): Settings | null {
    const result = v.safeParse(textSchema, text);
    return result.success ? result.output : null;
}

/** Throws rather than write a record that the next launch would discard. */
export function serialiseSettings(settings: Settings): string {
    return JSON.stringify(v.parse(recordSchema, settings));
}
