import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import Icon from '@/components/Icon/Icon';
import { nearbyDayText } from '@/text/dates';
import { colors, layout, typography } from '@/tokens';
import type { EpochDay, TideDay } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface NextPeakProps {
    peak: TideDay;
    chosenDay: EpochDay;
    onChoose: (day: EpochDay) => void;
}

export default function NextPeak({ peak, chosenDay, onChoose }: NextPeakProps): ReactElement {
    return (
        <Tappable
            testID="day-card-peak"
            disabled={!peak.inRange}
            onPress={() => onChoose(peak.day)}
            style={styles.peak}
        >
            <Text
                style={[typography.strong, layout.shrink]}
            >{`Next peak: ${peak.coefficient} on ${nearbyDayText(peak.day, chosenDay)}`}</Text>
            {peak.inRange && <Icon name="chevron-forward" color={colors.text} size={18} />}
        </Tappable>
    );
}
