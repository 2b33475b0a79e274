import { memo, type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Icon from '@/components/Icon/Icon';
import Tappable from '@/components/Tappable/Tappable';
import { useTiming } from '@/stores/motion';
import { colors, layout, typography } from '@/tokens';
import { styles } from './FoldOut.styles';

interface FoldOutProps {
    title: string;
    paragraphs: readonly string[];
}

export default memo(function FoldOut({ title, paragraphs }: FoldOutProps): ReactElement {
    const timing = useTiming();
    const [isOpen, setOpen] = useState(false);
    const turn = useSharedValue(0);
    const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));

    function toggle(): void {
        turn.set(withTiming(isOpen ? 0 : 180, timing));
        setOpen(!isOpen);
    }

    return (
        <View style={styles.card}>
            <Tappable aria-expanded={isOpen} onPress={toggle} style={styles.title}>
                <Text style={[typography.body, layout.shrink]}>{title}</Text>
                <Animated.View style={turning}>
                    <Icon
                        name="chevron-down"
                        color={isOpen ? colors.accentText : colors.text}
                        size={18}
                    />
                </Animated.View>
            </Tappable>
            {isOpen && (
                <View style={styles.paragraphs}>
                    {paragraphs.map((paragraph) => (
                        <Text key={paragraph} style={[typography.note, styles.paragraph]}>
                            {paragraph}
                        </Text>
                    ))}
                </View>
            )}
        </View>
    );
});
