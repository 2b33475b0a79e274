import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tight,
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.gap,
        borderRadius: radii.pill,
        backgroundColor: colors.accentTint,
    },
    text: { color: colors.text },
});
