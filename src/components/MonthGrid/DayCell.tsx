import { type ReactElement, type Ref } from 'react';
import { Text, type View } from 'react-native';
import { moonStateAt } from '@/almanac';
import { dateOfDay, isoDateOf, noonOf } from '@/calendar/days';
import Tappable from '@/components/Button/Tappable';
import MoonDisc from '@/components/MoonDisc/MoonDisc';
import { spokenDayText } from '@/text/dates';
import { typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import { styles } from './MonthGrid.styles';

export interface DayCellProps {
    day: EpochDay;
    hemisphere: Hemisphere;
    discSize: number;
    isToday: boolean;
    isSelected: boolean;
    onOpen: (day: EpochDay) => void;
    ref?: Ref<View>;
}

export default function DayCell({
    day,
    hemisphere,
    discSize,
    isToday,
    isSelected,
    onOpen,
    ref,
}: DayCellProps): ReactElement {
    const moon = moonStateAt(noonOf(day));
    const label = [
        spokenDayText(day),
        moon.phaseName,
        isToday && 'today',
        isSelected && 'selected',
    ];
    return (
        <Tappable
            ref={ref}
            testID={`day-${isoDateOf(day)}`}
            aria-label={label.filter(Boolean).join(', ')}
            onPress={() => onOpen(day)}
            style={[
                styles.place,
                styles.cell,
                isSelected && styles.selected,
                isToday && styles.today,
                isToday && isSelected && styles.selectedToday,
            ]}
        >
            <Text
                maxFontSizeMultiplier={2}
                style={[typography.body, isSelected && styles.selectedNumber]}
            >
                {dateOfDay(day).day}
            </Text>
            <MoonDisc phaseAngleDeg={moon.phaseAngleDeg} hemisphere={hemisphere} size={discSize} />
        </Tappable>
    );
}
