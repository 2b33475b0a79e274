import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { nameOfEvent, standardAngleOf } from '@/almanac/phaseNames';
import MoonDisc from '@/components/MoonDisc/MoonDisc';
import { localMomentOf, nearbyDaysText } from '@/text/dates';
import { layout, sizes, typography } from '@/tokens';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { ComingPhase } from '@/types/dayCard';
import type { Hemisphere } from '@/types/moon';
import { styles } from './DayCard.styles';
import DayRow from './DayRow';

interface PhaseRowProps extends ComingPhase {
    clock: LocalClock;
    knownYear: number;
    hemisphere: Hemisphere;
    isStacked: boolean;
    isFirst: boolean;
    onChoose: (day: EpochDay) => void;
}

export default function PhaseRow({
    kind,
    instantUtc,
    day,
    clock,
    knownYear,
    hemisphere,
    isStacked,
    isFirst,
    onChoose,
}: PhaseRowProps): ReactElement {
    const name = nameOfEvent(kind);
    const { day: localDay, time } = localMomentOf(instantUtc, clock);
    const date = nearbyDaysText([localDay], knownYear);
    return (
        <DayRow
            testID="phase-row"
            label={`${name}, ${date}, ${time} your time`}
            day={day}
            isFirst={isFirst}
            onChoose={onChoose}
        >
            <MoonDisc
                phaseAngleDeg={standardAngleOf(name)}
                hemisphere={hemisphere}
                size={sizes.icon}
            />
            <View style={[!isStacked && layout.spread, styles.fill]}>
                <Text style={typography.strong}>{name}</Text>
                <Text style={[typography.body, layout.shrink]}>{`${date}, ${time}`}</Text>
            </View>
        </DayRow>
    );
}
