import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    // Clipping keeps Android's ripple inside rounded corners.
    target: { minHeight: sizes.target, overflow: 'hidden' },
    pressed: { opacity: 0.7 },

    pill: {
        justifyContent: 'center',
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.pill,
        backgroundColor: colors.card,
    },
    accent: { backgroundColor: colors.accent },
    onAccent: { color: colors.onAccent },

    round: {
        width: sizes.target,
        height: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizes.target / 2,
        backgroundColor: colors.accent,
    },
    grey: { backgroundColor: colors.card },
    disabled: { opacity: 0.4 },
});
