import type { RefObject } from 'react';
import type { HostInstance, TextInput } from 'react-native';

/** Moves the keyboard's focus to a view, and with it the screen reader's. */
export function moveFocusTo(target: RefObject<HostInstance | null>): void {
    target.current?.focus();
}

/** In a browser a TextInput is its element. */
export function selectText(field: TextInput | null, length: number): void {
    (field as unknown as HTMLInputElement | null)?.setSelectionRange(0, length);
}
