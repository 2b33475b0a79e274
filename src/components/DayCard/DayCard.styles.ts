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

    // Set heights, since a letter from another font would change a line's own.
    pagerDate: { lineHeight: 21, textAlign: 'center' },
    pagerTime: { lineHeight: 16, textAlign: 'center' },

    notes: { flexDirection: 'row', minHeight: spacing.edge },
    noteLines: { fontSize: 13, lineHeight: 17 },
    // The target keeps a finger's slip away from the notes, and takes the empty gap below it.
    hemisphere: {
        alignSelf: 'flex-start',
        marginTop: spacing.gap,
        marginBottom: -spacing.gap,
        paddingTop: spacing.tight,
    },

    shore: { gap: 2, paddingTop: spacing.gap },

    list: { gap: 0, paddingBottom: 0 },
    springs: { marginBottom: -spacing.gap },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    // Two lines still fit the height of one, so a date that wraps moves nothing.
    tappableRow: { paddingVertical: 3 },
    atEnd: { textAlign: 'right' },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    highest: { paddingVertical: 1 },

    explanation: { gap: 0, paddingVertical: 0 },
    paragraph: { marginBottom: spacing.gap, lineHeight: 19, color: colors.text },
});
