import { type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useIsCrowded } from '@/components/TextGauge/useIsCrowded';
import { weekdayHeadings } from '@/text/weekdays';
import { typography } from '@/tokens';
import { styles } from './MonthGrid.styles';

/** Seven short names, with a gap after each. */
const NEEDED_WIDTH = 230;

/** Hidden from screen readers, since each cell speaks its own weekday. */
export default function WeekdayRow(): ReactElement {
    const [isCrowded, gauge] = useIsCrowded(NEEDED_WIDTH);
    return (
        <View aria-hidden testID="weekdays" style={styles.weekdays}>
            {gauge}
            {weekdayHeadings()[isCrowded ? 'initials' : 'usual'].map((name, weekday) => (
                <Text key={weekday} style={[typography.note, styles.weekday]}>
                    {name}
                </Text>
            ))}
        </View>
    );
}
