import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    ends: { marginTop: -spacing.gap, pointerEvents: 'none' },
    slider: { height: sizes.target },
});
