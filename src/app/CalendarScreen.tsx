import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';
import { localDayOf } from '@/calendar/localTime';
import { canStepMonth, selectedDayOf } from '@/calendar/months';
import DayCard from '@/components/DayCard/DayCard';
import MonthGrid from '@/components/MonthGrid/MonthGrid';
import RoundButton from '@/components/Button/RoundButton';
import Screen from '@/components/Screen/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalendar } from '@/hooks/useCalendar';
import { useClock } from '@/hooks/useClock';
import { moveFocusTo } from '@/services/focus';
import { useHemisphere } from '@/stores/settings';
import { monthText } from '@/text/dates';

export default function CalendarScreen(): ReactElement {
    const { now, zone } = useClock();
    const today = localDayOf(now, zone);
    const hemisphere = useHemisphere();
    const { view, ...calendar } = useCalendar(today);
    const selectedDay = selectedDayOf(view);
    const selectedCellRef = useRef<View>(null);
    // The card speaks for itself when it is what changed the month.
    useAnnouncement(selectedDay === null ? monthText(view) : null);

    return (
        <>
            <Screen
                title={monthText(view)}
                actions={
                    <>
                        <RoundButton
                            icon="chevron-back"
                            label="Previous month"
                            disabled={!canStepMonth(view, -1)}
                            onPress={() => calendar.changeMonth(-1)}
                        />
                        <RoundButton
                            icon="chevron-forward"
                            label="Next month"
                            disabled={!canStepMonth(view, 1)}
                            onPress={() => calendar.changeMonth(1)}
                        />
                    </>
                }
            >
                <MonthGrid
                    view={view}
                    today={today}
                    hemisphere={hemisphere}
                    selectedCellRef={selectedCellRef}
                    onOpen={calendar.openDay}
                />
            </Screen>
            {selectedDay !== null && (
                <DayCard
                    day={selectedDay}
                    zone={zone}
                    hemisphere={hemisphere}
                    isOpen={calendar.isCardOpen}
                    onChoose={calendar.chooseDay}
                    onStep={calendar.stepDay}
                    onClose={calendar.closeCard}
                    onHidden={() => moveFocusTo(selectedCellRef)}
                />
            )}
        </>
    );
}
