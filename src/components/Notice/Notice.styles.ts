import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    notice: { alignItems: 'center', paddingVertical: 25 },
});
