import type { ReactElement, ReactNode } from 'react';
import { isDayInRange } from '@/calendar/days';
import Tappable from '@/components/Button/Tappable';
import Icon from '@/components/Icon/Icon';
import { colors } from '@/tokens';
import type { EpochDay } from '@/types/calendar';
import { styles } from './DayCard.styles';

interface DayRowProps {
    day: EpochDay;
    /** The whole row as one sentence. */
    label: string;
    isFirst: boolean;
    onChoose: (day: EpochDay) => void;
    testID: string;
    children: ReactNode;
}

/** A row that leads to another day's card, if that day has one. */
export default function DayRow({
    day,
    label,
    isFirst,
    onChoose,
    testID,
    children,
}: DayRowProps): ReactElement {
    const inRange = isDayInRange(day);
    return (
        <Tappable
            testID={testID}
            aria-label={label}
            disabled={!inRange}
            onPress={() => onChoose(day)}
            style={[styles.row, styles.tappableRow, !isFirst && styles.divided]}
        >
            {children}
            {/* Unseen, it still keeps the figures in their column. */}
            <Icon name="chevron-forward" color={inRange ? colors.text : 'transparent'} size={18} />
        </Tappable>
    );
}
