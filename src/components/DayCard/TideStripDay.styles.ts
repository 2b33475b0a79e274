import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/tokens';

export const styles = StyleSheet.create({
    day: {
        minWidth: '14.25%',
        alignItems: 'center',
        gap: 2,
        paddingVertical: spacing.tight,
        paddingHorizontal: 3,
        borderRadius: radii.field,
    },
    wideDay: { minWidth: '24.9%' },
    chosenDay: { backgroundColor: colors.raised },
    bar: { width: 24, borderRadius: 4, backgroundColor: colors.accentMuted },
    chosenBar: { backgroundColor: colors.accent },
    hollowBar: {
        borderWidth: 1,
        borderColor: colors.secondaryText,
        backgroundColor: 'transparent',
    },
    date: { textAlign: 'center' },
    chosenText: { fontWeight: 'bold', color: colors.text },
});
