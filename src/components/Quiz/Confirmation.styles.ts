import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.edge },
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 360,
        maxHeight: '85%',
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.card,
        backgroundColor: colors.raised,
    },
    content: { gap: spacing.edge, padding: 20 },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.gap,
    },
});
