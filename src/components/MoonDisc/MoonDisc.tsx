import type { ReactElement } from 'react';
import type { Hemisphere } from '@/types/moon';
import Discs from './Discs';
import Seas from './Seas';

export interface MoonDiscProps {
    phaseAngleDeg: number;
    hemisphere: Hemisphere;
    size: number;
    withSeas?: boolean;
}

export default function MoonDisc({
    phaseAngleDeg,
    hemisphere,
    size,
    withSeas,
}: MoonDiscProps): ReactElement {
    const radius = size / 2;
    return (
        <Discs
            discs={[{ x: radius, y: radius, phaseAngleDeg }]}
            hemisphere={hemisphere}
            radius={radius}
            width={size}
            height={size}
        >
            {withSeas && <Seas hemisphere={hemisphere} size={size} />}
        </Discs>
    );
}
