import type { ReactElement, Ref } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { recordTap } from '@/stores/lastTap';
import { colors } from '@/tokens';
import { styles } from './Tappable.styles';

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

const RIPPLE = { color: colors.ripple, foreground: true };

/** The base of every button: it has the role, a thumb's height, and shows that it is pressed. */
export default function Tappable({ style, onPress, ...props }: TappableProps): ReactElement {
    return (
        <Pressable
            role="button"
            android_ripple={RIPPLE}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            onPress={(tap) => {
                recordTap(tap);
                onPress?.(tap);
            }}
            {...props}
        />
    );
}
