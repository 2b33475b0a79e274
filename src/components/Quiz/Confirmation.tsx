import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import PillButton from '@/components/Button/PillButton';
import Dialog from '@/components/Dialog/Dialog';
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
    onHidden?: () => void;
}

export default function Confirmation({
    visible,
    question,
    consequence,
    answers,
    onClose,
    onHidden,
}: ConfirmationProps): ReactElement {
    return (
        <Dialog visible={visible} title={question} onClose={onClose} onHidden={onHidden}>
            <Text style={typography.body}>{consequence}</Text>
            {/* The safe answer is first, and so has the focus. */}
            <View style={styles.buttons}>
                <PillButton style={styles.answer} quiet text="Cancel" onPress={onClose} />
                {answers.map(({ text, onChoose }, place) => (
                    <PillButton
                        style={styles.answer}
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
        </Dialog>
    );
}
