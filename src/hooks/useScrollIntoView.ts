import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { scrollTo } from '@/services/scrolling';

interface ScrollIntoView {
    /** For the ScrollView. */
    scrolling: { ref: RefObject<ScrollView | null>; onLayout: (event: LayoutChangeEvent) => void };
    /** Scrolls no further from the top than is needed to show the content down to `depth`. */
    showDownTo: (depth: number) => void;
}

export function useScrollIntoView(): ScrollIntoView {
    const ref = useRef<ScrollView>(null);
    const [height, setHeight] = useState(Infinity);
    return {
        scrolling: {
            ref,
            // A hidden tab has no size.
            onLayout: ({ nativeEvent: { layout } }) =>
                layout.height > 0 && setHeight(layout.height),
        },
        showDownTo: (depth) => scrollTo(ref, depth - height),
    };
}
