import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { IconName } from '@/components/Icon/Icon';
import { layout, typography } from '@/tokens';
import type { MoonState, TideTrend } from '@/types/moon';
import Chip from './Chip';
import CoefficientBar from './CoefficientBar';
import { styles } from './TideSummary.styles';

interface TideSummaryProps {
    moon: MoonState;
    trend?: TideTrend;
    testID: string;
}

const TREND_ICONS: Partial<Record<TideTrend, IconName>> = {
    Building: 'trending-up',
    Easing: 'trending-down',
};

/** The coefficient never appears without its caption, so they are one component. */
export default function TideSummary({
    moon: { coefficient, band },
    trend,
    testID,
}: TideSummaryProps): ReactElement {
    return (
        <View style={styles.summary}>
            <View>
                <Text style={typography.note}>Tidal coefficient</Text>
                <View style={layout.spread}>
                    <Text testID={`${testID}-coefficient`} style={typography.figure}>
                        {coefficient}
                    </Text>
                    <View accessible testID={`${testID}-chips`} style={styles.chips}>
                        <Chip text={band} />
                        {trend && <Chip text={trend} icon={TREND_ICONS[trend]} />}
                    </View>
                </View>
            </View>
            <CoefficientBar coefficient={coefficient} band={band} />
            <Text style={typography.note}>Approximate — not an official tide prediction</Text>
        </View>
    );
}
