import { type ReactElement, type RefObject, useEffect } from 'react';
import { Text, View } from 'react-native';
import { isDayInRange } from '@/calendar/days';
import RoundButton from '@/components/Button/RoundButton';
import { useTextRoom } from '@/hooks/useTextRoom';
import { moveFocusTo } from '@/services/focus';
import { DAY_TITLES, spokenDayText } from '@/text/dates';
import { firstThatFits } from '@/text/fitting';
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

export default function DayPager({ day, titleRef, onStep, onClose }: DayPagerProps): ReactElement {
    const [room, gauge] = useTextRoom();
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
                    quiet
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
                    {gauge}
                    <Text
                        testID="day-card-date"
                        numberOfLines={1}
                        maxFontSizeMultiplier={2}
                        style={[typography.strong, layout.centredText]}
                    >
                        {firstThatFits(
                            DAY_TITLES.map((title) => title(day)),
                            room,
                            typography.strong.fontSize,
                        )}
                    </Text>
                    <Text
                        numberOfLines={1}
                        maxFontSizeMultiplier={2}
                        style={[typography.small, layout.centredText]}
                    >
                        {firstThatFits([MOMENT, '12:00 UTC'], room, typography.small.fontSize)}
                    </Text>
                </View>
                <RoundButton
                    quiet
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
