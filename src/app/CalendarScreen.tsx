import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';
import { localDayOf } from '@/calendar/localTime';
import { canStepMonth, selectedDayOf } from '@/calendar/months';
import RoundButton from '@/components/Button/RoundButton';
import DayCard from '@/components/DayCard/DayCard';
import MonthGrid from '@/components/MonthGrid/MonthGrid';
import Screen from '@/components/Screen/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalendarView } from '@/hooks/useCalendarView';
import { useClock } from '@/hooks/useClock';
import { moveFocusTo } from '@/services/focus';
import { useHemisphere } from '@/stores/settings';
import { monthText } from '@/text/dates';
import type { EpochDay } from '@/types/calendar';
import type { ScreenProps } from './routes';

export default function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
    const clock = useClock();
    const today = localDayOf(clock.now, clock.zone);
    const hemisphere = useHemisphere();
    const [isCardOpen, setCardOpen] = useState(false);
    const { view, showDay, changeDay, changeMonth } = useCalendarView(today, isCardOpen);
    const selectedDay = selectedDayOf(view);
    const selectedCellRef = useRef<View>(null);
    const isBoundForLatitude = useRef(false);
    // The card speaks for itself when it is what changed the month.
    useAnnouncement(selectedDay === null ? monthText(view) : null);

    function openCard(day: EpochDay): void {
        showDay(day);
        setCardOpen(true);
        isBoundForLatitude.current = false;
    }

    function closeForLatitude(): void {
        isBoundForLatitude.current = true;
        setCardOpen(false);
    }

    // A phone detaches a hidden tab, so the change of tab waits for the card's modal to go.
    function leaveCard(): void {
        if (isBoundForLatitude.current) {
            navigation.navigate('Predict', { goesToLatitude: true });
        } else {
            moveFocusTo(selectedCellRef);
        }
    }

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
                            onPress={() => changeMonth(-1)}
                        />
                        <RoundButton
                            icon="chevron-forward"
                            label="Next month"
                            disabled={!canStepMonth(view, 1)}
                            onPress={() => changeMonth(1)}
                        />
                    </>
                }
            >
                <MonthGrid
                    view={view}
                    today={today}
                    hemisphere={hemisphere}
                    selectedCellRef={selectedCellRef}
                    onOpen={openCard}
                />
            </Screen>
            {selectedDay !== null && (
                <DayCard
                    day={selectedDay}
                    clock={clock}
                    hemisphere={hemisphere}
                    isOpen={isCardOpen}
                    onChoose={showDay}
                    onStep={changeDay}
                    onClose={() => setCardOpen(false)}
                    onChangeLatitude={closeForLatitude}
                    onHidden={leaveCard}
                />
            )}
        </>
    );
}
