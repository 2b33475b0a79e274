import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    question: { alignItems: 'center', gap: spacing.gap },
    options: { gap: spacing.gap },
    progress: { alignSelf: 'stretch' },
});
