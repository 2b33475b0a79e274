import { type FocusEvent, type ReactElement, useRef, useState } from 'react';
import { Platform, Text, TextInput, View } from 'react-native';
import { FIRST_YEAR, LAST_YEAR, readYear } from '@/calendar/years';
import RoundButton from '@/components/Button/RoundButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import { moveFocusTo } from '@/services/focus';
import { colors, typography } from '@/tokens';
import type { CalendarMonth } from '@/types/calendar';
import MonthButtons from './MonthButtons';
import { styles } from './MonthPicker.styles';

interface MonthFormProps {
    /** The month that the Calendar is on. */
    shown: CalendarMonth;
    onChoose: (month: CalendarMonth) => void;
}

const PROBLEM = `Enter a year from ${FIRST_YEAR} to ${LAST_YEAR}`;

/** For that on one line. */
const NEEDED_WIDTH = 190;

// The web's selectTextOnFocus waits for a timer, and so can swallow a quick first digit.
const SELECTS_ON_FOCUS = Platform.select<object>({
    native: { selectTextOnFocus: true },
    web: { onFocus: ({ target }: FocusEvent<HTMLInputElement>) => target.select() },
});

export default function MonthForm({ shown, onChoose }: MonthFormProps): ReactElement {
    const fieldRef = useRef<TextInput>(null);
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    const [text, setText] = useState(String(shown.year));
    const [wasRefused, setRefused] = useState(false);
    const year = readYear(text);
    // A year that is still being typed is no mistake until someone tries to use it.
    const hasProblem = year === null && (wasRefused || text.trim().length >= 4);
    useAnnouncement(hasProblem ? PROBLEM : null);

    function type(typed: string): void {
        setText(typed);
        setRefused(false);
    }

    function refuse(): void {
        setRefused(true);
        fieldRef.current?.focus();
    }

    function step(by: number): void {
        if (year === null) {
            return refuse();
        }
        type(String(year + by));
        // An arrow that becomes disabled would drop the focus.
        if ([FIRST_YEAR, LAST_YEAR].includes(year + by)) {
            moveFocusTo(fieldRef);
        }
    }

    function choose(month: number): void {
        return year === null ? refuse() : onChoose({ year, month });
    }

    return (
        <>
            <View>
                <View style={styles.yearRow}>
                    <RoundButton
                        quiet
                        repeatable
                        icon="chevron-back"
                        label="Previous year"
                        disabled={year === FIRST_YEAR}
                        onPress={() => step(-1)}
                    />
                    <TextInput
                        ref={fieldRef}
                        aria-label="Year"
                        aria-invalid={hasProblem}
                        value={text}
                        onChangeText={type}
                        onSubmitEditing={() => choose(shown.month)}
                        blurOnSubmit={false}
                        inputMode="numeric"
                        autoComplete="off"
                        keyboardAppearance="dark"
                        {...SELECTS_ON_FOCUS}
                        // A refused year is ready to be typed over.
                        selection={wasRefused ? { start: 0, end: text.length } : undefined}
                        selectionColor={colors.accentMuted}
                        maxFontSizeMultiplier={2}
                        style={[typography.title, styles.year, hasProblem && styles.badYear]}
                    />
                    <RoundButton
                        quiet
                        repeatable
                        icon="chevron-forward"
                        label="Next year"
                        disabled={year === LAST_YEAR}
                        onPress={() => step(1)}
                    />
                </View>
                <View style={styles.message}>
                    {gauge}
                    {/* Blank lines keep the message's place, so that it moves no month under a finger. */}
                    <Text aria-hidden style={typography.note}>
                        {isCrowded ? '\u00A0\n\u00A0' : '\u00A0'}
                    </Text>
                    {hasProblem && (
                        <Text role="alert" style={[typography.note, styles.problem]}>
                            {PROBLEM}
                        </Text>
                    )}
                </View>
            </View>
            <MonthButtons current={year === shown.year ? shown.month : null} onChoose={choose} />
        </>
    );
}
