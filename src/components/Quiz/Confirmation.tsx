import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Backdrop from '@/components/ModalLayer/Backdrop';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import { typography } from '@/tokens';
import { styles } from './Quiz.styles';

interface ConfirmationProps {
    visible: boolean;
    question: string;
    consequence: string;
    /** The answers other than Cancel, with the main one last. */
    answers: { text: string; onChoose: () => void }[];
    /** Called for every answer, before its `onChoose`. */
    onClose: () => void;
}

/** Our own dialog, since `Alert.alert` does nothing in a browser. */
export default function Confirmation({
    visible,
    question,
    consequence,
    answers,
    onClose,
}: ConfirmationProps): ReactElement {
    return (
        <ModalLayer visible={visible} label={question} onRequestClose={onClose}>
            <View style={styles.window}>
                <Backdrop onPress={onClose} />
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <Text role="heading" aria-level={2} style={typography.title}>
                        {question}
                    </Text>
                    <Text style={typography.body}>{consequence}</Text>
                    {/* The safe answer is first, and so has the focus. */}
                    <View style={styles.buttons}>
                        <PillButton quiet text="Cancel" onPress={onClose} />
                        {answers.map(({ text, onChoose }, place) => (
                            <PillButton
                                key={text}
                                quiet={place < answers.length - 1}
                                text={text}
                                onPress={() => {
                                    onClose();
                                    onChoose();
                                }}
                            />
                        ))}
                    </View>
                </ScrollView>
            </View>
        </ModalLayer>
    );
}
