import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { MONTHS } from '@/calendar/months';
import PillButton from '@/components/Button/PillButton';
import { useTextRoom } from '@/components/TextGauge/useTextRoom';
import { clamp } from '@/maths';
import { widthOf } from '@/text/fitting';
import { shortMonthName } from '@/text/monthTitles';
import { spacing, typography } from '@/tokens';
import { styles } from './MonthPicker.styles';

interface MonthButtonsProps {
    /** The month that the Calendar is on, if it is in this year. */
    current: number | null;
    /** Is given January's button. */
    firstRef: Ref<View>;
    onChoose: (month: number) => void;
}

export default function MonthButtons({
    current,
    firstRef,
    onChoose,
}: MonthButtonsProps): ReactElement {
    const [room, gauge] = useTextRoom();
    const names = MONTHS.map((month) => shortMonthName(month));
    const widest = Math.max(...names.map((name) => widthOf(name, typography.strong.fontSize)));
    const columns = clamp(Math.floor(room / (widest + spacing.gap)), 2, 4);
    return (
        <View style={styles.months}>
            {gauge}
            {MONTHS.map((month, place) => (
                <View key={month} style={[styles.monthPlace, { width: `${99.9 / columns}%` }]}>
                    <PillButton
                        ref={place === 0 ? firstRef : undefined}
                        testID={`month-${month}`}
                        text={names[place]}
                        label={month === current ? `${names[place]}, selected` : undefined}
                        quiet={month !== current}
                        onPress={() => onChoose(month)}
                        style={styles.month}
                    />
                </View>
            ))}
        </View>
    );
}
