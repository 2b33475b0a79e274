import { StyleSheet } from 'react-native';
import { spacing } from '@/tokens';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginBottom: spacing.tight },
    name: { flex: 1, minWidth: 0, textAlign: 'center' },
});
