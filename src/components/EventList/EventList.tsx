import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { nextPhaseEvents } from '@/almanac';
import { layout, typography } from '@/tokens';
import EventRow from './EventRow';

interface EventListProps {
    after: Date;
}

/** Four events in a row are always one of each kind. */
const EVENT_COUNT = 4;

export default function EventList({ after }: EventListProps): ReactElement {
    return (
        <View style={layout.card}>
            <Text role="heading" aria-level={2} style={typography.note}>
                Next phases
            </Text>
            {nextPhaseEvents(after, EVENT_COUNT).map((event) => (
                <EventRow key={event.kind} event={event} />
            ))}
        </View>
    );
}
