import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    week: { flexDirection: 'row' },
});
