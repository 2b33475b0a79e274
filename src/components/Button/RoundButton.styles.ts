import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/tokens';

export const styles = StyleSheet.create({
    button: {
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
