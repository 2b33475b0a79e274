import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { openingDayOf } from '@/almanac/dayTides';
import { nearbyDaysText } from '@/text/dates';
import { layout, typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import type { SpringDays } from '@/types/dayCard';
import { styles } from './DayCard.styles';
import DayRow from './DayRow';

interface SpringTideRowProps extends SpringDays {
    knownYear: number;
    isFirst: boolean;
    isHighest: boolean;
    /** Puts the first and the last day on a line each. */
    isStacked: boolean;
    onChoose: (day: EpochDay) => void;
}

export default function SpringTideRow({
    firstDay,
    lastDay,
    coefficient,
    knownYear,
    isFirst,
    isHighest,
    isStacked,
    onChoose,
}: SpringTideRowProps): ReactElement {
    const days = nearbyDaysText([firstDay, lastDay], knownYear);
    return (
        <DayRow
            testID="spring-tide"
            label={`Biggest tides likely ${days}, ${isHighest ? 'highest, ' : ''}${coefficient} peak coefficient`}
            day={openingDayOf(firstDay, lastDay)}
            isFirst={isFirst}
            onChoose={onChoose}
        >
            <View style={[layout.spread, styles.fill]}>
                <Text style={[typography.strong, layout.shrink]}>
                    {isStacked ? days.replace(/\s– /, '\u00A0–\n') : days}
                </Text>
                {isHighest && (
                    <Text style={[typography.note, layout.chip, styles.highest]}>Highest</Text>
                )}
            </View>
            <Text style={typography.strong}>{coefficient}</Text>
        </DayRow>
    );
}
