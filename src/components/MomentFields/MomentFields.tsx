import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';
import type { LocalFields } from '@/calendar/localTime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FutureMoment } from '@/hooks/useFutureMoment';
import { MOMENT_PROBLEM_TEXT, skippedTimeText } from '@/text/momentProblems';
import { typography } from '@/tokens';
import type { ClockReading } from '@/types/calendar';
import { styles } from './MomentFields.styles';
import MomentPicker from './MomentPicker';

interface MomentFieldsProps extends Omit<FutureMoment, 'instant'> {
    reading: ClockReading;
}

const PARTS = [
    { part: 'date', label: 'Date' },
    { part: 'time', label: 'Time' },
] as const;

export default function MomentFields({
    fields,
    problem,
    skippedTime,
    change,
    reading,
}: MomentFieldsProps): ReactElement {
    // Typing stays here until it is finished, so that the prediction does not follow each key.
    const [typed, setTyped] = useState<LocalFields | null>(null);
    const message = problem
        ? MOMENT_PROBLEM_TEXT[problem]
        : skippedTime && skippedTimeText(skippedTime, fields.time, reading.uses24Hours);
    useAnnouncement(message);

    function choose(part: keyof LocalFields, text: string): void {
        setTyped(null);
        change(part, text);
    }

    return (
        <View style={styles.group}>
            <View style={styles.row}>
                {PARTS.map(({ part, label }) => (
                    <View key={part} style={styles.field}>
                        <Text style={typography.note}>{label}</Text>
                        <MomentPicker
                            part={part}
                            label={label}
                            fields={typed ?? fields}
                            reading={reading}
                            onChoose={(text) => choose(part, text)}
                            onType={(text) => setTyped({ ...fields, [part]: text })}
                            onFinish={() => typed && choose(part, typed[part])}
                        />
                    </View>
                ))}
            </View>
            {/* The message takes the hint's place, so that nothing below it moves. */}
            {message && !typed ? (
                <Text
                    key="message"
                    role="alert"
                    style={[typography.note, styles.message, problem && styles.problem]}
                >
                    {message}
                </Text>
            ) : (
                <Text style={typography.note}>
                    {typed ? 'Press Enter when you have finished typing' : 'In your local time'}
                </Text>
            )}
        </View>
    );
}
