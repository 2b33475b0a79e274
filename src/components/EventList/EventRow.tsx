import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { nameOfEvent } from '@/almanac/phaseNames';
import { utcText } from '@/text/dates';
import { layout, typography } from '@/tokens';
import type { PhaseEvent } from '@/types/moon';
import { styles } from './EventList.styles';

interface EventRowProps {
    event: PhaseEvent;
}

export default function EventRow({ event }: EventRowProps): ReactElement {
    return (
        <View accessible testID="event-row" style={layout.spread}>
            <Text style={typography.strong}>{nameOfEvent(event.kind)}</Text>
            <Text style={[typography.body, styles.time]}>{utcText(event.instantUtc)}</Text>
        </View>
    );
}
