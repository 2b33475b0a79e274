import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    link: { color: colors.accentText },

    pager: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    pill: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: sizes.target / 2,
        backgroundColor: colors.card,
    },
    pagerTitle: { flex: 1, borderRadius: radii.field },

    notes: { flexDirection: 'row', minHeight: spacing.edge },
    noteLines: { fontSize: 13, lineHeight: 17 },
    // The target is a thumb high, though the line takes less room.
    hemisphere: { justifyContent: 'center', marginVertical: -spacing.gap },

    list: { gap: 0, paddingBottom: 0 },
    springs: { marginBottom: -spacing.gap },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    tappableRow: { paddingVertical: 6 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    strongest: { paddingVertical: 1 },

    explanation: { gap: 0, paddingVertical: 0 },
    paragraph: { marginBottom: spacing.gap, lineHeight: 19, color: colors.text },
});
