import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    card: { borderRadius: radii.card, backgroundColor: colors.card },
    title: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: spacing.gap,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.card,
    },
    paragraphs: { gap: spacing.gap, padding: spacing.edge, paddingTop: 0 },
    paragraph: { lineHeight: 19, color: colors.text },
});
