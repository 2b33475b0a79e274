import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    button: {
        justifyContent: 'center',
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.pill,
        backgroundColor: colors.card,
    },
    accent: { backgroundColor: colors.accent },
    onAccent: { color: colors.onAccent },
});
