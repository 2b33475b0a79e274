import { StyleSheet } from 'react-native';
import { sizes } from '@/tokens';

export const styles = StyleSheet.create({
    slider: { height: sizes.target },
});
