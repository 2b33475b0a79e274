import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { canStepMonth } from '@/calendar/months';
import PillButton from '@/components/Button/PillButton';
import RoundButton from '@/components/Button/RoundButton';
import { useTextRoom } from '@/hooks/useTextRoom';
import type { CalendarMonth } from '@/types/calendar';
import { styles } from './MonthPicker.styles';
import MonthTitle from './MonthTitle';

interface MonthHeaderProps extends CalendarMonth {
    titleRef: Ref<View>;
    onPick: () => void;
    onToday: () => void;
    onStep: (step: number) => void;
}

// What one row needs with a word on the Today button, and with an icon.
const WIDTH_WITH_WORD = 355;
const WIDTH_WITH_ICON = 325;

/** Its layout comes from the width and the text size alone, so no month can move a button. */
export default function MonthHeader({
    year,
    month,
    titleRef,
    onPick,
    onToday,
    onStep,
}: MonthHeaderProps): ReactElement {
    const [room, gauge] = useTextRoom();
    const isOneRow = room >= WIDTH_WITH_ICON;
    const hasPrevious = canStepMonth({ year, month }, -1);
    const hasNext = canStepMonth({ year, month }, 1);
    return (
        <View testID="month-header" style={[styles.header, isOneRow && styles.row]}>
            {gauge}
            <View style={isOneRow && styles.fill}>
                <MonthTitle ref={titleRef} year={year} month={month} onPress={onPick} />
            </View>
            <View style={styles.row}>
                {isOneRow && room < WIDTH_WITH_WORD ? (
                    <RoundButton quiet icon="today-outline" label="Go to today" onPress={onToday} />
                ) : (
                    <PillButton
                        quiet
                        text="Today"
                        label="Go to today"
                        onPress={onToday}
                        style={styles.today}
                    />
                )}
                <RoundButton
                    icon="chevron-back"
                    label="Previous month"
                    disabled={!hasPrevious}
                    onPress={() => onStep(-1)}
                />
                <RoundButton
                    icon="chevron-forward"
                    label="Next month"
                    disabled={!hasNext}
                    onPress={() => onStep(1)}
                />
            </View>
        </View>
    );
}
