import { type ReactElement, useRef, useState } from 'react';
import { Text, TextInput, View } from 'react-native';
import { FIRST_YEAR, isYearInRange, LAST_YEAR, readYear } from '@/calendar/years';
import StepButton from '@/components/Button/StepButton';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { moveFocusTo, selectText } from '@/services/focus';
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

export default function MonthForm({ shown, onChoose }: MonthFormProps): ReactElement {
    const fieldRef = useRef<TextInput>(null);
    const firstMonthRef = useRef<View>(null);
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

    // iOS can skip selectTextOnFocus on a tap, and in a browser it can swallow a quick first digit.
    function selectYear(): void {
        selectText(fieldRef.current, text.length);
    }

    /** Goes on with a good year, and leaves a bad one ready to be typed over. */
    function withYear(goOn: (year: number) => void): void {
        if (year !== null) {
            return goOn(year);
        }
        setRefused(true);
        fieldRef.current?.focus();
        selectYear();
    }

    function goToMonths(): void {
        fieldRef.current?.blur();
        moveFocusTo(firstMonthRef);
    }

    const arrow = {
        quiet: true,
        unit: 'year',
        canStep: (steps: number) => year === null || isYearInRange(year + steps),
        onStep: (step: number) => withYear((from) => type(String(from + step))),
        focusAtLimit: fieldRef,
    };

    return (
        <>
            <View>
                <View style={styles.yearRow}>
                    <StepButton {...arrow} step={-1} />
                    <TextInput
                        ref={fieldRef}
                        aria-label="Year"
                        aria-invalid={hasProblem}
                        value={text}
                        onChangeText={type}
                        onSubmitEditing={() => withYear(goToMonths)}
                        blurOnSubmit={false}
                        inputMode="numeric"
                        // iOS's number pad has no such key unless it is asked for.
                        enterKeyHint="done"
                        autoComplete="off"
                        keyboardAppearance="dark"
                        onFocus={selectYear}
                        selectionColor={colors.accentMuted}
                        maxFontSizeMultiplier={2}
                        style={[typography.title, styles.year, hasProblem && styles.badYear]}
                    />
                    <StepButton {...arrow} step={1} />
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
            <MonthButtons
                current={year === shown.year ? shown.month : null}
                firstRef={firstMonthRef}
                onChoose={(month) => withYear((chosen) => onChoose({ year: chosen, month }))}
            />
        </>
    );
}
