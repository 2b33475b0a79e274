import type { ReactElement } from 'react';
import { type LayoutChangeEvent, Text } from 'react-native';
import { LINE_HEIGHT, styles } from './TextGauge.styles';

interface TextGaugeProps {
    onRoom: (room: number) => void;
}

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
