import { type ReactElement, useState } from 'react';
import { Text, View } from 'react-native';
import { seasonFrom, springDaysFrom } from '@/almanac/dayTides';
import { dateOfDay, dayOfDate } from '@/calendar/days';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { nearbyDaysText } from '@/text/dates';
import { widthOf } from '@/text/fitting';
import { typography } from '@/tokens';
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

/** Wednesday to Friday, in a month whose name is long in most languages. */
const LONG_RANGE = [dayOfDate(2027, 9, 22), dayOfDate(2027, 9, 24)];

/** For the two headings on one line. */
const HEADINGS_WIDTH = 250;

/** What a row's coefficient and chevron take. */
const FIGURE_WIDTH = 65;

export default function SpringTideList({ day, zone, onChoose }: SpringTideListProps): ReactElement {
    const [isOpen, setOpen] = useState(false);
    const season = isOpen ? seasonFrom(day, zone) : null;
    const springs = season?.springs ?? springDaysFrom(day, zone, FOLDED_COUNT);
    const { year } = dateOfDay(day);
    // One range of this language's days stands for all, so that every row is laid out alike.
    const rangeWidth = widthOf(
        nearbyDaysText(LONG_RANGE, dateOfDay(LONG_RANGE[0]).year),
        typography.strong.fontSize,
    );
    const [isCrowded, gauge] = useIsCrowded(Math.max(HEADINGS_WIDTH, rangeWidth + FIGURE_WIDTH));
    return (
        <View style={styles.springs}>
            {gauge}
            <View style={styles.row}>
                <View style={[strip.mark, strip.key]} />
                <Text role="heading" aria-level={3} style={[typography.note, styles.fill]}>
                    Biggest tides likely
                </Text>
                <Text style={[typography.note, styles.atEnd]}>
                    {isCrowded ? 'Peak\ncoefficient' : 'Peak coefficient'}
                </Text>
            </View>
            {springs.map((spring, place) => (
                <SpringTideRow
                    key={spring.peakDay}
                    {...spring}
                    knownYear={year}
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
