import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    snackbar: {
        position: 'absolute',
        alignSelf: 'center',
        maxWidth: '90%',
        paddingVertical: spacing.gap,
        paddingHorizontal: 20,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
        pointerEvents: 'none',
    },
    text: { textAlign: 'center', color: colors.screen },
});
