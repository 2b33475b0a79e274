import { StyleSheet } from 'react-native';
import { colors } from '@/tokens';

export const styles = StyleSheet.create({
    newBest: { color: colors.accentText },
});
