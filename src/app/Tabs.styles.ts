import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    bar: { borderTopWidth: 0, elevation: 0 },
    // Tabs are equal until large text makes a name need more than its quarter. The library copies
    // `flex` to the button inside, where −1 means its own height on every platform.
    item: { flex: -1, flexGrow: 1, flexBasis: 'auto', justifyContent: 'center' },
    label: {
        minWidth: 52,
        // Lets a name run into the button's padding rather than be cut short.
        maxWidth: 200,
        marginHorizontal: -5,
        fontSize: 12,
        // In a browser the navigation theme names a different font from all other text.
        ...Platform.select({ web: { fontFamily: 'System' } }),
    },
});
