import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLastTap } from '@/stores/lastTap';
import { styles } from './TapShield.styles';

/**
 * Briefly covers the spot whose tap opened or closed a dialog. The second half of a double tap
 * would otherwise land on whatever is there now, and close the card or answer a round.
 */
export default function TapShield(): ReactElement | null {
    const point = useLastTap((tap) => (tap.isShielded ? tap.point : null));
    return (
        point && (
            <View
                testID="tap-shield"
                collapsable={false}
                style={[styles.shield, { left: point.x, top: point.y }]}
            />
        )
    );
}
