import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import Tappable from '@/components/Button/Tappable';
import Icon from '@/components/Icon/Icon';
import { useTiming } from '@/hooks/useTiming';
import { colors, typography } from '@/tokens';
import { styles } from './DayCard.styles';

interface FoldButtonProps {
    text: string;
    textStyle?: StyleProp<TextStyle>;
    isOpen: boolean;
    onToggle: () => void;
}

export default function FoldButton({
    text,
    textStyle,
    isOpen,
    onToggle,
}: FoldButtonProps): ReactElement {
    const turning: CSSStyle<ViewStyle> = {
        transform: [{ rotate: isOpen ? '180deg' : '0deg' }],
        transitionProperty: 'transform',
        transitionDuration: useTiming().duration,
    };
    return (
        <Tappable
            aria-expanded={isOpen}
            onPress={onToggle}
            style={[styles.row, styles.tappableRow]}
        >
            <Text style={[typography.body, styles.fill, textStyle]}>{text}</Text>
            <Animated.View style={turning}>
                <Icon
                    name="chevron-down"
                    color={isOpen ? colors.accentText : colors.text}
                    size={18}
                />
            </Animated.View>
        </Tappable>
    );
}
