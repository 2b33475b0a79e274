import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text } from 'react-native';

const LINE_HEIGHT = 20;

const styles = StyleSheet.create({
    gauge: {
        position: 'absolute',
        left: 0,
        right: 0,
        fontSize: 13,
        lineHeight: LINE_HEIGHT,
        opacity: 0,
        pointerEvents: 'none',
    },
});

/**
 * A view's width divided by the text's scale, and an unseen gauge to put inside that view. The gauge
 * is one blank line, so it follows the text size both ways, whatever the view then chooses to show.
 */
export function useTextRoom(): [number, ReactElement] {
    const [room, setRoom] = useState(Infinity);

    function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden tab has no size.
        if (layout.height > 0) {
            setRoom((layout.width * LINE_HEIGHT) / layout.height);
        }
    }

    return [
        room,
        <Text key="gauge" aria-hidden testID="text-gauge" style={styles.gauge} onLayout={measure}>
            {'\u00A0'}
        </Text>,
    ];
}
