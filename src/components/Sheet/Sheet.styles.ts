import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    window: { flex: 1, justifyContent: 'flex-end' },
    panel: {
        flexShrink: 1,
        overflow: 'hidden',
        borderTopLeftRadius: radii.pill,
        borderTopRightRadius: radii.pill,
        backgroundColor: colors.raised,
    },
    closing: { pointerEvents: 'none' },
    header: { paddingHorizontal: spacing.edge, paddingBottom: spacing.gap },
    handle: {
        width: 40,
        height: 4,
        alignSelf: 'center',
        marginVertical: 8,
        borderRadius: 2,
        backgroundColor: colors.secondaryText,
    },
    body: { flex: 1 },
    content: { gap: spacing.gap },
    // A browser keeps for itself any touch that it may scroll by. These leave it the vertical
    // ones, and at the top only those that move further into the content. They are on separate
    // views, so that a browser which does not know the second still obeys the first.
    scrollsVertically: { touchAction: 'pan-y' },
    scrollsOnlyOnward: { touchAction: 'pan-down' },
});
