import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

const LINE_HEIGHT = 10;

const styles = StyleSheet.create({
    gauge: {
        position: 'absolute',
        left: 0,
        right: 0,
        fontSize: LINE_HEIGHT,
        lineHeight: LINE_HEIGHT,
        opacity: 0,
        pointerEvents: 'none',
    },
});

/**
 * Whether a view is too narrow for its text, and an unseen gauge to put inside it. `neededWidth` is
 * what the view needs at the normal text size. The gauge is one blank line, so the answer follows
 * the text size both ways, and the roomier layout cannot undo itself.
 */
export function useIsCrowded(neededWidth: number): [boolean, ReactElement] {
    const [isCrowded, setCrowded] = useState(false);
    return [
        isCrowded,
        <Text
            key="gauge"
            aria-hidden
            testID="text-gauge"
            style={styles.gauge}
            onLayout={({ nativeEvent: { layout } }) =>
                setCrowded(layout.width < (neededWidth * layout.height) / LINE_HEIGHT)
            }
        >
            {'\u00A0'}
        </Text>,
    ];
}
