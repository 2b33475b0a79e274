import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { tideWeekAround } from '@/almanac/dayTides';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import type { EpochDay, Zone } from '@/types/calendar';
import { styles } from './TideStrip.styles';
import TideStripDay from './TideStripDay';

interface TideStripProps {
    ref: Ref<View>;
    day: EpochDay;
    zone: Zone;
    onChoose: (day: EpochDay) => void;
}

/** For seven days on one row. */
const NEEDED_WIDTH = 240;

export default function TideStrip({ ref, day, zone, onChoose }: TideStripProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View
            ref={ref}
            role="group"
            aria-label="Seven days of tides"
            testID="tide-strip"
            style={styles.strip}
        >
            {gauge}
            {tideWeekAround(day, zone).map((tide) => (
                <TideStripDay
                    key={tide.day}
                    {...tide}
                    isWide={isCrowded}
                    isChosen={tide.day === day}
                    onChoose={onChoose}
                />
            ))}
        </View>
    );
}
