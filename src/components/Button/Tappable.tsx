import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { colors } from '@/tokens';
import { styles } from './Button.styles';
import type { TappableProps } from './Tappable.types';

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
