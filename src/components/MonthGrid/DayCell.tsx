import type { ReactElement, RefObject } from 'react';
import { Text, type View, type ViewStyle } from 'react-native';
import { isoDateOf } from '@/calendar/days';
import Tappable from '@/components/Button/Tappable';
import { spokenDayText } from '@/text/dates';
import { typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import type { PhaseName } from '@/types/moon';
import { styles } from './MonthGrid.styles';

interface DayCellProps {
    day: EpochDay;
    dayOfMonth: number;
    phaseName: PhaseName;
    isToday: boolean;
    size: ViewStyle;
    onOpen: (dayOfMonth: number) => void;
    cellsRef: RefObject<(View | null)[]>;
}

/** The grid draws its disc. */
export default function DayCell({
    day,
    dayOfMonth,
    phaseName,
    isToday,
    size,
    onOpen,
    cellsRef,
}: DayCellProps): ReactElement {
    return (
        <Tappable
            ref={(cell) => {
                cellsRef.current[dayOfMonth] = cell;
            }}
            testID={`day-${isoDateOf(day)}`}
            aria-label={`${spokenDayText(day)}, ${phaseName}${isToday ? ', today' : ''}`}
            onPress={() => onOpen(dayOfMonth)}
            style={[styles.cell, size, isToday && styles.today]}
        >
            <Text maxFontSizeMultiplier={2} style={isToday ? typography.strong : typography.body}>
                {dayOfMonth}
            </Text>
        </Tappable>
    );
}
