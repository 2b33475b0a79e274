import type { ReactElement, Ref } from 'react';
import { type GestureResponderEvent, Pressable, type View, type ViewProps } from 'react-native';
import { acceptPress } from '@/services/doubleTaps';
import { colors } from '@/tokens';
import { styles } from './Button.styles';

export interface TappableProps extends ViewProps {
    onPress: ((tap: GestureResponderEvent) => void) | undefined;
    disabled?: boolean;
    /** Meant to be tapped again and again, so the tap after one on it always counts. */
    repeatable?: boolean;
    ref?: Ref<View>;
}

const RIPPLE = { color: colors.ripple, foreground: true };

/** The base of every button: it has the role, a thumb's height, and shows that it is pressed. */
export default function Tappable({
    style,
    repeatable,
    onPress,
    ...props
}: TappableProps): ReactElement {
    return (
        <Pressable
            role="button"
            onPress={(tap) => acceptPress(tap, repeatable) && onPress?.(tap)}
            android_ripple={RIPPLE}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}
