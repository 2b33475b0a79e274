import { AccessibilityInfo } from 'react-native';
import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';
import { create } from 'zustand';

/** The timing of every animation. Under reduced motion each one jumps to its end. */
export const useTiming = create<WithTimingConfig>(() => ({
    duration: 220,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.System,
}));

// Reanimated reads the system's setting only once, at launch.
AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => {
    useTiming.setState({ reduceMotion: isReduced ? ReduceMotion.Always : ReduceMotion.Never });
});
