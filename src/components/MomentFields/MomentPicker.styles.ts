import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    compactPicker: { minHeight: sizes.target, alignSelf: 'flex-start' },
    field: {
        justifyContent: 'center',
        paddingHorizontal: spacing.gap,
        borderRadius: radii.field,
        backgroundColor: colors.card,
    },
});
