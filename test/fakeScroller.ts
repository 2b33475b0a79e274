// Stands in for a ScrollView's native side. Android runs a scroll before the mounts of its frame,
// and clamps it to the content as it was (MountItemDispatcher.kt, ReactScrollView.java).
import { Platform } from 'react-native';
import { isDraggable } from './fakeTouches';

/** Its content starts as tall as the view. */
export function fakeScroller(view) {
    let furthest = 0;
    const scroller = {
        offset: 0,
        growBy(height: number) {
            const mount = () => (furthest += height);
            if (Platform.OS === 'android') setTimeout(mount);
            else mount();
        },
        /** A finger's scroll. */
        dragTo(y: number) {
            if (isDraggable(view)) view.instance.scrollTo({ y });
        },
    };
    view.instance.scrollTo = ({ y }) => (scroller.offset = Math.min(y, furthest));
    return scroller;
}
