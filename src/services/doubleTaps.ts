import type { GestureResponderEvent } from 'react-native';

/** A little over the 300 ms that Android waits for the second tap of a pair. */
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 30;

let touchedAt = 0;
let firstTap: { x: number; y: number; releasedAt: number } | null = null;

/** For the app's root, since in a browser a touch can begin on one view and press another. */
export function noteTouchStart({ timeStamp }: { timeStamp: number }): void {
    touchedAt = timeStamp;
}

/** Counts a press, unless it is the second tap of a pair and so may have landed on something new. */
export function acceptPress(press: GestureResponderEvent, isRepeatable: boolean = false): boolean {
    // A press by key or by TalkBack has no place, and perhaps no native event.
    const { pageX: x, pageY: y } = press.nativeEvent ?? {};
    const isSecondTap =
        firstTap !== null &&
        touchedAt > firstTap.releasedAt &&
        touchedAt <= firstTap.releasedAt + DOUBLE_TAP_MS &&
        Math.hypot(x - firstTap.x, y - firstTap.y) <= DOUBLE_TAP_POINTS;
    if (!isSecondTap) {
        firstTap = (x || y) && !isRepeatable ? { x, y, releasedAt: press.timeStamp } : null;
    }
    return !isSecondTap;
}
