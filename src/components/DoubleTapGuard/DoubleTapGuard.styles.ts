import { StyleSheet } from 'react-native';

/** How far the second tap of a pair may stray from the first. */
const REACH = 48;

export const styles = StyleSheet.create({
    guard: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
