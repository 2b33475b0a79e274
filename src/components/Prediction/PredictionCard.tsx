import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { moonStateAt } from '@/almanac';
import { hemisphereAt } from '@/almanac/latitude';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import TideSummary from '@/components/TideSummary/TideSummary';
import { utcText } from '@/text/dates';
import { ageText } from '@/text/figures';
import { latitudeContextAt } from '@/text/latitude';
import { layout, typography } from '@/tokens';

interface PredictionCardProps {
    instant: Date;
    latitudeDeg: number;
}

export default function PredictionCard({
    instant,
    latitudeDeg,
}: PredictionCardProps): ReactElement {
    const moon = moonStateAt(instant);
    return (
        <View testID="prediction" style={layout.card}>
            <Text
                testID="prediction-utc"
                style={typography.note}
            >{`Figures for ${utcText(moon.instantUtc)}`}</Text>
            <MoonSummary testID="prediction" moon={moon} hemisphere={hemisphereAt(latitudeDeg)}>
                <Text style={typography.note}>{ageText(moon.ageDays)}</Text>
            </MoonSummary>
            <TideSummary testID="prediction" moon={moon} />
            <View>
                <Text style={typography.body}>{latitudeContextAt(latitudeDeg)}</Text>
                <Text style={typography.note}>
                    This context is an approximation. Latitude does not change the coefficient.
                </Text>
            </View>
        </View>
    );
}
