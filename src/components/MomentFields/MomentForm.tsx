import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FutureMoment } from '@/hooks/useFutureMoment';
import { MOMENT_PROBLEM_TEXT, skippedTimeText } from '@/text/momentProblems';
import { typography } from '@/tokens';
import type { ClockReading } from '@/types/calendar';
import { styles } from './MomentFields.styles';
import type { MomentPickerProps } from './MomentPicker.types';

export interface MomentFieldsProps extends Omit<FutureMoment, 'instant'> {
    reading: ClockReading;
}

interface MomentFormProps extends MomentFieldsProps {
    /** Stands in for the hint and any message. */
    prompt?: string;
    renderField: (props: MomentPickerProps) => ReactElement;
}

const PARTS = [
    { part: 'date', label: 'Date' },
    { part: 'time', label: 'Time' },
] as const;

/** The two labelled fields and the line under them, whatever a platform's field is. */
export default function MomentForm({
    fields,
    problem,
    skippedTime,
    change,
    reading,
    prompt,
    renderField,
}: MomentFormProps): ReactElement {
    const message = problem
        ? MOMENT_PROBLEM_TEXT[problem]
        : skippedTime && skippedTimeText(skippedTime, fields.time, reading.uses24Hours);
    useAnnouncement(message);

    return (
        <View style={styles.group}>
            <View style={styles.row}>
                {PARTS.map(({ part, label }) => (
                    <View key={part} style={styles.field}>
                        <Text style={typography.note}>{label}</Text>
                        {renderField({
                            part,
                            label,
                            fields,
                            reading,
                            onChoose: (text) => change(part, text),
                        })}
                    </View>
                ))}
            </View>
            {/* The message takes the hint's place, so that nothing below it moves. */}
            {message && !prompt ? (
                <Text
                    key="message"
                    role="alert"
                    style={[typography.note, styles.message, problem && styles.problem]}
                >
                    {message}
                </Text>
            ) : (
                <Text style={typography.note}>{prompt ?? 'In your local time'}</Text>
            )}
        </View>
    );
}
