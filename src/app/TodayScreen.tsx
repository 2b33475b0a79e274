import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { moonStateAt } from '@/almanac';
import EventList from '@/components/EventList/EventList';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import Screen from '@/components/Screen/Screen';
import TideSummary from '@/components/TideSummary/TideSummary';
import { useClock } from '@/hooks/useClock';
import { useHemisphere } from '@/stores/settings';
import { ageText } from '@/text/figures';
import { layout, typography } from '@/tokens';

export default function TodayScreen(): ReactElement {
    const { now } = useClock();
    const hemisphere = useHemisphere();
    const moon = moonStateAt(now);
    return (
        <Screen title="Today" hasNoControls>
            <MoonSummary stacked testID="today" moon={moon} hemisphere={hemisphere}>
                <Text style={typography.note}>{ageText(moon.ageDays)}</Text>
            </MoonSummary>
            <View style={layout.card}>
                <TideSummary testID="today" moon={moon} />
            </View>
            <EventList after={now} />
        </Screen>
    );
}
