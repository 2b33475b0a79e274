import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import Backdrop from '@/components/ModalLayer/Backdrop';
import { useTiming } from '@/hooks/useIsMotionReduced';
import { layout, sizes, spacing } from '@/tokens';
import { styles } from './SheetPanel.styles';
import { type SheetGestureHandlers, useSheetGestures } from './useSheetGestures';

export interface SheetPanelProps extends SheetGestureHandlers {
    isOpen: boolean;
    scrollRef: Ref<ScrollView>;
    /** The height that the sheet takes at normal text size, if the window has room. */
    preferredHeight: number;
    onSlidOut: () => void;
    /** Stays in place while the children scroll. */
    header: ReactNode;
    children: ReactNode;
    testID: string;
}

export default function SheetPanel({
    isOpen,
    scrollRef,
    preferredHeight,
    onSlidOut,
    header,
    children,
    testID,
    ...handlers
}: SheetPanelProps): ReactElement {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const timing = useTiming();
    const [isAtTop, setAtTop] = useState(true);

    // The height never depends on the content, and always leaves a strip of backdrop to tap.
    const backdropHeight = insets.top + sizes.target;
    const height = Math.min(
        preferredHeight * window.fontScale + insets.bottom,
        window.height - backdropHeight,
    );

    // The slide and the finger each move a value of their own, so a drag cannot cancel a close.
    const presence = useSharedValue(0);
    const { gestures, pull, sway } = useSheetGestures(isAtTop, handlers);

    useEffect(() => {
        if (isOpen) {
            pull.set(0);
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
            style={[
                styles.window,
                {
                    paddingTop: backdropHeight,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
                <Backdrop onPress={handlers.onRequestClose} />
            </Animated.View>
            <Animated.View
                testID={testID}
                style={[layout.column, styles.panel, { height }, sliding]}
            >
                <GestureDetector gesture={gestures.header}>
                    <View collapsable={false} style={styles.header}>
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
                                onScroll={({ nativeEvent }) =>
                                    setAtTop(nativeEvent.contentOffset.y < 1)
                                }
                                contentContainerStyle={styles.scrollsVertically}
                            >
                                <View
                                    style={[
                                        styles.content,
                                        isAtTop && styles.scrollsOnlyOnward,
                                        { paddingBottom: spacing.edge + insets.bottom },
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
