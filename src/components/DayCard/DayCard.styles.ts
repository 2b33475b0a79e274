import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    pill: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: sizes.target / 2,
        backgroundColor: colors.card,
    },
    pagerTitle: { flex: 1, borderRadius: radii.field },

    event: { gap: 2 },
    localTime: { textAlign: 'right' },

    // It takes some of the card's padding to keep each day a thumb wide, and wraps under large text.
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginHorizontal: -spacing.gap,
    },

    day: {
        minWidth: '14.25%',
        alignItems: 'center',
        gap: 2,
        paddingVertical: spacing.tight,
        paddingHorizontal: 3,
        borderRadius: radii.field,
    },
    wideDay: { minWidth: '24.9%' },
    chosenDay: { backgroundColor: colors.raised },
    bar: { width: 24, borderRadius: 4, backgroundColor: colors.accentMuted },
    chosenBar: { backgroundColor: colors.accent },
    hollowBar: {
        borderWidth: 1,
        borderColor: colors.secondaryText,
        backgroundColor: 'transparent',
    },
    date: { textAlign: 'center' },
    chosenText: { fontWeight: 'bold', color: colors.text },

    peak: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginBottom: -spacing.gap,
        paddingVertical: spacing.tight,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },

    foldOut: { borderRadius: radii.card, backgroundColor: colors.card },
    foldOutTitle: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: spacing.gap,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.card,
    },
    paragraphs: { gap: spacing.gap, padding: spacing.edge, paddingTop: 0 },
    paragraph: { lineHeight: 19, color: colors.text },
});
