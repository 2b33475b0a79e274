import { StyleSheet } from 'react-native';
import { colors } from '@/tokens';

export const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
});
