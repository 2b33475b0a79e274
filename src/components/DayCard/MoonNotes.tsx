import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { typography } from '@/tokens';
import { styles } from './DayCard.styles';

interface MoonNotesProps {
    notes: string[];
}

/** For the exact time on two lines, and either of the other notes on one. */
const NEEDED_WIDTH = 175;

const THREE_LINES = '\u00A0\n\u00A0\n\u00A0';

/** Keeps room for the most notes that a day has, so that nothing moves from day to day, unless room is short. */
export default function MoonNotes({ notes }: MoonNotesProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View style={styles.notes}>
            {gauge}
            <Text testID="day-card-notes" style={[typography.note, styles.noteLines, styles.fill]}>
                {notes.join('\n')}
            </Text>
            {!isCrowded && (
                <Text aria-hidden style={styles.noteLines}>
                    {THREE_LINES}
                </Text>
            )}
        </View>
    );
}
