import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    button: { flex: 1, justifyContent: 'center', padding: 0 },
});
