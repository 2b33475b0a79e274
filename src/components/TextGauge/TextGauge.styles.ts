import { StyleSheet } from 'react-native';

// Near the size of the text that it stands for, since Android enlarges small type the most.
export const LINE_HEIGHT = 16;

export const styles = StyleSheet.create({
    gauge: {
        position: 'absolute',
        left: 0,
        right: 0,
        fontSize: 13,
        lineHeight: LINE_HEIGHT,
        opacity: 0,
        pointerEvents: 'none',
    },
});
