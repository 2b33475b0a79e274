import type { Ref } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

export interface TappableProps extends ViewProps {
    onPress?: (tap: GestureResponderEvent) => void;
    disabled?: boolean;
    /** Every tap counts. Otherwise a double tap acts once, since it may land on something new. */
    repeatable?: boolean;
    ref?: Ref<View>;
}
