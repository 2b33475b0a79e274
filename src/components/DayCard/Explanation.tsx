import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Tappable from '@/components/Button/Tappable';
import Icon from '@/components/Icon/Icon';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTiming } from '@/hooks/useTiming';
import { colors, layout, typography } from '@/tokens';
import { styles } from './DayCard.styles';

interface FoldOutProps {
    title: string;
    paragraphs: readonly string[];
    /** The scrolling view whose content this is part of. */
    scrollRef: RefObject<ScrollView | null>;
}

export default function FoldOut({ title, paragraphs, scrollRef }: FoldOutProps): ReactElement {
    const timing = useTiming();
    const animated = !useIsMotionReduced();
    const hasJustOpened = useRef(false);
    const [isOpen, setOpen] = useState(false);
    const turn = useSharedValue(0);
    const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));

    function toggle(): void {
        turn.set(withTiming(isOpen ? 0 : 180, timing));
        setOpen(!isOpen);
        hasJustOpened.current = !isOpen;
    }

    // The text unfolds below the screen's edge, where nobody would see that anything happened.
    function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
        if (hasJustOpened.current) {
            hasJustOpened.current = false;
            scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated });
        }
    }

    return (
        <View style={styles.foldOut} onLayout={scrollIntoView}>
            <Tappable aria-expanded={isOpen} onPress={toggle} style={styles.foldOutTitle}>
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
}
