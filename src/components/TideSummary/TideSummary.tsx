import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { layout, typography } from '@/tokens';
import type { MoonState } from '@/types/moon';
import CoefficientBar from './CoefficientBar';
import { styles } from './TideSummary.styles';

interface TideSummaryProps {
    moon: MoonState;
    testID: string;
}

/** The coefficient never appears without its caption, so they are one component. */
export default function TideSummary({
    moon: { coefficient, band },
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
                    <Text testID={`${testID}-band`} style={[typography.note, layout.chip]}>
                        {band}
                    </Text>
                </View>
            </View>
            <CoefficientBar coefficient={coefficient} band={band} />
            <Text style={typography.note}>Approximate — not an official tide prediction</Text>
        </View>
    );
}
