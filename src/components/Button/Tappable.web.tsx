import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './Button.styles';
import type { TappableProps } from './Tappable.types';

/**
 * With this role a View is the browser's own button, which already tracks presses, hover and focus.
 * Pressable would track them again in React. Its pressed look is in public/index.html.
 */
export default function Tappable({
    style,
    onPress,
    disabled,
    ...props
}: TappableProps): ReactElement {
    const click = { onClick: disabled ? undefined : onPress };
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
