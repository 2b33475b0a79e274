import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { COEFFICIENT_MAX, COEFFICIENT_MIN, shareOfScale } from '@/almanac/tide';
import { layout, typography } from '@/tokens';
import type { TideBand } from '@/types/moon';
import { styles } from './TideSummary.styles';

interface CoefficientBarProps {
    coefficient: number;
    band: TideBand;
}

export default function CoefficientBar({ coefficient, band }: CoefficientBarProps): ReactElement {
    return (
        <View
            accessible
            role="meter"
            aria-label="Tidal coefficient"
            aria-valuemin={COEFFICIENT_MIN}
            aria-valuemax={COEFFICIENT_MAX}
            aria-valuenow={coefficient}
            aria-valuetext={`${coefficient}, ${band}, on a scale from ${COEFFICIENT_MIN} to ${COEFFICIENT_MAX}`}
        >
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${100 * shareOfScale(coefficient)}%` }]} />
            </View>
            <View style={layout.spread}>
                <Text style={typography.note}>{`Neap ${COEFFICIENT_MIN}`}</Text>
                <Text style={typography.note}>{`${COEFFICIENT_MAX} Spring`}</Text>
            </View>
        </View>
    );
}
