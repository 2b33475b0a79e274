import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Stays at the right when large text gives it a line of its own.
    time: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
