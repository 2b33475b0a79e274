import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTapGuard } from '@/stores/tapGuard';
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
                style={[styles.guard, { left: spot.pageX, top: spot.pageY }]}
            />
        )
    );
}
