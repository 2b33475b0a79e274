import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal, Platform, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import DoubleTapGuard from '@/components/DoubleTapGuard/DoubleTapGuard';
import { layout } from '@/tokens';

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
    // Android's Modal has no onDismiss.
    const reportHidden = useEffectEvent(() => onHidden?.());
    useEffect(
        () => (visible && Platform.OS === 'android' ? () => reportHidden() : undefined),
        [visible],
    );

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
            onDismiss={onHidden}
        >
            {/* On Android a Modal is a window of its own, which needs its own gesture root. */}
            <GestureHandlerRootView style={layout.root} {...nativeDialog}>
                {children}
                <DoubleTapGuard />
            </GestureHandlerRootView>
        </Modal>
    );
}
