import type { ReactElement } from 'react';
import { type StyleProp, Text, type ViewStyle } from 'react-native';
import { layout, typography } from '@/tokens';
import { styles } from './Button.styles';
import Tappable from './Tappable';

interface PillButtonProps {
    text: string;
    /** What a screen reader says, if the text is not enough. */
    label?: string;
    onPress: () => void;
    /** Grey rather than the accent. */
    quiet?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export default function PillButton({
    text,
    label,
    onPress,
    quiet = false,
    style,
    testID,
}: PillButtonProps): ReactElement {
    return (
        <Tappable
            testID={testID}
            aria-label={label}
            onPress={onPress}
            style={[styles.pill, !quiet && styles.accent, style]}
        >
            <Text style={[typography.strong, layout.centredText, !quiet && styles.onAccent]}>
                {text}
            </Text>
        </Tappable>
    );
}
