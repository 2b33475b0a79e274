import { type ReactElement, useState } from 'react';
import EventList from '@/components/EventList/EventList';
import LatitudeField from '@/components/LatitudeField/LatitudeField';
import MomentFields from '@/components/MomentFields/MomentFields';
import PredictionCard from '@/components/PredictionCard/PredictionCard';
import Screen from '@/components/Screen/Screen';
import { useFutureMoment } from '@/hooks/useFutureMoment';
import { useClock } from '@/hooks/useClock';
import { saveLatitude, useSettings } from '@/stores/settings';

export default function PredictScreen(): ReactElement {
    const reading = useClock();
    const { fields, instant, problem, change } = useFutureMoment(reading);
    const savedLatitude = useSettings(({ settings }) => settings.latitudeDeg);
    const [draftLatitude, setDraftLatitude] = useState<number | null>(null);

    function commitLatitude(latitudeDeg: number): void {
        setDraftLatitude(null);
        void saveLatitude(latitudeDeg);
    }

    return (
        <Screen title="Predict">
            <MomentFields fields={fields} reading={reading} problem={problem} onChange={change} />
            <LatitudeField
                value={savedLatitude}
                draft={draftLatitude}
                onDrag={setDraftLatitude}
                onCommit={commitLatitude}
            />
            <PredictionCard instant={instant} latitudeDeg={draftLatitude ?? savedLatitude} />
            <EventList after={instant} />
        </Screen>
    );
}
