import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
