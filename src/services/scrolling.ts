import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

type ScrollRef = RefObject<ScrollView | null>;

const secondTries = new WeakMap<ScrollRef, ReturnType<typeof setTimeout>>();

/** Android clamps a scroll to the content as it was before this task, so it is made again in the next. */
export function scrollTo(view: ScrollRef, y: number, animated: boolean = false): void {
    const scroll = (): void => view.current?.scrollTo({ y: Math.max(0, y), animated });
    // An earlier scroll's second try would undo this one.
    clearTimeout(secondTries.get(view));
    scroll();
    if (y > 0) {
        secondTries.set(view, setTimeout(scroll));
    }
}
