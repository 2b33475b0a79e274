import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { discShapeOf } from '@/almanac/discShape';
import { colors } from '@/tokens';
import type { Hemisphere } from '@/types/moon';

interface PlacedDisc {
    /** Its centre. */
    x: number;
    y: number;
    phaseAngleDeg: number;
}

interface DiscsProps {
    discs: PlacedDisc[];
    hemisphere: Hemisphere;
    radius: number;
    width: number;
    height: number;
    /** Drawn over the discs, under their rims. */
    children?: ReactNode;
}

const RIM_WIDTH = 1;

/** Half of an ellipse, from its top to its bottom by the right or the left. */
function half({ x, y }: PlacedDisc, across: number, down: number, side: 'left' | 'right'): string {
    return `M${x} ${y - down}A${across} ${down} 0 0 ${side === 'right' ? 1 : 0} ${x} ${y + down}`;
}

function ellipse(disc: PlacedDisc, across: number, down: number): string {
    return `${half(disc, across, down, 'right')}A${across} ${down} 0 0 1 ${disc.x} ${disc.y - down}Z`;
}

/**
 * Each disc is a dark circle, a lit half and a terminator ellipse. Like parts share one path, so a
 * month costs as few views as one disc.
 */
export default function Discs({
    discs,
    hemisphere,
    radius,
    width,
    height,
    children,
}: DiscsProps): ReactElement {
    const paths = { circles: '', halves: '', litEllipses: '', darkEllipses: '', rims: '' };
    for (const disc of discs) {
        const { litSide, terminatorWidth, gibbous } = discShapeOf(disc.phaseAngleDeg, hemisphere);
        const across = Math.round(100 * radius * terminatorWidth) / 100;
        paths.circles += ellipse(disc, radius, radius);
        paths.halves += `${half(disc, radius, radius, litSide)}Z`;
        // A whole ellipse covers the half's straight edge, so no seam can show.
        paths[gibbous ? 'litEllipses' : 'darkEllipses'] += ellipse(disc, across, radius);
        paths.rims += ellipse(disc, radius - RIM_WIDTH / 2, radius - RIM_WIDTH / 2);
    }
    return (
        <Svg aria-hidden width={width} height={height}>
            <Path d={paths.circles} fill={colors.moonDark} />
            <Path d={paths.halves} fill={colors.moonLit} />
            {paths.litEllipses !== '' && <Path d={paths.litEllipses} fill={colors.moonLit} />}
            {paths.darkEllipses !== '' && <Path d={paths.darkEllipses} fill={colors.moonDark} />}
            {children}
            {/* Keeps a new moon visible. Being the lit colour, it takes nothing from a crescent. */}
            <Path d={paths.rims} fill="none" stroke={colors.moonRim} strokeWidth={RIM_WIDTH} />
        </Svg>
    );
}
