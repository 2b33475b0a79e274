import type { ReactElement } from 'react';
import Icon, { type IconName } from '@/components/Icon/Icon';
import { colors } from '@/tokens';
import { styles } from './Button.styles';
import Tappable from './Tappable';

interface RoundButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    disabled?: boolean;
    repeatable?: boolean;
    /** Grey rather than the accent. */
    quiet?: boolean;
}

export default function RoundButton({
    icon,
    label,
    onPress,
    disabled = false,
    repeatable,
    quiet = false,
}: RoundButtonProps): ReactElement {
    const isGrey = quiet || disabled;
    return (
        <Tappable
            aria-label={label}
            disabled={disabled}
            repeatable={repeatable}
            onPress={onPress}
            style={[styles.round, isGrey && styles.grey, disabled && styles.disabled]}
        >
            <Icon name={icon} color={isGrey ? colors.text : colors.onAccent} />
        </Tappable>
    );
}
