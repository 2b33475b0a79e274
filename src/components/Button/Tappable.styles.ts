import { StyleSheet } from 'react-native';
import { sizes } from '@/tokens';

export const styles = StyleSheet.create({
    // Clipping keeps Android's ripple inside rounded corners.
    target: { minHeight: sizes.target, overflow: 'hidden' },
    pressed: { opacity: 0.7 },
});
