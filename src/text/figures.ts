import { discShapeOf } from '@/almanac/discShape';
import type { DayFigures, TideDay } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import { dayText, spokenDayText } from './dates';

export function ageText(ageDays: number): string {
    return `Age ${ageDays.toFixed(1)} days`;
}

/** Has the words of the strip in their visible order, so that voice control can pick a day. */
export function spokenTideText({ day, coefficient, band }: TideDay): string {
    return `Coefficient ${coefficient}, ${dayText(day, { weekday: 'short', month: 'long' })}, ${band}`;
}

export function spokenDaySummary({ day, moon, trend }: DayFigures): string {
    const lit = `${moon.phaseName}, ${moon.illuminationPct}% lit`;
    return `${spokenDayText(day)}. ${lit}. Tidal coefficient ${moon.coefficient}, ${moon.band}, ${trend}.`;
}

/** Describes only the shape, so that it does not give away a quiz answer. */
export function spokenDiscText(phaseAngleDeg: number, hemisphere: Hemisphere): string {
    const { litSide, terminatorWidth, gibbous } = discShapeOf(phaseAngleDeg, hemisphere);
    if (terminatorWidth > 0.98) {
        return gibbous ? 'A disc lit all over' : 'A disc dark all over';
    }
    if (terminatorWidth < 0.15) {
        return `A disc with its ${litSide} half lit`;
    }
    return `A disc lit on the ${litSide}, ${gibbous ? 'more' : 'less'} than half`;
}
