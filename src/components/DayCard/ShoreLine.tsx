import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { shoreText } from '@/text/dayCard';
import { typography } from '@/tokens';
import type { ShoreTides } from '@/types/dayCard';
import { styles } from './DayCard.styles';

interface ShoreLineProps {
    tides: ShoreTides;
}

export default function ShoreLine({ tides }: ShoreLineProps): ReactElement {
    return (
        <View style={[styles.divided, styles.shore]}>
            <Text testID="day-card-shore" style={typography.strong}>
                {shoreText(tides)}
            </Text>
            <Text style={typography.note}>The sea runs a day or two behind the numbers.</Text>
        </View>
    );
}
