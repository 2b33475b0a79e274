import type { ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { guardTap } from '@/stores/tapGuard';
import { styles } from './Button.styles';
import type { TappableProps } from './Tappable.types';

/**
 * With this role a View is the browser's own button, which already tracks presses, hover and focus.
 * Pressable would track them again in React. Its pressed look is in public/index.html.
 */
export default function Tappable({
    style,
    repeatable,
    onPress,
    disabled,
    ...props
}: TappableProps): ReactElement {
    function press(tap: GestureResponderEvent): void {
        if (!repeatable) {
            guardTap(tap.nativeEvent);
        }
        onPress?.(tap);
    }

    const click = { onClick: disabled ? undefined : press };
    return (
        <View
            role="button"
            aria-disabled={disabled}
            style={[styles.target, style]}
            {...click}
            {...props}
        />
    );
}
