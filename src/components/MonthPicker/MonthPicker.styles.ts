import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    yearRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.edge,
        marginBottom: spacing.tight,
    },
    year: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.target,
        borderWidth: 1,
        borderColor: colors.secondaryText,
        borderRadius: radii.field,
        backgroundColor: colors.card,
        textAlign: 'center',
    },
    badYear: { borderColor: colors.wrong },
    message: { flexDirection: 'row' },
    problem: { flex: 1, textAlign: 'center', color: colors.wrong },

    months: { flexDirection: 'row', flexWrap: 'wrap', margin: -3, marginTop: -8 },
    monthPlace: { padding: 3 },
    month: { flexGrow: 1, paddingHorizontal: 0 },
});
