import type { ReactElement, RefObject } from 'react';
import { Text, View } from 'react-native';
import { dateOfDay, isDayInRange } from '@/calendar/days';
import RoundButton from '@/components/Button/RoundButton';
import StepButton from '@/components/Button/StepButton';
import { useTextRoom } from '@/components/TextGauge/useTextRoom';
import { dayTitleFormFor, spokenDayText } from '@/text/dates';
import { figuresTimeWordings } from '@/text/dayCard';
import { firstThatFits } from '@/text/fitting';
import { typography } from '@/tokens';
import type { EpochDay, LocalClock } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface DayPagerProps {
    day: EpochDay;
    clock: LocalClock;
    titleRef: RefObject<View | null>;
    onStep: (step: number) => void;
    onClose: () => void;
}

/** For "Moon at 12:00 AM Wed" between the arrows, where it would wrap on some weekdays only. */
const NEEDED_WIDTH = 135;

export default function DayPager({
    day,
    clock,
    titleRef,
    onStep,
    onClose,
}: DayPagerProps): ReactElement {
    const [room, gauge] = useTextRoom();
    const isCrowded = room < NEEDED_WIDTH;
    const firstOfMonth = day + 1 - dateOfDay(day).day;
    const titleOf = dayTitleFormFor(firstOfMonth, room, typography.strong.fontSize);
    const wordings = figuresTimeWordings(day, clock);
    const arrow = {
        quiet: true,
        unit: 'day',
        canStep: (steps: number) => isDayInRange(day + steps),
        onStep,
        focusAtLimit: titleRef,
    };

    const time = (
        <Text
            aria-hidden
            testID="day-card-time"
            maxFontSizeMultiplier={2}
            style={[typography.small, styles.pagerTime]}
        >
            {firstThatFits(wordings, room, typography.small.fontSize)}
        </Text>
    );

    return (
        <>
            <View style={styles.pager}>
                <View style={styles.pill}>
                    <StepButton {...arrow} step={-1} />
                    <View
                        ref={titleRef}
                        accessible
                        role="heading"
                        aria-level={2}
                        aria-label={`${spokenDayText(day)}. ${wordings[0]}`}
                        tabIndex={-1}
                        style={styles.pagerTitle}
                    >
                        {gauge}
                        <Text
                            testID="day-card-date"
                            numberOfLines={1}
                            maxFontSizeMultiplier={2}
                            style={[typography.strong, styles.pagerDate]}
                        >
                            {titleOf(day)}
                        </Text>
                        {!isCrowded && time}
                    </View>
                    <StepButton {...arrow} step={1} />
                </View>
                <RoundButton quiet icon="close" label="Close" onPress={onClose} />
            </View>
            {isCrowded && time}
        </>
    );
}
