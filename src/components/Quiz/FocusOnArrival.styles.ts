import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    group: { outlineOffset: 3 },
});
