import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    group: { gap: spacing.tight },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
    field: { flexGrow: 1, flexShrink: 1, gap: spacing.tight },
    message: { fontWeight: 'bold', color: colors.text },
    problem: { color: colors.wrong },
});
