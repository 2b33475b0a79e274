// The average lunar month, which the age, angle, percent lit and coefficient all follow.
import { mod, RADIANS_PER_DEGREE } from '@/maths';

const NEW_MOON_JULIAN_DAY = 2451550.1;
export const SYNODIC_MONTH_DAYS = 29.530588853;

export function ageDaysAt(julianDay: number): number {
    return mod(julianDay - NEW_MOON_JULIAN_DAY, SYNODIC_MONTH_DAYS);
}

export function phaseAngleDegAtAge(ageDays: number): number {
    return (360 * ageDays) / SYNODIC_MONTH_DAYS;
}

export function cosDeg(angleDeg: number): number {
    return Math.cos(angleDeg * RADIANS_PER_DEGREE);
}
