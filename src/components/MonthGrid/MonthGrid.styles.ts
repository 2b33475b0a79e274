import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    grid: { width: '100%', alignSelf: 'center' },

    weekdays: { flexDirection: 'row', marginBottom: spacing.tight },
    weekday: { flex: 1, minWidth: 0, textAlign: 'center' },

    week: { flexDirection: 'row' },

    // The gap between cells is each one's border, so that it still takes a tap.
    place: { flex: 1, borderWidth: 2, borderColor: colors.screen },
    cell: {
        alignItems: 'center',
        gap: spacing.tight,
        paddingTop: spacing.tight,
        paddingBottom: 8,
        borderRadius: 12,
        backgroundColor: colors.card,
    },
    today: { borderColor: colors.accent },
    selected: { backgroundColor: colors.accent },
    selectedToday: { borderColor: colors.text },
    selectedNumber: { fontWeight: 'bold', color: colors.onAccent },
});
