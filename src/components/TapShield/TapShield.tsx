import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { styles } from './TapShield.styles';

export interface TapPoint {
    x: number;
    y: number;
}

interface TapShieldProps {
    point: TapPoint;
}

const DOUBLE_TAP_MS = 400;

/**
 * Briefly covers the spot that was just tapped. The second half of a double tap would otherwise
 * land on whatever has appeared there, and close the sheet or change its day.
 */
export default function TapShield({ point }: TapShieldProps): ReactElement | null {
    const [isUp, setUp] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return isUp ? (
        <View
            testID="tap-shield"
            collapsable={false}
            style={[styles.shield, { left: point.x, top: point.y }]}
        />
    ) : null;
}
