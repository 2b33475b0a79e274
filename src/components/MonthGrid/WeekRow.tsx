import { type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type { EpochDay } from '@/types/calendar';
import DayCell, { type DayCellProps } from './DayCell';
import { styles } from './MonthGrid.styles';

export interface WeekRowProps extends Pick<DayCellProps, 'hemisphere' | 'discSize' | 'onOpen'> {
    week: (EpochDay | null)[];
    today: EpochDay;
    /** Null unless it is in this week, so that choosing a day leaves the other weeks alone. */
    selectedDay: EpochDay | null;
    selectedCellRef: Ref<View>;
}

export default function WeekRow({
    week,
    today,
    selectedDay,
    selectedCellRef,
    ...cell
}: WeekRowProps): ReactElement {
    return (
        <View style={styles.week}>
            {week.map((day, column) =>
                day === null ? (
                    <View key={column} style={styles.place} />
                ) : (
                    <DayCell
                        key={column}
                        {...cell}
                        ref={day === selectedDay ? selectedCellRef : undefined}
                        day={day}
                        isToday={day === today}
                        isSelected={day === selectedDay}
                    />
                ),
            )}
        </View>
    );
}
