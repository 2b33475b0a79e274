import type { ReactElement } from 'react';
import { View } from 'react-native';
import TideStripDay from './TideStripDay';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import type { EpochDay, TideDay } from '@/types/calendar';
import { styles } from './TideStrip.styles';

interface TideStripProps {
    week: TideDay[];
    chosenDay: EpochDay;
    onChoose: (day: EpochDay) => void;
}

/** Any taller, and the seven days have not fitted on one row. */
const MAX_ROW_HEIGHT = 180;

export default function TideStrip({ week, chosenDay, onChoose }: TideStripProps): ReactElement {
    const [isCrowded, onLayout] = useIsCrowded(MAX_ROW_HEIGHT);
    return (
        <View
            role="group"
            aria-label="Seven days of tides"
            testID="tide-strip"
            style={styles.strip}
            onLayout={onLayout}
        >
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
