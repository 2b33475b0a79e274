import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    grid: { width: '100%', alignSelf: 'center' },
    week: { flexDirection: 'row' },
    place: { flex: 1, flexDirection: 'row' },
});
