import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { layout, typography } from '@/tokens';
import { styles } from './Button.styles';
import Tappable from './Tappable';

interface PillButtonProps {
    text: string;
    onPress: () => void;
    /** Grey rather than the accent. */
    quiet?: boolean;
}

export default function PillButton({
    text,
    onPress,
    quiet = false,
}: PillButtonProps): ReactElement {
    return (
        <Tappable onPress={onPress} style={[styles.pill, !quiet && styles.accent]}>
            <Text style={[typography.strong, layout.centredText, !quiet && styles.onAccent]}>
                {text}
            </Text>
        </Tappable>
    );
}
