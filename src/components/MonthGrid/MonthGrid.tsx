import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from '@/almanac/maths';
import { selectedDayOf, weeksOf } from '@/almanac/months';
import DayCell, { type DayCellProps } from '@/components/DayCell/DayCell';
import WeekdayRow from '@/components/WeekdayRow/WeekdayRow';
import { sizes } from '@/tokens';
import type { CalendarView, EpochDay } from '@/types/calendar';
import { styles } from './MonthGrid.styles';

interface MonthGridProps extends Pick<DayCellProps, 'hemisphere' | 'onOpen'> {
    view: CalendarView;
    today: EpochDay;
    selectedCellRef: Ref<View>;
}

export default function MonthGrid({
    view,
    today,
    selectedCellRef,
    ...cellProps
}: MonthGridProps): ReactElement {
    const { width } = useWindowDimensions();
    const selectedDay = selectedDayOf(view);
    const discSize = Math.round(clamp(width / 12, 22, 48));
    // On a narrow phone the grid takes some of the margin, to keep each cell a thumb wide.
    const minWidth = Math.min(width, 7 * sizes.target);
    return (
        <View style={[styles.grid, { minWidth }]}>
            <WeekdayRow />
            {/* Keyed by place, so that a change of month updates the cells and remounts few. */}
            {weeksOf(view).map((week, row) => (
                <View key={row} style={styles.week}>
                    {week.map((day, column) => (
                        <View key={column} style={styles.place}>
                            {day !== null && (
                                <DayCell
                                    {...cellProps}
                                    ref={day === selectedDay ? selectedCellRef : undefined}
                                    day={day}
                                    discSize={discSize}
                                    isToday={day === today}
                                    isSelected={day === selectedDay}
                                />
                            )}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}
