import type { ReactElement, Ref } from 'react';
import { type GestureResponderEvent, Pressable, type View, type ViewProps } from 'react-native';
import { guardTap } from '@/stores/tapGuard';
import { colors } from '@/tokens';
import { styles } from './Button.styles';

interface TappableProps extends ViewProps {
    onPress?: (tap: GestureResponderEvent) => void;
    disabled?: boolean;
    /** Every tap counts. Otherwise a double tap acts once, since it may land on something new. */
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
    function press(tap: GestureResponderEvent): void {
        if (!repeatable) {
            guardTap(tap.nativeEvent);
        }
        onPress?.(tap);
    }

    return (
        <Pressable
            role="button"
            onPress={press}
            android_ripple={RIPPLE}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}
