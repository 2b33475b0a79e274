import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLastTap } from '@/stores/lastTap';
import { styles } from './TapShield.styles';

/**
 * Briefly covers a spot whose tap changed what is there, as by opening or closing a dialog. The
 * second half of a double tap would otherwise close the card, change its day or answer a round.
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
