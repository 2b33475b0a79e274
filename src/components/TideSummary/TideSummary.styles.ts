import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

const THICKNESS = 8;

export const styles = StyleSheet.create({
    summary: { gap: spacing.tight },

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
