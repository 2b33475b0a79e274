import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const CELL_BORDER = 2;

export const styles = StyleSheet.create({
    grid: { flexGrow: 1, alignSelf: 'center' },

    weekdays: { flexDirection: 'row', marginBottom: spacing.tight },
    weekday: { flex: 1, minWidth: 0, textAlign: 'center' },

    // The cells are sized from this view's height, so they must not add to it.
    weeks: { flexGrow: 1 },
    cells: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', flexWrap: 'wrap' },
    discs: { position: 'absolute', pointerEvents: 'none' },

    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        // The gap between cells is each one's border, so that it still takes a tap.
        borderWidth: CELL_BORDER,
        borderColor: colors.screen,
        borderRadius: 12,
        backgroundColor: colors.card,
    },
    today: { borderColor: colors.accent },
});
