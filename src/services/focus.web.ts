import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

/** Moves the keyboard's focus to a view, and with it the screen reader's. */
export function moveFocusTo(target: RefObject<HostInstance | null>): void {
    target.current?.focus();
}
