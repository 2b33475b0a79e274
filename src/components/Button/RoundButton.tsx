import type { ReactElement } from 'react';
import Icon, { type IconName } from '@/components/Icon/Icon';
import { colors } from '@/tokens';
import { styles } from './Button.styles';
import Tappable, { type TappableProps } from './Tappable';

interface RoundButtonProps extends Omit<TappableProps, 'style'> {
    icon: IconName;
    label: string;
    /** Grey rather than the accent. */
    quiet?: boolean;
}

export default function RoundButton({
    icon,
    label,
    disabled,
    quiet,
    ...props
}: RoundButtonProps): ReactElement {
    const isGrey = quiet || disabled;
    return (
        <Tappable
            {...props}
            aria-label={label}
            disabled={disabled}
            style={[styles.round, isGrey && styles.grey, disabled && styles.disabled]}
        >
            <Icon name={icon} color={isGrey ? colors.text : colors.onAccent} />
        </Tappable>
    );
}
