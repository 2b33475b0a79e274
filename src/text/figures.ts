import { discShapeOf } from '@/almanac/discShape';
import type { Hemisphere, TideBand } from '@/types/moon';

export function ageText(ageDays: number): string {
    return `Age ${ageDays.toFixed(1)} days`;
}

export const BAND_MEANINGS: Record<TideBand, string> = {
    Neap: 'Small rise and fall',
    Moderate: 'Medium rise and fall',
    Spring: 'Large rise and fall',
};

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
