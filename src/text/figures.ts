import { discShapeOf } from '@/almanac/discShape';
import type { Hemisphere } from '@/types/moon';

export function ageText(ageDays: number): string {
    return `Age ${ageDays.toFixed(1)} days`;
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
