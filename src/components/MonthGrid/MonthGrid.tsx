import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { selectedDayOf, weeksOf } from '@/calendar/months';
import { clamp } from '@/maths';
import { sizes } from '@/tokens';
import type { CalendarView } from '@/types/calendar';
import { styles } from './MonthGrid.styles';
import WeekdayRow from './WeekdayRow';
import WeekRow, { type WeekRowProps } from './WeekRow';

interface MonthGridProps extends Omit<WeekRowProps, 'week' | 'selectedDay' | 'discSize'> {
    view: CalendarView;
}

export default function MonthGrid({ view, ...rows }: MonthGridProps): ReactElement {
    const { width } = useWindowDimensions();
    const { year, month } = view;
    const weeks = weeksOf({ year, month });
    const selectedDay = selectedDayOf(view);
    const discSize = Math.round(clamp(width / 12, 22, 48));
    // On a narrow phone the grid takes some of the margin, to keep each cell a thumb wide.
    const minWidth = Math.min(width, 7 * sizes.target);
    return (
        <View style={[styles.grid, { minWidth }]}>
            <WeekdayRow />
            {/* Rows and cells are keyed by place, so a change of month remounts few of them. */}
            {weeks.map((week, row) => (
                <WeekRow
                    key={row}
                    {...rows}
                    week={week}
                    discSize={discSize}
                    selectedDay={week.includes(selectedDay) ? selectedDay : null}
                />
            ))}
        </View>
    );
}
