import { type ReactElement, useState } from 'react';
import EventList from '@/components/EventList/EventList';
import LatitudeField from '@/components/LatitudeField/LatitudeField';
import MomentFields from '@/components/MomentFields/MomentFields';
import PredictionCard from '@/components/PredictionCard/PredictionCard';
import Screen from '@/components/Screen/Screen';
import { useFutureMoment } from '@/hooks/useFutureMoment';
import { useNow } from '@/hooks/useNow';
import { saveLatitude, useSettings } from '@/stores/settings';

export default function PredictScreen(): ReactElement {
    const now = useNow();
    const { fields, instant, problem, change } = useFutureMoment(now);
    const savedLatitude = useSettings(({ settings }) => settings.latitudeDeg);
    const [draftLatitude, setDraftLatitude] = useState<number | null>(null);

    function commitLatitude(latitudeDeg: number): void {
        setDraftLatitude(null);
        void saveLatitude(latitudeDeg);
    }

    return (
        <Screen title="Predict">
            <MomentFields fields={fields} now={now} problem={problem} onChange={change} />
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
