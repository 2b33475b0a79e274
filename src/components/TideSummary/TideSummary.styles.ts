import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    summary: { gap: spacing.tight },
    chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
});
