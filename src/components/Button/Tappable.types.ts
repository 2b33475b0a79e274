import type { Ref } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

export interface TappableProps extends ViewProps {
    onPress?: (tap: GestureResponderEvent) => void;
    disabled?: boolean;
    ref?: Ref<View>;
}
