import { type ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { discShapeOf } from '@/almanac/discShape';
import { colors } from '@/tokens';
import type { Hemisphere } from '@/types/moon';
import Seas from './Seas';

export interface MoonDiscProps {
    phaseAngleDeg: number;
    hemisphere: Hemisphere;
    size: number;
    withSeas?: boolean;
}

const RIM_WIDTH = 1;

export default function MoonDisc({
    phaseAngleDeg,
    hemisphere,
    size,
    withSeas,
}: MoonDiscProps): ReactElement {
    const { litSide, terminatorWidth, gibbous } = discShapeOf(phaseAngleDeg, hemisphere);
    const r = size / 2;
    const sweep = litSide === 'right' ? 1 : 0;
    return (
        <Svg aria-hidden width={size} height={size}>
            <Circle cx={r} cy={r} r={r} fill={colors.moonDark} />
            <Path d={`M${r} 0A${r} ${r} 0 0 ${sweep} ${r} ${size}Z`} fill={colors.moonLit} />
            {/* A whole ellipse covers the half's straight edge, so no seam can show. */}
            <Ellipse
                cx={r}
                cy={r}
                rx={r * terminatorWidth}
                ry={r}
                fill={gibbous ? colors.moonLit : colors.moonDark}
            />
            {withSeas && <Seas hemisphere={hemisphere} size={size} />}
            {/* Keeps a new moon visible. Being the lit colour, it takes nothing from a crescent. */}
            <Circle
                cx={r}
                cy={r}
                r={r - RIM_WIDTH / 2}
                fill="none"
                stroke={colors.moonRim}
                strokeWidth={RIM_WIDTH}
            />
        </Svg>
    );
}
