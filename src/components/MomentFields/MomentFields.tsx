import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MomentProblem } from '@/almanac/futureMoment';
import MomentPicker from '@/components/MomentPicker/MomentPicker';
import type { MomentPickerProps } from '@/components/MomentPicker/MomentPicker.types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MOMENT_PROBLEM_TEXT } from '@/text/momentProblems';
import { typography } from '@/tokens';
import { styles } from './MomentFields.styles';

interface MomentFieldsProps extends Pick<MomentPickerProps, 'fields' | 'reading' | 'onChange'> {
    problem: MomentProblem | null;
}

const PARTS = [
    { part: 'date', label: 'Date' },
    { part: 'time', label: 'Time' },
] as const;

export default function MomentFields({ problem, ...picker }: MomentFieldsProps): ReactElement {
    const message = problem && MOMENT_PROBLEM_TEXT[problem];
    useAnnouncement(message);
    return (
        <View style={styles.group}>
            <View style={styles.row}>
                {PARTS.map(({ part, label }) => (
                    <View key={part} style={styles.field}>
                        <Text style={typography.note}>{label}</Text>
                        <MomentPicker {...picker} part={part} label={label} />
                    </View>
                ))}
            </View>
            {/* The message takes the hint's place, so that nothing below it moves. */}
            {message ? (
                <Text key="problem" role="alert" style={[typography.note, styles.problem]}>
                    {message}
                </Text>
            ) : (
                <Text style={typography.note}>In your local time</Text>
            )}
        </View>
    );
}
