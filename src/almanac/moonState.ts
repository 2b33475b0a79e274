import { cosDeg } from '@/maths';
import type { MoonState, PhaseName } from '@/types/moon';
import { checkedMs, julianDayAt } from './instants';
import { ageDaysAt, phaseAngleDegAtAge } from './meanMonth';
import { namingQuarterAt } from './phaseEvents';
import { PHASE_NAMES } from './phaseNames';
import { placeInLunation } from './phaseSeries';
import { bandOf, unroundedCoefficient } from './tide';

export function moonStateAt(instant: Date): MoonState {
    const ms = checkedMs(instant, 'instant');
    const julianDay = julianDayAt(ms);
    const ageDays = ageDaysAt(julianDay);
    const phaseAngleDeg = phaseAngleDegAtAge(ageDays);
    const coefficient = Math.round(unroundedCoefficient(julianDay));
    return {
        instantUtc: instant.toISOString(),
        ageDays,
        phaseAngleDeg,
        illuminationPct: Math.round((100 * (1 - cosDeg(phaseAngleDeg))) / 2),
        phaseName: phaseNameAt(ms, phaseAngleDeg),
        waxing: phaseAngleDeg < 180,
        coefficient,
        band: bandOf(coefficient),
    };
}

function phaseNameAt(ms: number, phaseAngleDeg: number): PhaseName {
    const quarter = namingQuarterAt(ms);
    // Principal names have the even places in the list; crescent and gibbous lie between them.
    return quarter === null
        ? PHASE_NAMES[2 * placeInLunation(Math.floor(phaseAngleDeg / 90)) + 1]
        : PHASE_NAMES[2 * placeInLunation(quarter)];
}
