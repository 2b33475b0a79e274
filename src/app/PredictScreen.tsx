import type { ReactElement } from 'react';
import EventList from '@/components/EventList/EventList';
import MomentFields from '@/components/MomentFields/MomentFields';
import Prediction from '@/components/Prediction/Prediction';
import Screen from '@/components/Screen/Screen';
import { useClock } from '@/hooks/useClock';
import { useFutureMoment } from '@/hooks/useFutureMoment';

export default function PredictScreen(): ReactElement {
    const reading = useClock();
    const { instant, ...entry } = useFutureMoment(reading);
    return (
        <Screen title="Predict">
            <MomentFields {...entry} reading={reading} />
            <Prediction instant={instant} />
            <EventList after={instant} />
        </Screen>
    );
}
