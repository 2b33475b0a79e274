import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginBottom: -spacing.gap,
        paddingVertical: spacing.tight,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
