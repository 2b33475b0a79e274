import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

const THICKNESS = 8;

export const styles = StyleSheet.create({
    summary: { gap: spacing.tight },
    beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    band: { alignItems: 'flex-end', gap: 3 },
    bandBelow: { alignItems: 'flex-start' },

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
