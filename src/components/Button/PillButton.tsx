import type { ReactElement, Ref } from 'react';
import { type StyleProp, Text, type View, type ViewStyle } from 'react-native';
import { layout, typography } from '@/tokens';
import { styles } from './Button.styles';
import Tappable from './Tappable';

interface PillButtonProps {
    ref?: Ref<View>;
    text: string;
    /** What a screen reader says, if the text is not enough. */
    label?: string;
    onPress: () => void;
    disabled?: boolean;
    /** Grey rather than the accent. */
    quiet?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export default function PillButton({
    ref,
    text,
    label,
    onPress,
    disabled,
    quiet = false,
    style,
    testID,
}: PillButtonProps): ReactElement {
    return (
        <Tappable
            ref={ref}
            testID={testID}
            disabled={disabled}
            aria-label={label}
            onPress={onPress}
            style={[styles.pill, !quiet && styles.accent, disabled && styles.disabled, style]}
        >
            <Text style={[typography.strong, layout.centredText, !quiet && styles.onAccent]}>
                {text}
            </Text>
        </Tappable>
    );
}
