import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Android clamps a scroll to the content as it was before this task, so it is made again in the next. */
export function scrollTo(
    view: RefObject<ScrollView | null>,
    y: number,
    animated: boolean = false,
): void {
    const scroll = (): void => view.current?.scrollTo({ y: Math.max(0, y), animated });
    scroll();
    if (y > 0) {
        setTimeout(scroll);
    }
}
