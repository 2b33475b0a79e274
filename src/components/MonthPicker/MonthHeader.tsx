import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { canStepMonth } from '@/calendar/months';
import PillButton from '@/components/Button/PillButton';
import RoundButton from '@/components/Button/RoundButton';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import { moveFocusTo } from '@/services/focus';
import type { CalendarMonth } from '@/types/calendar';
import { styles } from './MonthPicker.styles';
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
    const hasPrevious = canStepMonth({ year, month }, -1);
    const hasNext = canStepMonth({ year, month }, 1);

    function step(by: number): void {
        onStep(by);
        // An arrow that becomes disabled would drop the focus.
        if (!canStepMonth({ year, month }, 2 * by)) {
            moveFocusTo(titleRef);
        }
    }

    return (
        <View testID="month-header" style={[styles.header, !isCrowded && styles.row]}>
            {gauge}
            <View style={!isCrowded && styles.fill}>
                <MonthTitle ref={titleRef} year={year} month={month} onPress={onPick} />
            </View>
            <View style={styles.row}>
                <PillButton
                    quiet
                    text="Today"
                    label="Go to today"
                    onPress={onToday}
                    style={styles.today}
                />
                <RoundButton
                    repeatable
                    icon="chevron-back"
                    label="Previous month"
                    disabled={!hasPrevious}
                    onPress={() => step(-1)}
                />
                <RoundButton
                    repeatable
                    icon="chevron-forward"
                    label="Next month"
                    disabled={!hasNext}
                    onPress={() => step(1)}
                />
            </View>
        </View>
    );
}
