import type { ReactElement } from 'react';
import { View } from 'react-native';
import { moonStateAt } from '@/almanac';
import EventList from '@/components/EventList/EventList';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import Screen from '@/components/Screen/Screen';
import TideSummary from '@/components/TideSummary/TideSummary';
import { useClock } from '@/hooks/useClock';
import { useHemisphere } from '@/stores/settings';
import { ageText } from '@/text/figures';
import { layout } from '@/tokens';

export default function TodayScreen(): ReactElement {
    const { now } = useClock();
    const hemisphere = useHemisphere();
    const moon = moonStateAt(now);
    return (
        <Screen title="Today" hasNoControls>
            <MoonSummary
                stacked
                testID="today"
                moon={moon}
                hemisphere={hemisphere}
                notes={[ageText(moon.ageDays)]}
            />
            <View style={layout.card}>
                <TideSummary testID="today" moon={moon} />
            </View>
            <EventList after={now} />
        </Screen>
    );
}
