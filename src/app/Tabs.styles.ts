import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    bar: { borderTopWidth: 0, elevation: 0 },
    // Tabs are equal until large text makes a name need more than its quarter.
    item: { flex: 0, flexGrow: 1, flexBasis: 'auto' },
    button: { flex: 1, justifyContent: 'center', padding: 0 },
    label: {
        minWidth: 52,
        fontSize: 12,
        // In a browser the navigation theme names a different font from all other text.
        ...Platform.select({ web: { fontFamily: 'System' } }),
    },
});
