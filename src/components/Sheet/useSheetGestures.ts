import {
    type ComposedGesture,
    Gesture,
    type NativeGesture,
    type PanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTiming } from '@/hooks/useTiming';
import { cancelPress } from '@/services/presses';

export interface SheetGestureHandlers {
    onRequestClose: () => void;
    /** 1 for a swipe to the left, which brings in what comes next; −1 for one to the right. */
    onSwipe: (step: number) => void;
}

interface SheetGestures {
    gestures: { header: ComposedGesture; body: ComposedGesture; scroll: NativeGesture };
    /** How far the finger has pulled the sheet down. */
    pull: SharedValue<number>;
    /** How far the content has followed a sideways swipe. */
    sway: SharedValue<number>;
}

// Distances are in points and speeds in points a second.
const SLOP = 10;
const CLOSE_DISTANCE = 120;
const SWIPE_DISTANCE = 50;
const FLICK_DISTANCE = 30;
const FLICK_SPEED = 700;
const SWAY_PER_POINT = 0.25;

/** Whether a drag went far enough, or ended in a flick, and was not being taken back. */
function isDecisive(distance: number, speed: number, farEnough: number): boolean {
    'worklet';
    return speed > FLICK_SPEED
        ? distance > FLICK_DISTANCE
        : speed > -FLICK_SPEED && distance > farEnough;
}

/** All of these run on the UI thread; React hears of one only when it ends. */
export function useSheetGestures(
    isAtTop: boolean,
    { onRequestClose, onSwipe }: SheetGestureHandlers,
): SheetGestures {
    const timing = useTiming();
    const pull = useSharedValue(0);
    const sway = useSharedValue(0);

    const drag = (testId: string): PanGesture =>
        Gesture.Pan()
            .withTestId(testId)
            .activeOffsetY(SLOP)
            .failOffsetY(-SLOP)
            .onStart(() => scheduleOnRN(cancelPress))
            .onUpdate(({ translationY }) => pull.set(Math.max(0, translationY)))
            .onEnd(({ translationY, velocityY }, completed) => {
                if (completed && isDecisive(translationY, velocityY, CLOSE_DISTANCE)) {
                    scheduleOnRN(onRequestClose);
                } else {
                    pull.set(withTiming(0, timing));
                }
            });

    const swipe = (testId: string): PanGesture =>
        Gesture.Pan()
            .withTestId(testId)
            .activeOffsetX([-SLOP, SLOP])
            .failOffsetY([-SLOP, SLOP])
            .onStart(() => scheduleOnRN(cancelPress))
            .onUpdate(({ translationX }) => sway.set(translationX * SWAY_PER_POINT))
            .onEnd(({ translationX, velocityX }, completed) => {
                const side = Math.sign(translationX);
                if (
                    completed &&
                    isDecisive(side * translationX, side * velocityX, SWIPE_DISTANCE)
                ) {
                    scheduleOnRN(onSwipe, -side);
                }
                sway.set(withTiming(0, timing));
            });

    // Scrolling waits for the other two to fail, so only one of the three ever moves.
    // Android would otherwise end a scroll when the finger crosses into the header.
    const scroll = Gesture.Native().withTestId('scroll').shouldCancelWhenOutside(false);
    const gestures = {
        header: Gesture.Race(drag('header-drag'), swipe('header-swipe')),
        body: Gesture.Race(
            drag('body-drag').enabled(isAtTop).blocksExternalGesture(scroll),
            swipe('body-swipe').blocksExternalGesture(scroll),
        ),
        scroll,
    };

    return { gestures, pull, sway };
}
