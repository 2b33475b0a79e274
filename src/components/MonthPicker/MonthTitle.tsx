import type { ReactElement, Ref } from 'react';
import { Text, View } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import { useTextRoom } from '@/hooks/useTextRoom';
import { monthTitles } from '@/text/dates';
import { firstThatFits } from '@/text/fitting';
import { layout, typography } from '@/tokens';
import type { CalendarMonth } from '@/types/calendar';
import { styles } from './MonthPicker.styles';

interface MonthTitleProps extends CalendarMonth {
    ref: Ref<View>;
    onPress: () => void;
}

export default function MonthTitle({ year, month, ref, onPress }: MonthTitleProps): ReactElement {
    const [room, gauge] = useTextRoom();
    const titles = monthTitles({ year, month });
    return (
        <>
            <View style={styles.besideCaret}>{gauge}</View>
            <View role="heading" aria-level={1} aria-live="polite">
                <Tappable
                    ref={ref}
                    testID="go-to-month"
                    aria-label={`${titles[0]}, go to month`}
                    onPress={onPress}
                    style={[styles.row, styles.title]}
                >
                    <Text numberOfLines={1} style={[typography.title, layout.shrink]}>
                        {firstThatFits(titles, room, typography.title.fontSize)}
                    </Text>
                    <View style={styles.caret} />
                </Tappable>
            </View>
        </>
    );
}
