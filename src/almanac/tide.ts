import { cosDeg } from '@/maths';
import type { TideBand } from '@/types/moon';
import { ageDaysAt, phaseAngleDegAtAge } from './meanMonth';

export const COEFFICIENT_MIN = 40;
export const COEFFICIENT_MAX = 120;
const COEFFICIENT_SPAN = COEFFICIENT_MAX - COEFFICIENT_MIN;

/** How long the sea takes to follow the coefficient, at a typical harbour. */
export const SEA_LAG_DAYS = 1.5;

const PERIGEE_JULIAN_DAY = 2451562.2;
const ANOMALISTIC_MONTH_DAYS = 27.55455;
const TURN = 2 * Math.PI;

/** Both parts lie in 0..1 and their weights add to 1, so the result never leaves the scale. */
export function unroundedCoefficient(julianDay: number): number {
    const alignment = Math.abs(cosDeg(phaseAngleDegAtAge(ageDaysAt(julianDay))));
    const nearness =
        (1 + Math.cos((TURN * (julianDay - PERIGEE_JULIAN_DAY)) / ANOMALISTIC_MONTH_DAYS)) / 2;
    return COEFFICIENT_MIN + COEFFICIENT_SPAN * (0.7 * alignment + 0.3 * nearness);
}

/** Takes the rounded coefficient, so that the word always matches the number beside it. */
export function bandOf(coefficient: number): TideBand {
    return coefficient < 70 ? 'Neap' : coefficient > 95 ? 'Spring' : 'Moderate';
}

/** Where a coefficient lies on its scale, from 0 to 1. */
export function shareOfScale(coefficient: number): number {
    return (coefficient - COEFFICIENT_MIN) / COEFFICIENT_SPAN;
}
