// @ts-expect-error The library exports no way to do this, and this file of its build has no types.
import InteractionManager from 'react-native-gesture-handler/lib/module/web/tools/InteractionManager';

/**
 * In a browser Gesture Handler 2.32 keeps the relations of every gesture that was ever mounted. The
 * sheet has the app's only gestures, so all of them can go with it.
 */
export function forgetGestures(): void {
    InteractionManager.instance.reset();
}
