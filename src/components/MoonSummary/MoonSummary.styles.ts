import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    // With large text the facts drop below the disc.
    beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.edge },
    stacked: { alignItems: 'center', gap: spacing.gap },
    facts: { flexShrink: 1, gap: 2 },
    percent: { flexDirection: 'row', alignItems: 'baseline' },
    centredRow: { justifyContent: 'center' },
});
