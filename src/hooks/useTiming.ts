import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';
import { useIsMotionReduced } from './useIsMotionReduced';

const GLIDE: WithTimingConfig = {
    duration: 220,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
};
const JUMP: WithTimingConfig = { reduceMotion: ReduceMotion.Always };

/** The timing of every animation. */
export function useTiming(): WithTimingConfig {
    return useIsMotionReduced() ? JUMP : GLIDE;
}
