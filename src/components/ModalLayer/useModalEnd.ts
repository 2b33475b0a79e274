import { type RefCallback, useEffectEvent, useLayoutEffect, useReducer } from 'react';
import type { View } from 'react-native';

/**
 * Calls `onEnd` when a Modal has gone, which it knows by the ref that it gives for a view of the
 * content. Android has no onDismiss, and a browser's comes late enough for a tap to get in first.
 */
export function useModalEnd(isVisible: boolean, onEnd?: () => void): RefCallback<View> {
    const [mountChanges, countMountChange] = useReducer((count: number) => count + 1, 0);
    const hasBeenShown = mountChanges > 0;
    const reportIfGone = useEffectEvent(() => hasBeenShown && !isVisible && onEnd?.());
    useLayoutEffect(() => void reportIfGone(), [mountChanges]);
    return countMountChange;
}
