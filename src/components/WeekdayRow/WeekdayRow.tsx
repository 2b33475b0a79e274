import { memo, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, Text, View } from 'react-native';
import { weekdayName } from '@/text/dateNames';
import { typography } from '@/tokens';
import { styles } from './WeekdayRow.styles';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Any taller, and the names have wrapped or grown too large for their columns. */
const MAX_ROW_HEIGHT = 26;

/** Hidden from screen readers, since each cell speaks its own weekday. */
export default memo(function WeekdayRow(): ReactElement {
    const [width, setWidth] = useState<'short' | 'narrow'>('short');

    function shortenIfCrowded({ nativeEvent }: LayoutChangeEvent): void {
        if (nativeEvent.layout.height > MAX_ROW_HEIGHT) {
            setWidth('narrow');
        }
    }

    return (
        <View aria-hidden testID="weekdays" style={styles.row} onLayout={shortenIfCrowded}>
            {WEEKDAYS.map((weekday) => (
                <Text key={weekday} style={[typography.note, styles.name]}>
                    {weekdayName(weekday, width)}
                </Text>
            ))}
        </View>
    );
});
