import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    beside: { flexDirection: 'row', alignItems: 'center', gap: spacing.edge },
    stacked: { gap: spacing.gap },
    besideDisc: { position: 'absolute', right: 0 },
    disc: { alignItems: 'flex-start' },
    fill: { flex: 1 },
    centred: { alignItems: 'center' },
    percent: { flexDirection: 'row', alignItems: 'baseline' },
});
