import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import { BAND_MEANINGS } from '@/text/figures';
import { layout, typography } from '@/tokens';
import type { MoonState } from '@/types/moon';
import CoefficientBar from './CoefficientBar';
import { styles } from './TideSummary.styles';

interface TideSummaryProps {
    moon: MoonState;
    testID: string;
}

/** For the coefficient and the longest band, side by side. */
const NEEDED_WIDTH = 235;

/** The coefficient never appears without its caption, so they are one component. */
export default function TideSummary({
    moon: { coefficient, band },
    testID,
}: TideSummaryProps): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View style={styles.summary}>
            {gauge}
            <View style={!isCrowded && styles.beside}>
                <View>
                    <Text style={typography.note}>Tidal coefficient</Text>
                    <Text testID={`${testID}-coefficient`} style={typography.figure}>
                        {coefficient}
                    </Text>
                </View>
                <View
                    accessible
                    testID={`${testID}-band`}
                    style={[styles.band, isCrowded && styles.bandBelow]}
                >
                    <Text style={[typography.note, layout.chip]}>{band}</Text>
                    <Text style={typography.note}>{BAND_MEANINGS[band]}</Text>
                </View>
            </View>
            <CoefficientBar coefficient={coefficient} band={band} />
            <Text style={typography.note}>Approximate — not an official tide prediction</Text>
        </View>
    );
}
