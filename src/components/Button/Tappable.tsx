import type { ReactElement, Ref } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { colors } from '@/tokens';
import { styles } from './Button.styles';

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

const RIPPLE = { color: colors.ripple, foreground: true };

/** The base of every button: it has the role, a thumb's height, and shows that it is pressed. */
export default function Tappable({ style, ...props }: TappableProps): ReactElement {
    return (
        <Pressable
            role="button"
            android_ripple={RIPPLE}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}
