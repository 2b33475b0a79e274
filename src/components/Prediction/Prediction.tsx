import { type ReactElement, type Ref, type RefObject, useState } from 'react';
import { Text, View } from 'react-native';
import { settleLatitude, useSettings } from '@/stores/settings';
import { latitudeText } from '@/text/latitude';
import { layout, typography } from '@/tokens';
import LatitudeSlider from './LatitudeSlider';
import PredictionCard from './PredictionCard';

interface PredictionProps {
    instant: Date;
    sliderRef: Ref<View>;
    scrollCountRef: RefObject<number>;
}

/** The slider and the card that follows it. A drag renders these two and nothing else. */
export default function Prediction({
    instant,
    sliderRef,
    scrollCountRef,
}: PredictionProps): ReactElement {
    const saved = useSettings(({ settings }) => settings.latitudeDeg);
    const [draft, setDraft] = useState<number | null>(null);

    function commit(latitudeDeg: number): void {
        setDraft(null);
        void settleLatitude(latitudeDeg);
    }

    return (
        <>
            <View>
                <View accessible style={layout.spread}>
                    <Text style={typography.note}>Latitude</Text>
                    <Text style={typography.strong}>{latitudeText(draft ?? saved)}</Text>
                </View>
                <LatitudeSlider
                    ref={sliderRef}
                    scrollCountRef={scrollCountRef}
                    value={saved}
                    draft={draft}
                    onDrag={setDraft}
                    onCommit={commit}
                />
                <View aria-hidden style={layout.spread}>
                    <Text style={typography.small}>South</Text>
                    <Text style={typography.small}>North</Text>
                </View>
            </View>
            <PredictionCard instant={instant} latitudeDeg={draft ?? saved} />
        </>
    );
}
