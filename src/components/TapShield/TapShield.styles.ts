import { StyleSheet } from 'react-native';
import { sizes } from '@/tokens';

export const styles = StyleSheet.create({
    shield: {
        position: 'absolute',
        width: sizes.target,
        height: sizes.target,
        margin: -sizes.target / 2,
    },
});
