import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    window: {
        flex: 1,
        alignItems: 'center',
        paddingHorizontal: spacing.edge,
        pointerEvents: 'box-none',
    },
    centred: { justifyContent: 'center' },
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 360,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.card,
        backgroundColor: colors.raised,
    },
    content: { gap: spacing.gap, padding: spacing.edge },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.gap,
    },
});
