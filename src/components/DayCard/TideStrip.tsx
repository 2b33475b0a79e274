import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import type { EpochDay, TideDay } from '@/types/calendar';
import { styles } from './DayCard.styles';
import TideStripDay from './TideStripDay';

interface TideStripProps {
    week: TideDay[];
    chosenDay: EpochDay;
    onChoose: (day: EpochDay) => void;
}

/** For seven days on one row. */
const NEEDED_WIDTH = 220;

export default function TideStrip({ week, chosenDay, onChoose }: TideStripProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View
            role="group"
            aria-label="Seven days of tides"
            testID="tide-strip"
            style={styles.strip}
        >
            {gauge}
            {week.map((tide) => (
                <TideStripDay
                    key={tide.day}
                    {...tide}
                    isWide={isCrowded}
                    isChosen={tide.day === chosenDay}
                    onChoose={onChoose}
                />
            ))}
        </View>
    );
}
