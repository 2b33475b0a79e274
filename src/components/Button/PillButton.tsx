import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { layout, typography } from '@/tokens';
import { styles } from './Button.styles';
import Tappable, { type TappableProps } from './Tappable';

interface PillButtonProps extends TappableProps {
    text: string;
    /** What a screen reader says, if the text is not enough. */
    label?: string;
    /** Grey rather than the accent. */
    quiet?: boolean;
}

export default function PillButton({
    text,
    label,
    disabled,
    quiet,
    style,
    ...props
}: PillButtonProps): ReactElement {
    return (
        <Tappable
            {...props}
            disabled={disabled}
            aria-label={label}
            style={[styles.pill, !quiet && styles.accent, disabled && styles.disabled, style]}
        >
            <Text style={[typography.strong, layout.centredText, !quiet && styles.onAccent]}>
                {text}
            </Text>
        </Tappable>
    );
}
