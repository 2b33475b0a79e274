import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import Backdrop from '@/components/ModalLayer/Backdrop';
import { useTiming } from '@/hooks/useTiming';
import { noteUnscrollableTouch } from '@/services/presses';
import { layout, sizes, spacing } from '@/tokens';
import { styles } from './Sheet.styles';
import { type SheetGestureHandlers, useSheetGestures } from './useSheetGestures';

export interface SheetPanelProps extends SheetGestureHandlers {
    isOpen: boolean;
    scrollRef: Ref<ScrollView>;
    height: number;
    /** At either side of the children. */
    contentMargin: number;
    onScroll: (offset: number) => void;
    onSlidOut: () => void;
    /** Stays in place while the children scroll. */
    header: ReactNode;
    children: ReactNode;
    testID: string;
}

/** Taps are lost until the sheet has gone, so it leaves faster than it comes. */
const CLOSE_MS = 130;

export default function SheetPanel({
    isOpen,
    scrollRef,
    height,
    contentMargin,
    onScroll,
    onSlidOut,
    header,
    children,
    testID,
    onRequestClose,
    onSwipe,
}: SheetPanelProps): ReactElement {
    const insets = useSafeAreaInsets();
    const timing = useTiming(isOpen ? undefined : CLOSE_MS);
    const [isAtTop, setAtTop] = useState(true);

    // The slide and the finger each move a value of their own, so a drag cannot cancel a close.
    const presence = useSharedValue(0);
    const { gestures, pull, sway } = useSheetGestures(isAtTop, { onRequestClose, onSwipe });

    useEffect(() => {
        if (!isOpen) {
            // A spring back from a short drag would lift the sheet as it leaves.
            cancelAnimation(pull);
        }
        presence.set(
            withTiming(isOpen ? 1 : 0, timing, (finished) => {
                if (finished && !isOpen) {
                    scheduleOnRN(onSlidOut);
                }
            }),
        );
    }, [isOpen, onSlidOut, presence, pull, timing]);

    const dimming = useAnimatedStyle(() => ({
        opacity: presence.get() * Math.max(0, 1 - pull.get() / height),
    }));
    const sliding = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - presence.get()) * height + pull.get() }],
    }));
    const swaying = useAnimatedStyle(() => ({ transform: [{ translateX: sway.get() }] }));

    return (
        <View
            collapsable={false}
            style={[
                styles.window,
                !isOpen && styles.closing,
                {
                    paddingTop: insets.top + sizes.target,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
                <Backdrop onPress={onRequestClose} />
            </Animated.View>
            <Animated.View
                testID={testID}
                style={[layout.column, styles.panel, { height }, sliding]}
            >
                <GestureDetector gesture={gestures.header}>
                    <View
                        collapsable={false}
                        onTouchStart={noteUnscrollableTouch}
                        style={styles.header}
                    >
                        <View style={styles.handle} />
                        {header}
                    </View>
                </GestureDetector>
                <GestureDetector gesture={gestures.body}>
                    <Animated.View collapsable={false} style={[styles.body, swaying]}>
                        <GestureDetector gesture={gestures.scroll}>
                            <ScrollView
                                ref={scrollRef}
                                testID={`${testID}-scroll`}
                                bounces={false}
                                overScrollMode="never"
                                scrollEventThrottle={16}
                                onScroll={({ nativeEvent: { contentOffset } }) => {
                                    setAtTop(contentOffset.y < 1);
                                    onScroll(contentOffset.y);
                                }}
                                contentContainerStyle={styles.scrollsVertically}
                            >
                                <View
                                    style={[
                                        styles.content,
                                        isAtTop && styles.scrollsOnlyOnward,
                                        {
                                            paddingHorizontal: contentMargin,
                                            paddingBottom: spacing.edge + insets.bottom,
                                        },
                                    ]}
                                >
                                    {children}
                                </View>
                            </ScrollView>
                        </GestureDetector>
                    </Animated.View>
                </GestureDetector>
            </Animated.View>
        </View>
    );
}
