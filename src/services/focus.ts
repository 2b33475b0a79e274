import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance, type TextInput } from 'react-native';

/** Moves the screen reader's cursor to a view. */
export function moveFocusTo(target: RefObject<HostInstance | null>): void {
    // The event goes out at once, but a new view is mounted only at the end of this task.
    setTimeout(() => {
        if (target.current) {
            AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
        }
    });
}

export function selectText(field: TextInput | null, length: number): void {
    field?.setSelection(0, length);
}
