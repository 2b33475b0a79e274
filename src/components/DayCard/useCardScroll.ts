import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { scrollTo } from '@/services/scrolling';
import type { EpochDay } from '@/types/calendar';

interface CardScroll {
    scrollRef: RefObject<ScrollView | null>;
    /** For the first view of the content, and for the strip. */
    topRef: RefObject<View | null>;
    stripRef: RefObject<View | null>;
    /** Blank height to put above the strip, when it has moved up further than the card can scroll. */
    slack: number;
    onScroll: (offset: number) => void;
    showFigures: () => void;
    /** Keeps the strip where it is through the change of day that is about to render. */
    holdStrip: () => void;
}

/** How far one view's top is below another's, as laid out at this moment. */
function distanceBetween(upper: View | null, lower: View | null): number {
    return upper && lower
        ? lower.getBoundingClientRect().top - upper.getBoundingClientRect().top
        : 0;
}

/** Where the card scrolls to when its day changes. */
export function useCardScroll(day: EpochDay): CardScroll {
    const scrollRef = useRef<ScrollView>(null);
    const topRef = useRef<View>(null);
    const stripRef = useRef<View>(null);
    const offset = useRef(0);
    const [slack, setSlack] = useState(0);
    // Under large text the lines above the strip wrap differently from day to day.
    const hold = useRef<{ depth: number; offset: number; slack: number } | null>(null);

    useLayoutEffect(() => {
        const held = hold.current;
        hold.current = null;
        const shift = held && distanceBetween(topRef.current, stripRef.current) - held.depth;
        if (shift) {
            const wanted = held.offset - held.slack + shift;
            setSlack(Math.max(0, -wanted));
            scrollTo(scrollRef, wanted);
        }
    }, [day]);

    return {
        scrollRef,
        topRef,
        stripRef,
        slack,
        onScroll(y) {
            offset.current = y;
        },
        showFigures() {
            hold.current = null;
            offset.current = 0;
            setSlack(0);
            scrollTo(scrollRef, 0);
        },
        holdStrip() {
            const depth = distanceBetween(topRef.current, stripRef.current);
            hold.current = { depth, offset: offset.current, slack };
        },
    };
}
