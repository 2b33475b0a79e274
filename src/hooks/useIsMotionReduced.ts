import { AccessibilityInfo } from 'react-native';
import {
    Easing,
    ReduceMotion,
    useReducedMotion,
    type WithTimingConfig,
} from 'react-native-reanimated';
import { create } from 'zustand';

// Reanimated reads the system's setting only once, at launch.
const useChangedSetting = create<{ isReduced: boolean | null }>(() => ({ isReduced: null }));
AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) =>
    useChangedSetting.setState({ isReduced }),
);

export function useIsMotionReduced(): boolean {
    const atLaunch = useReducedMotion();
    return useChangedSetting().isReduced ?? atLaunch;
}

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
