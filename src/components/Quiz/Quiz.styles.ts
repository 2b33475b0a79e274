import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    focusable: { outlineOffset: 3 },

    question: { alignItems: 'center', gap: spacing.gap },
    options: { gap: spacing.gap },
    progress: { alignSelf: 'stretch' },

    option: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    markedText: { color: colors.onAccent },

    newBest: { color: colors.accentText },

    answer: { flexGrow: 1 },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.gap,
        marginTop: spacing.tight,
    },
});
