import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { dateOfDay } from '@/calendar/days';
import { nearbyDaysText } from '@/text/dates';
import { layout, typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import type { SpringDays } from '@/types/dayCard';
import { styles } from './DayCard.styles';
import DayRow from './DayRow';

interface SpringTideRowProps extends SpringDays {
    knownYear: number;
    isFirst: boolean;
    isStrongest: boolean;
    onChoose: (day: EpochDay) => void;
}

export default function SpringTideRow({
    firstDay,
    lastDay,
    peakDay,
    coefficient,
    knownYear,
    isFirst,
    isStrongest,
    onChoose,
}: SpringTideRowProps): ReactElement {
    const days = nearbyDaysText([firstDay, lastDay], knownYear);
    // The three days have already given the year.
    const peak = `peaks at ${coefficient} on ${nearbyDaysText([peakDay], dateOfDay(peakDay).year)}`;
    return (
        <DayRow
            testID="spring-tide"
            label={`Biggest tides likely ${days}, ${isStrongest ? 'strongest, ' : ''}coefficient ${peak}`}
            day={peakDay}
            isFirst={isFirst}
            onChoose={onChoose}
        >
            <View style={styles.fill}>
                <View style={layout.spread}>
                    <Text style={[typography.strong, layout.shrink]}>{days}</Text>
                    {isStrongest && (
                        <Text style={[typography.note, layout.chip, styles.strongest]}>
                            Strongest
                        </Text>
                    )}
                </View>
                <Text style={typography.note}>{`Coefficient ${peak}`}</Text>
            </View>
        </DayRow>
    );
}
