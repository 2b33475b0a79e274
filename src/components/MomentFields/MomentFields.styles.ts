import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    group: { gap: spacing.tight },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
    field: { flexGrow: 1, flexShrink: 1, gap: spacing.tight },
    message: { fontWeight: 'bold', color: colors.text },
    problem: { color: colors.wrong },

    compactPicker: { minHeight: sizes.target, alignSelf: 'flex-start' },
    dialogButton: {
        justifyContent: 'center',
        paddingHorizontal: spacing.gap,
        borderRadius: radii.field,
        backgroundColor: colors.card,
    },
});
