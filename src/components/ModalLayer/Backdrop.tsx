import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { acceptPress } from '@/services/doubleTaps';
import { styles } from './ModalLayer.styles';

interface BackdropProps {
    onPress: () => void;
}

// With any tab index at all, even −1, the browser dialog's focus trap would stop here.
const NO_TAB_INDEX = null as unknown as undefined;

/** The dimmed area around a dialog. Keyboards and screen readers use the dialog's own button. */
export default function Backdrop({ onPress }: BackdropProps): ReactElement {
    return (
        <Pressable
            aria-hidden
            accessible={false}
            tabIndex={NO_TAB_INDEX}
            testID="backdrop"
            onPress={(tap) => acceptPress(tap) && onPress()}
            style={styles.backdrop}
        />
    );
}
