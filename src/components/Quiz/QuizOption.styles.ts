import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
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
});
