import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import { columnWeekdayName, weekdayName, WEEKDAYS } from '@/text/dateNames';
import { typography } from '@/tokens';
import { styles } from './WeekdayRow.styles';

/** Any taller, and the names have wrapped or grown too large for their columns. */
const MAX_ROW_HEIGHT = 26;

/** Hidden from screen readers, since each cell speaks its own weekday. */
export default memo(function WeekdayRow(): ReactElement {
    const [isCrowded, onLayout] = useIsCrowded(MAX_ROW_HEIGHT);
    return (
        <View aria-hidden testID="weekdays" style={styles.row} onLayout={onLayout}>
            {WEEKDAYS.map((weekday) => (
                <Text key={weekday} style={[typography.note, styles.name]}>
                    {isCrowded ? weekdayName(weekday, 'narrow') : columnWeekdayName(weekday)}
                </Text>
            ))}
        </View>
    );
});
