import { type ReactElement, type RefObject, useEffect } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { isDayInRange } from '@/calendar/days';
import RoundButton from '@/components/Button/RoundButton';
import { moveFocusTo } from '@/services/focus';
import { dayText, spokenDayText } from '@/text/dates';
import { layout, typography } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface DayPagerProps {
    day: EpochDay;
    titleRef: RefObject<View | null>;
    onStep: (step: number) => void;
    onClose: () => void;
}

const MOMENT = 'Figures for 12:00 UTC';

/** Below this a long month's name would wrap on some days and not on others. */
const LONG_MONTH_MIN_WIDTH = 360;

export default function DayPager({ day, titleRef, onStep, onClose }: DayPagerProps): ReactElement {
    const { width, fontScale } = useWindowDimensions();
    const month = width / fontScale < LONG_MONTH_MIN_WIDTH ? 'short' : 'long';
    const hasPrevious = isDayInRange(day - 1);
    const hasNext = isDayInRange(day + 1);

    // An arrow that becomes disabled would drop the focus outside the dialog.
    useEffect(() => {
        if (!hasPrevious || !hasNext) {
            moveFocusTo(titleRef);
        }
    }, [hasPrevious, hasNext, titleRef]);

    return (
        <View style={styles.pager}>
            <View style={styles.pill}>
                <RoundButton
                    icon="chevron-back"
                    label="Previous day"
                    disabled={!hasPrevious}
                    onPress={() => onStep(-1)}
                />
                <View
                    ref={titleRef}
                    accessible
                    role="heading"
                    aria-level={2}
                    aria-label={`${spokenDayText(day)}. ${MOMENT}`}
                    tabIndex={-1}
                    style={styles.pagerTitle}
                >
                    <Text
                        testID="day-card-date"
                        maxFontSizeMultiplier={2}
                        style={[typography.strong, layout.centredText]}
                    >
                        {dayText(day, { weekday: 'short', month })}
                    </Text>
                    <Text maxFontSizeMultiplier={2} style={[typography.small, layout.centredText]}>
                        {MOMENT}
                    </Text>
                </View>
                <RoundButton
                    icon="chevron-forward"
                    label="Next day"
                    disabled={!hasNext}
                    onPress={() => onStep(1)}
                />
            </View>
            <RoundButton quiet icon="close" label="Close" onPress={onClose} />
        </View>
    );
}
