import type { ReactElement } from 'react';
import { View } from 'react-native';
import TideStripDay from '@/components/TideStripDay/TideStripDay';
import type { EpochDay, TideDay } from '@/types/calendar';
import { styles } from './TideStrip.styles';

interface TideStripProps {
    week: TideDay[];
    chosenDay: EpochDay;
    onChoose: (day: EpochDay) => void;
}

export default function TideStrip({ week, chosenDay, onChoose }: TideStripProps): ReactElement {
    return (
        <View role="group" testID="tide-strip" style={styles.strip}>
            {week.map((tide) => (
                <TideStripDay
                    key={tide.day}
                    {...tide}
                    isChosen={tide.day === chosenDay}
                    onChoose={onChoose}
                />
            ))}
        </View>
    );
}
