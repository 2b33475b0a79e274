import { type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { shareOfScale } from '@/almanac/tide';
import { dateOfDay, weekdayOf } from '@/calendar/days';
import Tappable from '@/components/Button/Tappable';
import { columnWeekdayName } from '@/text/dateNames';
import { spokenTideText } from '@/text/figures';
import { typography } from '@/tokens';
import type { EpochDay, TideDay } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface TideStripDayProps extends TideDay {
    isChosen: boolean;
    /** Four to a row instead of seven. */
    isWide: boolean;
    onChoose: (day: EpochDay) => void;
}

const SHORTEST_BAR = 4;
const TALLEST_BAR = 44;

export default function TideStripDay({
    isChosen,
    isWide,
    onChoose,
    ...tide
}: TideStripDayProps): ReactElement {
    const { day, coefficient, inRange } = tide;
    const height = SHORTEST_BAR + (TALLEST_BAR - SHORTEST_BAR) * shareOfScale(coefficient);
    const emphasis = isChosen && styles.chosenText;
    return (
        <Tappable
            aria-label={spokenTideText(tide) + (isChosen ? ', selected' : '')}
            disabled={!inRange}
            onPress={() => onChoose(day)}
            style={[styles.day, isWide && styles.wideDay, isChosen && styles.chosenDay]}
        >
            <Text style={[typography.note, { marginTop: TALLEST_BAR - height }, emphasis]}>
                {coefficient}
            </Text>
            <View
                style={[
                    styles.bar,
                    { height },
                    isChosen && styles.chosenBar,
                    !inRange && styles.hollowBar,
                ]}
            />
            <Text style={[typography.small, styles.date, emphasis]}>
                {`${columnWeekdayName(weekdayOf(day))}\n${dateOfDay(day).day}`}
            </Text>
        </Tappable>
    );
}
