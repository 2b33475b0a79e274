import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/tokens';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    pill: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: sizes.target / 2,
        backgroundColor: colors.card,
    },
    title: { flex: 1, borderRadius: radii.field },
});
