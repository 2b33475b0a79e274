import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface DoubleTapGuardProps {
    /** The part of the parent to cover, if not all of it. */
    style?: StyleProp<ViewStyle>;
}

/** The longest that Android waits for the second tap of a pair. */
const DOUBLE_TAP_MS = 300;

/** Mounted with something that a tap puts under the finger, this takes the second tap of a pair. */
export default function DoubleTapGuard({ style }: DoubleTapGuardProps): ReactElement | null {
    const [isUp, setUp] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return isUp ? (
        <View
            testID="double-tap-guard"
            collapsable={false}
            style={style ?? StyleSheet.absoluteFill}
        />
    ) : null;
}
