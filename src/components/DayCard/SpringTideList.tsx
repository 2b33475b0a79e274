import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';
import { seasonFrom, springDaysFrom } from '@/almanac/dayTides';
import { dateOfDay } from '@/calendar/days';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { layout, typography } from '@/tokens';
import type { EpochDay, Zone } from '@/types/calendar';
import { styles } from './DayCard.styles';
import FoldButton from './FoldButton';
import SpringTideRow from './SpringTideRow';
import { styles as strip } from './TideStrip.styles';

interface SpringTideListProps {
    day: EpochDay;
    zone: Zone;
    onChoose: (day: EpochDay) => void;
}

const FOLDED_COUNT = 2;

/** For the three days and their coefficient on one line. */
const NEEDED_WIDTH = 240;

export default function SpringTideList({ day, zone, onChoose }: SpringTideListProps): ReactElement {
    const [isOpen, setOpen] = useState(false);
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    const season = isOpen ? seasonFrom(day, zone) : null;
    const springs = season?.springs ?? springDaysFrom(day, zone, FOLDED_COUNT);
    return (
        <View style={styles.springs}>
            {gauge}
            <View style={layout.spread}>
                <View style={[styles.row, layout.shrink]}>
                    <View style={[strip.mark, strip.key]} />
                    <Text role="heading" aria-level={3} style={[typography.note, layout.shrink]}>
                        Biggest tides likely
                    </Text>
                </View>
                <Text style={[typography.note, styles.atEnd]}>Peak coefficient</Text>
            </View>
            {springs.map((spring, place) => (
                <SpringTideRow
                    key={spring.peakDay}
                    {...spring}
                    knownYear={dateOfDay(day).year}
                    isFirst={place === 0}
                    isStacked={isCrowded}
                    isHighest={spring.coefficient === season?.highest}
                    onChoose={onChoose}
                />
            ))}
            <View style={styles.divided}>
                <FoldButton
                    text={isOpen ? 'Show fewer' : 'Show six months'}
                    textStyle={styles.link}
                    isOpen={isOpen}
                    onToggle={() => setOpen(!isOpen)}
                />
            </View>
        </View>
    );
}
