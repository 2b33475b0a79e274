// The average lunar month, which the age, angle, percent lit and coefficient all follow.
import { mod } from '@/maths';

const NEW_MOON_JULIAN_DAY = 2451550.1;
export const SYNODIC_MONTH_DAYS = 29.530588853;

export function ageDaysAt(julianDay: number): number {
    return mod(julianDay - NEW_MOON_JULIAN_DAY, SYNODIC_MONTH_DAYS);
}

/** Counts the average new and full moons: the last one at or before a Julian day. */
export function halfMonthAt(julianDay: number): number {
    return Math.floor((2 * (julianDay - NEW_MOON_JULIAN_DAY)) / SYNODIC_MONTH_DAYS);
}

export function julianDayOfHalfMonth(halfMonth: number): number {
    return NEW_MOON_JULIAN_DAY + (halfMonth * SYNODIC_MONTH_DAYS) / 2;
}

export function phaseAngleDegAtAge(ageDays: number): number {
    return (360 * ageDays) / SYNODIC_MONTH_DAYS;
}
