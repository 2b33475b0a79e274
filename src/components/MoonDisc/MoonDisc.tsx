import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { discShapeOf } from '@/almanac/discShape';
import { colors } from '@/tokens';
import type { Hemisphere } from '@/types/moon';

export interface MoonDiscProps {
    phaseAngleDeg: number;
    hemisphere: Hemisphere;
    size: number;
}

// The rim keeps a new moon visible. It lies half over the disc's edge, where it also hides the
// fringe that smoothing leaves between shapes with the same outline.
const RIM_WIDTH = 1;

export default function MoonDisc({ phaseAngleDeg, hemisphere, size }: MoonDiscProps): ReactElement {
    const { litSide, terminatorWidth, gibbous } = discShapeOf(phaseAngleDeg, hemisphere);
    const centre = size / 2;
    const radius = centre - RIM_WIDTH / 2;
    const sweep = litSide === 'right' ? 1 : 0;
    const litHalf = `M${centre} ${centre - radius}A${radius} ${radius} 0 0 ${sweep} ${centre} ${centre + radius}Z`;
    return (
        <Svg width={size} height={size}>
            <Circle cx={centre} cy={centre} r={radius} fill={colors.moonDark} />
            <Path d={litHalf} fill={colors.moonLit} />
            {/* A whole ellipse covers the half's straight edge, so no seam can show. */}
            <Ellipse
                cx={centre}
                cy={centre}
                rx={radius * terminatorWidth}
                ry={radius}
                fill={gibbous ? colors.moonLit : colors.moonDark}
            />
            <Circle
                cx={centre}
                cy={centre}
                r={radius}
                fill="none"
                stroke={colors.moonRim}
                strokeWidth={RIM_WIDTH}
            />
        </Svg>
    );
}
