// The phase series of Meeus, Astronomical Algorithms, chapter 49. An event is identified by its
// "quarter": 0 is the new moon of 2000-01-06, 1 the first quarter after it, −1 the last before.
import { RADIANS_PER_DEGREE } from '@/maths';
import { deltaTSeconds } from './deltaT';
import { PERIODIC_TERMS, PLANETARY_TERMS } from './phaseTerms';

const EPOCH_JULIAN_DAY = 2451550.09766;
const LUNATION_DAYS = 29.530588861;
const LUNATIONS_PER_CENTURY = 1236.85;
const SECONDS_PER_DAY = 86_400;

const ROUGH_TERM_COUNT = 2;
/** More than all the terms that a rough time leaves out can add up to. */
export const ROUGH_ERROR_DAYS = 0.05;

/** The quarter whose average time is closest to a Julian day. */
export function nearestQuarter(julianDay: number): number {
    return Math.round((4 * (julianDay - EPOCH_JULIAN_DAY)) / LUNATION_DAYS);
}

/** 0 for a new moon, 1 a first quarter, 2 a full moon, 3 a last quarter. */
export function placeInLunation(quarter: number): number {
    return quarter & 3;
}

/** The event's Julian day in universal time. A rough one sums only the two largest terms. */
export function eventJulianDay(quarter: number, precision: 'rough' | 'exact'): number {
    // k and T are Meeus's: lunations and Julian centuries since 2000.
    const k = quarter / 4;
    const t = k / LUNATIONS_PER_CENTURY;
    const t2 = t * t;
    const eccentricity = 1 - t * (0.002516 + t * 0.0000074);
    const sun = RADIANS_PER_DEGREE * (2.5534 + 29.1053567 * k - t2 * (0.0000014 + t * 0.00000011));
    const moon =
        RADIANS_PER_DEGREE *
        (201.5643 + 385.81693528 * k + t2 * (0.0107582 + t * (0.00001238 - t * 0.000000058)));
    const latitude =
        RADIANS_PER_DEGREE *
        (160.7108 + 390.67050284 * k - t2 * (0.0016118 + t * (0.00000227 - t * 0.000000011)));
    const node =
        RADIANS_PER_DEGREE * (124.7746 - 1.56375588 * k + t2 * (0.0020672 + t * 0.00000215));

    const place = placeInLunation(quarter);
    const terms = PERIODIC_TERMS[place];
    const termCount = precision === 'rough' ? ROUGH_TERM_COUNT : terms.length;
    let shift = t2 * (0.00015437 - t * (0.00000015 - t * 0.00000000073));
    for (let index = 0; index < termCount; index++) {
        const term = terms[index];
        let amplitude = term.amplitude;
        for (let power = term.eccentricityPower; power > 0; power--) {
            amplitude *= eccentricity;
        }
        const angle =
            term.sun * sun + term.moon * moon + term.latitude * latitude + term.node * node;
        shift += amplitude * Math.sin(angle);
    }

    if (precision === 'exact') {
        shift += planetaryShift(k, t2);
        if (place % 2 === 1) {
            const quarterShift =
                0.00306 -
                0.00038 * eccentricity * Math.cos(sun) +
                0.00026 * Math.cos(moon) +
                0.00002 * (Math.cos(moon + sun) - Math.cos(moon - sun) + Math.cos(2 * latitude));
            shift += place === 1 ? quarterShift : -quarterShift;
        }
    }

    const dynamicalDay = EPOCH_JULIAN_DAY + LUNATION_DAYS * k + shift;
    return dynamicalDay - deltaTSeconds(2000 + 100 * t) / SECONDS_PER_DAY;
}

function planetaryShift(k: number, t2: number): number {
    let shift = 0;
    for (let index = 0; index < PLANETARY_TERMS.length; index++) {
        const { amplitude, start, perLunation, perCenturySquared } = PLANETARY_TERMS[index];
        const degrees = start + perLunation * k + perCenturySquared * t2;
        shift += amplitude * Math.sin(RADIANS_PER_DEGREE * degrees);
    }
    return shift;
}
