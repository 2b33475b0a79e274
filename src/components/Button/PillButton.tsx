import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Tappable from './Tappable';
import { layout, typography } from '@/tokens';
import { styles } from './PillButton.styles';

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
        <Tappable onPress={onPress} style={[styles.button, !quiet && styles.accent]}>
            <Text style={[typography.strong, layout.centredText, !quiet && styles.onAccent]}>
                {text}
            </Text>
        </Tappable>
    );
}
