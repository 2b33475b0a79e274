import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import SpokenDisc from '@/components/MoonDisc/SpokenDisc';
import { clamp } from '@/maths';
import { layout, typography } from '@/tokens';
import type { Hemisphere, MoonState } from '@/types/moon';
import { styles } from './MoonSummary.styles';

interface MoonSummaryProps {
    moon: MoonState;
    hemisphere: Hemisphere;
    /** Small lines under the percent. */
    notes: string[];
    /** Puts a larger disc above the facts instead of beside them. */
    stacked?: boolean;
    testID: string;
}

/** What the facts and the margins need of the window's width, beside the disc. */
const WIDTH_BESIDE_DISC = 232;

export default function MoonSummary({
    moon,
    hemisphere,
    notes,
    stacked = false,
    testID,
}: MoonSummaryProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const discSize = stacked
        ? clamp(height * 0.22, 130, 260)
        : clamp(width - WIDTH_BESIDE_DISC, 88, 140);
    const alignment = stacked && layout.centredText;
    return (
        <View style={stacked ? styles.stacked : styles.beside}>
            <SpokenDisc
                phaseAngleDeg={moon.phaseAngleDeg}
                hemisphere={hemisphere}
                size={Math.round(discSize)}
            />
            <View style={styles.facts}>
                <Text testID={`${testID}-name`} style={[typography.title, alignment]}>
                    {moon.phaseName}
                </Text>
                <View accessible style={[styles.percent, stacked && styles.centredRow]}>
                    <Text testID={`${testID}-percent`} style={typography.figure}>
                        {`${moon.illuminationPct}%`}
                    </Text>
                    <Text style={typography.body}> lit</Text>
                </View>
                {notes.map((note, line) => (
                    <Text key={line} style={[typography.note, alignment]}>
                        {note}
                    </Text>
                ))}
            </View>
        </View>
    );
}
