import { type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { shareOfScale } from '@/almanac/tide';
import { isDayInRange } from '@/calendar/days';
import Tappable from '@/components/Button/Tappable';
import { spokenTideText, stripDayText } from '@/text/dayCard';
import { typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import type { TideDay } from '@/types/dayCard';
import { styles } from './TideStrip.styles';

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
    day,
    coefficient,
    band,
    isBiggest,
}: TideStripDayProps): ReactElement {
    const inRange = isDayInRange(day);
    const height = SHORTEST_BAR + (TALLEST_BAR - SHORTEST_BAR) * shareOfScale(coefficient);
    const emphasis = isChosen && styles.chosenText;
    return (
        <Tappable
            repeatable
            aria-label={
                spokenTideText({ day, coefficient, band, isBiggest }) +
                (isChosen ? ', selected' : '')
            }
            disabled={!inRange}
            onPress={() => onChoose(day)}
            style={[
                styles.day,
                !isBiggest && styles.unmarkedDay,
                isWide && styles.wideDay,
                isChosen && styles.chosenDay,
            ]}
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
            <Text style={[typography.small, styles.date, emphasis]}>{stripDayText(day)}</Text>
            {isBiggest && <View testID="biggest-mark" style={[styles.mark, styles.underDay]} />}
        </Tappable>
    );
}
