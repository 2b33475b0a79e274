// Stands in for a ScrollView's native side. Android runs a scroll before the mounts of its frame,
// and clamps it to the content as it was (MountItemDispatcher.kt, ReactScrollView.java).
import { Platform } from 'react-native';

/** Its content starts as tall as the view. */
export function fakeScroller({ instance }) {
    let furthest = 0;
    const scroller = {
        offset: 0,
        growBy(height: number) {
            const mount = () => (furthest += height);
            if (Platform.OS === 'android') setTimeout(mount);
            else mount();
        },
    };
    instance.scrollTo = ({ y }) => (scroller.offset = Math.min(y, furthest));
    return scroller;
}
