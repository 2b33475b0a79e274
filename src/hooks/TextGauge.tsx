import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, Text } from 'react-native';

interface TextGaugeProps {
    onRoom: (room: number) => void;
}

// Near the size of the text that it stands for, since Android enlarges small type the most.
const LINE_HEIGHT = 16;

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
 * An unseen gauge that reports the room in its parent: the width, divided by the text's scale. It is
 * one blank line, so it follows the text size both ways, whatever the parent then chooses to show.
 */
export default function TextGauge({ onRoom }: TextGaugeProps): ReactElement {
    function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden tab has no size.
        if (layout.height > 0) {
            onRoom((layout.width * LINE_HEIGHT) / layout.height);
        }
    }

    return (
        <Text aria-hidden testID="text-gauge" style={styles.gauge} onLayout={measure}>
            {'\u00A0'}
        </Text>
    );
}
