import { type ReactElement, useState } from 'react';
import { Text, TextInput, View } from 'react-native';
import { FIRST_YEAR, LAST_YEAR, readYear } from '@/calendar/years';
import RoundButton from '@/components/Button/RoundButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, layout, typography } from '@/tokens';
import type { CalendarMonth } from '@/types/calendar';
import MonthButtons from './MonthButtons';
import { styles } from './MonthPicker.styles';

interface MonthFormProps {
    /** The month that the Calendar is on. */
    shown: CalendarMonth;
    onChoose: (month: CalendarMonth) => void;
}

const RANGE = `${FIRST_YEAR} to ${LAST_YEAR}`;

export default function MonthForm({ shown, onChoose }: MonthFormProps): ReactElement {
    const [text, setText] = useState(String(shown.year));
    const [wasRefused, setRefused] = useState(false);
    const year = readYear(text);
    // A year that is still being typed is no mistake until someone tries to use it.
    const hasProblem = year === null && (wasRefused || text.trim().length >= 4);
    const message = hasProblem ? `Enter a year from ${RANGE}` : null;
    useAnnouncement(message);

    function type(typed: string): void {
        setText(typed);
        setRefused(false);
    }

    function step(by: number): void {
        return year === null ? setRefused(true) : type(String(year + by));
    }

    function choose(month: number): void {
        return year === null ? setRefused(true) : onChoose({ year, month });
    }

    return (
        <>
            <View>
                <View style={styles.yearRow}>
                    <RoundButton
                        quiet
                        icon="chevron-back"
                        label="Previous year"
                        disabled={year === FIRST_YEAR}
                        onPress={() => step(-1)}
                    />
                    <TextInput
                        aria-label="Year"
                        aria-invalid={hasProblem}
                        value={text}
                        onChangeText={type}
                        onSubmitEditing={() => choose(shown.month)}
                        blurOnSubmit={false}
                        inputMode="numeric"
                        autoComplete="off"
                        keyboardAppearance="dark"
                        selectTextOnFocus
                        selectionColor={colors.accentMuted}
                        maxFontSizeMultiplier={2}
                        style={[typography.title, styles.year, hasProblem && styles.badYear]}
                    />
                    <RoundButton
                        quiet
                        icon="chevron-forward"
                        label="Next year"
                        disabled={year === LAST_YEAR}
                        onPress={() => step(1)}
                    />
                </View>
                {/* The message takes the hint's place, so that nothing below it moves. */}
                <Text
                    key={String(hasProblem)}
                    role={message ? 'alert' : undefined}
                    style={[typography.note, layout.centredText, hasProblem && styles.problem]}
                >
                    {message ?? `Type any year from ${RANGE}`}
                </Text>
            </View>
            <MonthButtons current={year === shown.year ? shown.month : null} onChoose={choose} />
        </>
    );
}
