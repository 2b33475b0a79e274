import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useIsCrowded } from '@/hooks/useIsCrowded';
import { weekdayName } from '@/text/dateNames';
import { typography } from '@/tokens';
import { styles } from './WeekdayRow.styles';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Any taller, and the names have wrapped or grown too large for their columns. */
const MAX_ROW_HEIGHT = 26;

/** Hidden from screen readers, since each cell speaks its own weekday. */
export default memo(function WeekdayRow(): ReactElement {
    const [isCrowded, onLayout] = useIsCrowded(MAX_ROW_HEIGHT);
    return (
        <View aria-hidden testID="weekdays" style={styles.row} onLayout={onLayout}>
            {WEEKDAYS.map((weekday) => (
                <Text key={weekday} style={[typography.note, styles.name]}>
                    {weekdayName(weekday, isCrowded ? 'narrow' : 'short')}
                </Text>
            ))}
        </View>
    );
});
