import { cosDeg } from '@/maths';
import type { Hemisphere } from '@/types/moon';

export interface DiscShape {
    litSide: 'left' | 'right';
    /** The terminator's horizontal semi-axis, as a share of the radius. */
    terminatorWidth: number;
    /** More than half lit, so the terminator ellipse is filled with the lit colour. */
    gibbous: boolean;
}

export function discShapeOf(phaseAngleDeg: number, hemisphere: Hemisphere): DiscShape {
    const cosPhaseAngle = cosDeg(phaseAngleDeg);
    const waxing = phaseAngleDeg < 180;
    return {
        litSide: waxing === (hemisphere === 'Northern') ? 'right' : 'left',
        terminatorWidth: Math.abs(cosPhaseAngle),
        gibbous: cosPhaseAngle < 0,
    };
}
