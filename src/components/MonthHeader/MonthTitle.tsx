import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import { useTextRoom } from '@/components/TextGauge/useTextRoom';
import { monthTitleFormFor, spokenMonthText } from '@/text/monthTitles';
import { layout, typography } from '@/tokens';
import type { CalendarMonth } from '@/types/calendar';
import { styles } from './MonthHeader.styles';

interface MonthTitleProps extends CalendarMonth {
    ref: Ref<View>;
    onPress: () => void;
}

export default function MonthTitle({ year, month, ref, onPress }: MonthTitleProps): ReactElement {
    const [room, gauge] = useTextRoom();
    const titleOf = monthTitleFormFor(room, typography.title.fontSize);
    const spoken = spokenMonthText({ year, month });
    const button = (
        <Tappable
            ref={ref}
            testID="go-to-month"
            aria-label={`${spoken}, go to month`}
            onPress={onPress}
            style={[styles.row, styles.title]}
        >
            <Text numberOfLines={1} style={[typography.title, layout.shrink]}>
                {titleOf({ year, month })}
            </Text>
            <View style={styles.caret} />
        </Tappable>
    );
    return (
        <>
            <View style={styles.besideCaret}>{gauge}</View>
            {Platform.OS === 'web' ? (
                <View role="heading" aria-level={1} aria-live="polite">
                    {button}
                </View>
            ) : (
                // On a phone a heading must be an element itself, and would hide a button inside it.
                <View>
                    <View
                        accessible
                        role="heading"
                        aria-label={spoken}
                        style={StyleSheet.absoluteFill}
                    />
                    {button}
                </View>
            )}
        </>
    );
}
