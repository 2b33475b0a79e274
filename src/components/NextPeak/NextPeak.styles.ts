import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: spacing.gap,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    lines: { flex: 1, gap: 2 },
});
