import type { ReactElement } from 'react';
import { View } from 'react-native';
import { guardTap, useTapGuard } from '@/stores/tapGuard';
import { styles } from './DoubleTapGuard.styles';

/**
 * Covers the spot of a tap for a moment, whatever that tap has put there. It goes last in each
 * window: the app's own, and every modal.
 */
export default function DoubleTapGuard(): ReactElement | null {
    const { spot } = useTapGuard();
    return (
        spot && (
            <View
                testID="double-tap-guard"
                collapsable={false}
                // A third tap is no more meant than the second.
                onTouchEnd={() => guardTap(spot)}
                style={[styles.guard, { left: spot.pageX, top: spot.pageY }]}
            />
        )
    );
}
