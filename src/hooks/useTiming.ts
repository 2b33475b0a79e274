import { ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';
import { useIsMotionReduced } from './useIsMotionReduced';

/** A frame's time can be earlier than the start of its animation, which must not then run backwards. */
function easeOut(progress: number): number {
    'worklet';
    return 1 - (1 - Math.max(0, progress)) ** 3;
}

const JUMP: WithTimingConfig = { duration: 0, reduceMotion: ReduceMotion.Always };

/** The timing of every animation. */
export function useTiming(duration: number = 160): WithTimingConfig {
    const isReduced = useIsMotionReduced();
    return isReduced ? JUMP : { duration, easing: easeOut, reduceMotion: ReduceMotion.Never };
}
