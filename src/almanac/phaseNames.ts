import type { PhaseEventKind, PhaseName } from '@/types/moon';

/** In order through a lunation, 45° apart. */
export const PHASE_NAMES: readonly PhaseName[] = [
    'New Moon',
    'Waxing Crescent',
    'First Quarter',
    'Waxing Gibbous',
    'Full Moon',
    'Waning Gibbous',
    'Last Quarter',
    'Waning Crescent',
];

export const EVENT_KINDS: readonly PhaseEventKind[] = [
    'New',
    'FirstQuarter',
    'Full',
    'LastQuarter',
];

export function nameOfEvent(kind: PhaseEventKind): PhaseName {
    return PHASE_NAMES[2 * EVENT_KINDS.indexOf(kind)];
}

/** The angle that shows a phase at its most typical: 0°, 45°, … 315°. */
export function standardAngleOf(name: PhaseName): number {
    return (360 * PHASE_NAMES.indexOf(name)) / PHASE_NAMES.length;
}
