import { type ReactElement, useState } from 'react';
import LatitudeField from './LatitudeField';
import PredictionCard from './PredictionCard';
import { saveLatitude, useSettings } from '@/stores/settings';

interface LatitudePredictionProps {
    instant: Date;
}

/** The slider and the card that follows it. A drag renders these two and nothing else. */
export default function LatitudePrediction({ instant }: LatitudePredictionProps): ReactElement {
    const saved = useSettings(({ settings }) => settings.latitudeDeg);
    const [draft, setDraft] = useState<number | null>(null);

    function commit(latitudeDeg: number): void {
        setDraft(null);
        // A touch that chose nothing must not count as a choice over a file that is yet to be read.
        if (latitudeDeg !== saved) {
            void saveLatitude(latitudeDeg);
        }
    }

    return (
        <>
            <LatitudeField value={saved} draft={draft} onDrag={setDraft} onCommit={commit} />
            <PredictionCard instant={instant} latitudeDeg={draft ?? saved} />
        </>
    );
}
