import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

const THICKNESS = 8;

export const styles = StyleSheet.create({
    summary: { gap: spacing.tight },
    chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },

    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tight,
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.gap,
        borderRadius: radii.pill,
        backgroundColor: colors.accentTint,
    },
    chipText: { color: colors.text },

    track: {
        height: THICKNESS,
        marginBottom: spacing.tight,
        borderRadius: THICKNESS / 2,
        backgroundColor: colors.screen,
    },
    fill: {
        height: THICKNESS,
        minWidth: THICKNESS,
        borderRadius: THICKNESS / 2,
        backgroundColor: colors.accent,
    },
});
