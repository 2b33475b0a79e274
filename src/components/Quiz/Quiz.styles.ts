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

    window: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.edge },
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 360,
        maxHeight: '85%',
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.card,
        backgroundColor: colors.raised,
    },
    content: { gap: spacing.edge, padding: 20 },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.gap,
    },
});
