import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import EventRow from '@/components/EventList/EventRow';
import { localTimeText } from '@/text/dates';
import { layout, typography } from '@/tokens';
import type { DayFigures, Zone } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface DayEventProps {
    figures: DayFigures;
    zone: Zone;
}

export default function DayEvent({
    figures: { day, event, eventNamesDay },
    zone,
}: DayEventProps): ReactElement {
    return (
        <View accessible testID="day-card-event" style={[layout.card, styles.event]}>
            <Text style={typography.note}>{eventNamesDay ? 'Exact moment' : 'Next phase'}</Text>
            <EventRow event={event} />
            <Text style={[typography.note, styles.localTime]}>
                {localTimeText(event.instantUtc, zone, day)}
            </Text>
        </View>
    );
}
