import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Backdrop from '@/components/ModalLayer/Backdrop';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import { layout, spacing, typography } from '@/tokens';
import { styles } from './Dialog.styles';

interface DialogProps {
    visible: boolean;
    title: string;
    /** At the right of the title. */
    action?: ReactNode;
    /** Puts it at the top of the window, clear of a phone's keyboard. */
    hasTextField?: boolean;
    onClose: () => void;
    onHidden?: () => void;
    children: ReactNode;
}

/** Our own dialog, since `Alert.alert` does nothing in a browser. */
export default function Dialog({
    visible,
    title,
    action,
    hasTextField,
    onClose,
    onHidden,
    children,
}: DialogProps): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    const margins = { marginTop: top + spacing.edge, marginBottom: bottom + spacing.edge };
    return (
        <ModalLayer visible={visible} label={title} onRequestClose={onClose} onHidden={onHidden}>
            <Backdrop onPress={onClose} />
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.window, !hasTextField && styles.centred]}
            >
                <ScrollView
                    // Otherwise the first tap on a button would only put the keyboard away.
                    keyboardShouldPersistTaps="handled"
                    style={[styles.dialog, margins]}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.header}>
                        <Text
                            role="heading"
                            aria-level={2}
                            style={[typography.title, layout.shrink]}
                        >
                            {title}
                        </Text>
                        {action}
                    </View>
                    {children}
                </ScrollView>
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}
