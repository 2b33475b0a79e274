import type { ReactElement } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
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
    const timing = useTiming();
    const turn = useSharedValue(0);
    const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));

    function toggle(): void {
        turn.set(withTiming(isOpen ? 0 : 180, timing));
        onToggle();
    }

    return (
        <Tappable aria-expanded={isOpen} onPress={toggle} style={[styles.row, styles.tappableRow]}>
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
