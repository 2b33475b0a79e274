import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface CardScroll {
    scrollRef: RefObject<ScrollView | null>;
    onScroll: (offset: number) => void;
    onMoonLayout: (event: LayoutChangeEvent) => void;
    showFigures: () => void;
    holdStrip: () => void;
}

/** Where the card scrolls to when its day changes. */
export function useCardScroll(): CardScroll {
    const scrollRef = useRef<ScrollView>(null);
    const offset = useRef(0);
    const moonHeight = useRef(0);
    // Under large text the moon's part differs in height from day to day, which would move the strip.
    const heldBelowMoon = useRef<number | null>(null);

    function scrollTo(y: number): void {
        scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    }

    return {
        scrollRef,
        onScroll(y) {
            offset.current = y;
        },
        onMoonLayout({ nativeEvent: { layout } }) {
            moonHeight.current = layout.height;
            if (heldBelowMoon.current !== null) {
                scrollTo(layout.height + heldBelowMoon.current);
                heldBelowMoon.current = null;
            }
        },
        showFigures() {
            heldBelowMoon.current = null;
            offset.current = 0;
            scrollTo(0);
        },
        holdStrip() {
            heldBelowMoon.current = offset.current - moonHeight.current;
        },
    };
}
