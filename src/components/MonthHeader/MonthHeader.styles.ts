import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    header: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
    fill: { flex: 1 },
    today: { marginRight: 'auto', paddingHorizontal: spacing.gap },
    // The caret's corners reach past its box.
    title: { paddingRight: 2 },
    besideCaret: { marginRight: 16 },
    caret: {
        width: 9,
        height: 9,
        marginBottom: 4,
        borderRightWidth: 2,
        borderBottomWidth: 2,
        borderColor: colors.text,
        transform: [{ rotate: '45deg' }],
    },
});
