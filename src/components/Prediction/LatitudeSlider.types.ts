import type { Ref, RefObject } from 'react';
import type { View } from 'react-native';

export interface LatitudeSliderProps {
    /** What takes the focus. */
    ref: Ref<View>;
    /** How many times a finger has started to scroll the page. A browser cancels the touch instead. */
    scrollCountRef: RefObject<number>;
    /** The saved latitude. */
    value: number;
    /** Where the thumb is during a drag, and otherwise null. */
    draft: number | null;
    /** Null takes back a drag that was cancelled. */
    onDrag: (latitudeDeg: number | null) => void;
    /** A drag was released, or a key or a screen reader moved the thumb. */
    onCommit: (latitudeDeg: number) => void;
}
