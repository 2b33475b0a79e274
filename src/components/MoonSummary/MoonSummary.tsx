import type { ReactElement, ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import SpokenDisc from '@/components/MoonDisc/SpokenDisc';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { clamp } from '@/maths';
import { layout, spacing, typography } from '@/tokens';
import type { Hemisphere, MoonState } from '@/types/moon';
import { styles } from './MoonSummary.styles';

interface MoonSummaryProps {
    moon: MoonState;
    hemisphere: Hemisphere;
    /** Puts a larger disc above the facts instead of beside them. */
    stacked?: boolean;
    testID: string;
    /** Further facts, under the percent. */
    children: ReactNode;
}

/** What the facts and the margins need of the window's width, beside the disc. */
const WIDTH_BESIDE_DISC = 232;

const SMALL_DISC = 88;

/** For the longest name on one line. */
const NAME_WIDTH = 155;

export default function MoonSummary({
    moon,
    hemisphere,
    stacked = false,
    testID,
    children,
}: MoonSummaryProps): ReactElement {
    const { width, height } = useWindowDimensions();
    // Larger text first shrinks the disc, and then moves the facts below it.
    const [isTight, gaugeBesideUsualDisc] = useIsCrowded(NAME_WIDTH);
    const [isCrowded, gaugeBesideSmallDisc] = useIsCrowded(NAME_WIDTH);
    const usualDisc = clamp(width - WIDTH_BESIDE_DISC, SMALL_DISC, 150);
    const discSize = Math.round(
        stacked ? clamp(height * 0.22, 130, 260) : isTight ? SMALL_DISC : usualDisc,
    );
    const isBeside = !stacked && !isCrowded;
    return (
        <View style={isBeside ? styles.beside : styles.stacked}>
            <View style={[styles.besideDisc, { left: usualDisc + spacing.edge }]}>
                {gaugeBesideUsualDisc}
            </View>
            <View style={[styles.besideDisc, { left: SMALL_DISC + spacing.edge }]}>
                {gaugeBesideSmallDisc}
            </View>
            <View style={stacked ? styles.centred : styles.disc}>
                <SpokenDisc
                    withSeas
                    phaseAngleDeg={moon.phaseAngleDeg}
                    hemisphere={hemisphere}
                    size={discSize}
                />
            </View>
            <View style={[isBeside && styles.fill, stacked && styles.centred]}>
                <Text
                    testID={`${testID}-name`}
                    style={[typography.title, stacked && layout.centredText]}
                >
                    {moon.phaseName}
                </Text>
                <View accessible style={styles.percent}>
                    <Text testID={`${testID}-percent`} style={typography.figure}>
                        {`${moon.illuminationPct}%`}
                    </Text>
                    <Text style={typography.body}> lit</Text>
                </View>
                {children}
            </View>
        </View>
    );
}
