import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    // It takes the card's padding to keep each day a thumb wide, and wraps under large text.
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginHorizontal: -spacing.edge,
    },
    day: {
        flexGrow: 1,
        flexBasis: 0,
        alignItems: 'center',
        gap: 2,
        paddingTop: spacing.tight,
        paddingBottom: 8,
        borderTopLeftRadius: radii.field,
        borderTopRightRadius: radii.field,
    },
    unmarkedDay: { borderRadius: radii.field },
    wideDay: { flexGrow: 0, flexBasis: '24.9%' },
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
    /** Underlines the days of the biggest tides, and stands beside their list as its key. */
    mark: { height: 3, backgroundColor: colors.accentText },
    underDay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    key: { width: 18 },
});
