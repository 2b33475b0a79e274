import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        minHeight: sizes.header,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.gap,
        paddingHorizontal: spacing.edge,
    },
    title: { flexShrink: 1, marginRight: 'auto' },
    content: { flexGrow: 1, gap: spacing.gap, padding: spacing.edge, paddingTop: spacing.tight },
    // The content itself must take the touch, or iOS would not scroll.
    inert: { pointerEvents: 'box-only' },
});
