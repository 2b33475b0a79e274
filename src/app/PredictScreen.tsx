import type { ReactElement } from 'react';
import EventList from '@/components/EventList/EventList';
import LatitudePrediction from '@/components/Prediction/Prediction';
import MomentFields from '@/components/MomentFields/MomentFields';
import Screen from '@/components/Screen/Screen';
import { useClock } from '@/hooks/useClock';
import { useFutureMoment } from '@/hooks/useFutureMoment';

export default function PredictScreen(): ReactElement {
    const reading = useClock();
    const { instant, ...entry } = useFutureMoment(reading);
    return (
        <Screen title="Predict">
            <MomentFields {...entry} reading={reading} />
            <LatitudePrediction instant={instant} />
            <EventList after={instant} />
        </Screen>
    );
}
