import type { View } from 'react-native';

/** Moves the keyboard's focus to a view, and with it the screen reader's. */
export function moveFocusTo(view: View | null): void {
    view?.focus();
}
