import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

const GAP = 8;

export const styles = StyleSheet.create({
    header: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    fill: { flex: 1 },
    today: { marginRight: 'auto' },
    besideCaret: { marginRight: 20 },
    caret: {
        width: 9,
        height: 9,
        marginRight: 3,
        marginBottom: 4,
        borderRightWidth: 2,
        borderBottomWidth: 2,
        borderColor: colors.text,
        transform: [{ rotate: '45deg' }],
    },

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
    problem: { color: colors.wrong },

    months: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
    monthPlace: { padding: 3 },
    month: { flexGrow: 1, paddingHorizontal: 0 },
});
