import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { phasesAfter } from '@/almanac/dayMoon';
import { dateOfDay } from '@/calendar/days';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { layout, typography } from '@/tokens';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import { styles } from './DayCard.styles';
import PhaseRow from './PhaseRow';

interface PhaseListProps {
    day: EpochDay;
    clock: LocalClock;
    hemisphere: Hemisphere;
    onChoose: (day: EpochDay) => void;
}

/** For a name and a time on one line. */
const NEEDED_WIDTH = 325;

export default function PhaseList({
    day,
    clock,
    hemisphere,
    onChoose,
}: PhaseListProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View style={[layout.card, styles.list]}>
            <View>
                {gauge}
                <Text role="heading" aria-level={3} style={typography.note}>
                    Next phases, your time
                </Text>
            </View>
            {phasesAfter(day, clock.zone).map((phase, place) => (
                <PhaseRow
                    key={phase.kind}
                    {...phase}
                    clock={clock}
                    knownYear={dateOfDay(day).year}
                    hemisphere={hemisphere}
                    isStacked={isCrowded}
                    isFirst={place === 0}
                    onChoose={onChoose}
                />
            ))}
        </View>
    );
}
