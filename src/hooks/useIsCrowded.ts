import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Whether large text or long names have made a row taller than `maxHeight`, and the row's onLayout.
 * It never turns back, or the roomier layout could undo itself.
 */
export function useIsCrowded(maxHeight: number): [boolean, (event: LayoutChangeEvent) => void] {
    const [isCrowded, setCrowded] = useState(false);
    return [
        isCrowded,
        ({ nativeEvent }) => nativeEvent.layout.height > maxHeight && setCrowded(true),
    ];
}
