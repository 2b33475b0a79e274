import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard's focus to a view, and with it the screen reader's. */
export function moveFocusTo(target: RefObject<View | null>): void {
    target.current?.focus();
}
