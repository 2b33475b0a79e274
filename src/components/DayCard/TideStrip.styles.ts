import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    // It takes some of the card's padding to keep each day a thumb wide, and wraps under large text.
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginHorizontal: -spacing.gap,
    },
});
