import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { localDayOf } from '@/calendar/localTime';
import { selectedDayOf } from '@/calendar/months';
import DayCard from '@/components/DayCard/DayCard';
import MonthGrid from '@/components/MonthGrid/MonthGrid';
import MonthHeader from '@/components/MonthPicker/MonthHeader';
import MonthPicker from '@/components/MonthPicker/MonthPicker';
import Screen from '@/components/Screen/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalendarView } from '@/hooks/useCalendarView';
import { useClock } from '@/hooks/useClock';
import { moveFocusTo } from '@/services/focus';
import { useHemisphere } from '@/stores/settings';
import { monthTitles } from '@/text/dates';
import type { ScreenProps } from './routes';

export default function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
    const clock = useClock();
    const today = localDayOf(clock.now, clock.zone);
    const hemisphere = useHemisphere();
    const [isCardOpen, setCardOpen] = useState(false);
    const [isPicking, setPicking] = useState(false);
    const { view, showDay, selectDay, showMonth, showToday, changeDay, changeMonth } =
        useCalendarView(today, isCardOpen);
    const selectedDay = selectedDayOf(view);
    const cellsRef = useRef<(View | null)[]>([]);
    const titleRef = useRef<View>(null);
    const isBoundForLatitude = useRef(false);
    // The card speaks for itself when it is what changed the month.
    useAnnouncement(selectedDay === null ? monthTitles(view)[0] : null);

    useEffect(
        () => navigation.addListener('tabPress', () => navigation.isFocused() && showToday()),
        [navigation, showToday],
    );

    function openCard(dayOfMonth: number): void {
        selectDay(dayOfMonth);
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
        } else if (view.selectedDay !== null) {
            moveFocusTo({ current: cellsRef.current[view.selectedDay] });
        }
    }

    return (
        <>
            <Screen
                title={
                    <MonthHeader
                        year={view.year}
                        month={view.month}
                        titleRef={titleRef}
                        onPick={() => setPicking(true)}
                        onToday={showToday}
                        onStep={changeMonth}
                    />
                }
            >
                <MonthGrid
                    year={view.year}
                    month={view.month}
                    today={today}
                    hemisphere={hemisphere}
                    cellsRef={cellsRef}
                    onOpen={openCard}
                />
            </Screen>
            <MonthPicker
                from={isPicking ? view : null}
                onChoose={showMonth}
                onClose={() => setPicking(false)}
                onHidden={() => moveFocusTo(titleRef)}
            />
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
