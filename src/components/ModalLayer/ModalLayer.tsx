import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '@/tokens';
import { useModalEnd } from './useModalEnd';

interface ModalLayerProps {
    visible: boolean;
    /** The dialog's name. */
    label: string;
    /** Android's back button, Escape, or VoiceOver's escape gesture. */
    onRequestClose: () => void;
    onShow?: () => void;
    onHidden?: () => void;
    children: ReactNode;
}

/** A named, transparent dialog over the whole window. */
export default function ModalLayer({
    visible,
    label,
    onRequestClose,
    onShow,
    onHidden,
    children,
}: ModalLayerProps): ReactElement {
    // StrictMode tries an unmount while it is visible, after which a browser's Modal must render again.
    'use no memo';

    const endWatcherRef = useModalEnd(visible, onHidden);

    // In a browser the Modal itself is the dialog. On a phone it ignores these props.
    const nativeDialog = Platform.select<ViewProps>({
        native: {
            role: 'dialog',
            accessibilityLabel: label,
            accessibilityViewIsModal: true,
            onAccessibilityEscape: onRequestClose,
        },
    });

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={visible}
            aria-label={Platform.select({ web: label })}
            onRequestClose={onRequestClose}
            onShow={onShow}
        >
            {/* On Android a Modal is a window of its own, which needs its own gesture root. */}
            <GestureHandlerRootView style={layout.root} {...nativeDialog}>
                {children}
                <View ref={endWatcherRef} />
            </GestureHandlerRootView>
        </Modal>
    );
}
