import { type ReactElement, type RefObject, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { moonStateAt } from '@/almanac';
import { noonOf, weekdayOf } from '@/calendar/days';
import { daysOf, MOST_WEEKS } from '@/calendar/months';
import Discs from '@/components/MoonDisc/Discs';
import { spacing } from '@/tokens';
import type { CalendarMonth, EpochDay } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import DayCell from './DayCell';
import { CELL_BORDER, styles } from './MonthGrid.styles';
import { useGridSizes } from './useGridSizes';
import WeekdayRow from './WeekdayRow';

interface MonthGridProps extends CalendarMonth {
    today: EpochDay;
    hemisphere: Hemisphere;
    /** Is given the cells, by day of the month. */
    cellsRef: RefObject<(View | null)[]>;
    /** Each change brings today's cell back into view. */
    returnCount: number;
    showDownTo: (depth: number) => void;
    onOpen: (dayOfMonth: number) => void;
}

export default function MonthGrid({
    year,
    month,
    today,
    hemisphere,
    cellsRef,
    returnCount,
    showDownTo,
    onOpen,
}: MonthGridProps): ReactElement {
    const { cellWidth, cellHeight, discSize, discInset, weeksTop, minHeight, onLayout, gauge } =
        useGridSizes();
    const width = 7 * cellWidth;
    const cellSize = {
        width: cellWidth,
        height: cellHeight,
        paddingBottom: discSize + discInset - CELL_BORDER,
    };

    const days = daysOf({ year, month });
    const blanks = weekdayOf(days[0]);
    const moons = days.map((day) => moonStateAt(noonOf(day)));
    const discs = moons.map(({ phaseAngleDeg }, index) => ({
        x: (((blanks + index) % 7) + 0.5) * cellWidth,
        y: (Math.floor((blanks + index) / 7) + 1) * cellHeight - discInset - discSize / 2,
        phaseAngleDeg,
    }));

    // A month starts from its top, but today's week is in view at first, on a return and in a new layout.
    const showTop = useEffectEvent(() => showDownTo(0));
    useEffect(() => showTop(), [year, month]);
    const showToday = useEffectEvent(() => {
        if (days.includes(today)) {
            const weekCount = Math.floor((blanks + today - days[0]) / 7) + 1;
            showDownTo(weeksTop + weekCount * cellHeight + spacing.edge);
        }
    });
    useEffect(() => showToday(), [today, returnCount, weeksTop, cellHeight, showDownTo]);

    return (
        <View style={[styles.grid, { width }]}>
            <WeekdayRow />
            <View testID="weeks" style={[styles.weeks, { minHeight }]} onLayout={onLayout}>
                {gauge}
                <View style={styles.cells}>
                    <View style={{ width: blanks * cellWidth }} />
                    {/* A cell keeps its number from month to month, and only flows to a new place. */}
                    {days.map((day, index) => (
                        <DayCell
                            key={index}
                            cellsRef={cellsRef}
                            day={day}
                            dayOfMonth={index + 1}
                            phaseName={moons[index].phaseName}
                            isToday={day === today}
                            size={cellSize}
                            onOpen={onOpen}
                        />
                    ))}
                </View>
                <View testID="month-discs" style={styles.discs}>
                    <Discs
                        discs={discs}
                        hemisphere={hemisphere}
                        radius={discSize / 2}
                        width={width}
                        height={MOST_WEEKS * cellHeight}
                    />
                </View>
            </View>
        </View>
    );
}
