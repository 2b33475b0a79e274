import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { canStepMonth } from '@/calendar/months';
import PillButton from '@/components/Button/PillButton';
import StepButton from '@/components/Button/StepButton';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import type { CalendarMonth } from '@/types/calendar';
import { styles } from './MonthHeader.styles';
import MonthTitle from './MonthTitle';

interface MonthHeaderProps extends CalendarMonth {
    titleRef: RefObject<View | null>;
    onPick: () => void;
    onToday: () => void;
    onStep: (step: number) => void;
}

/** For the longest English title and the three buttons on one row. */
const NEEDED_WIDTH = 325;

/** Its layout comes from the width and the text size alone, so no month can move a button. */
export default function MonthHeader({
    year,
    month,
    titleRef,
    onPick,
    onToday,
    onStep,
}: MonthHeaderProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    const canStep = (steps: number): boolean => canStepMonth({ year, month }, steps);
    const arrow = { unit: 'month', canStep, onStep, focusAtLimit: titleRef };

    return (
        <View testID="month-header" style={[styles.header, !isCrowded && styles.row]}>
            {gauge}
            <View style={!isCrowded && styles.fill}>
                <MonthTitle ref={titleRef} year={year} month={month} onPress={onPick} />
            </View>
            <View style={styles.row}>
                <PillButton
                    quiet
                    repeatable
                    text="Today"
                    label="Go to today"
                    onPress={onToday}
                    style={styles.today}
                />
                <StepButton {...arrow} step={-1} />
                <StepButton {...arrow} step={1} />
            </View>
        </View>
    );
}
