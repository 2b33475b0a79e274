import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;

interface LastTap {
    /** Where a tap landed, for as long as a second could follow it. */
    point: { x: number; y: number } | null;
    /** What was there has changed since, so a second tap would hit something else. */
    isShielded: boolean;
}

export const useLastTap = create<LastTap>(() => ({ point: null, isShielded: false }));

let forgetTimer: ReturnType<typeof setTimeout> | undefined;

export function recordTap(tap: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = tap.nativeEvent;
    // A press by keyboard or screen reader has no position.
    useLastTap.setState({ point: x ? { x, y } : null, isShielded: false });
    clearTimeout(forgetTimer);
    forgetTimer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_MS);
}

export function shieldLastTap(): void {
    useLastTap.setState({ isShielded: true });
}
