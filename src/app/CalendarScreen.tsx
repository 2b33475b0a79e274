import { type ReactElement, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { localDayOf } from '@/calendar/localTime';
import { canStepMonth, selectedDayOf } from '@/calendar/months';
import DayCard from '@/components/DayCard/DayCard';
import MonthGrid from '@/components/MonthGrid/MonthGrid';
import MonthHeader from '@/components/MonthHeader/MonthHeader';
import MonthPicker from '@/components/MonthPicker/MonthPicker';
import Screen from '@/components/Screen/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCalendarView } from '@/hooks/useCalendarView';
import { useClock } from '@/hooks/useClock';
import { useOneModal } from '@/hooks/useOneModal';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { moveFocusTo } from '@/services/focus';
import { useHemisphere } from '@/stores/settings';
import { spokenMonthText } from '@/text/monthTitles';
import type { ScreenProps } from './routes';

export default function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
    const clock = useClock();
    const today = localDayOf(clock.now, clock.zone);
    const hemisphere = useHemisphere();
    const { modalUp, openModal, showModal, closeModal, reportGone } = useOneModal<
        'card' | 'picker'
    >();
    const {
        view,
        isBehind,
        returnCount,
        showDay,
        selectDay,
        showMonth,
        showToday,
        changeDay,
        changeMonth,
    } = useCalendarView(today);
    const { scrolling, showDownTo } = useScrollIntoView();
    const selectedDay = selectedDayOf(view);
    const cellsRef = useRef<(View | null)[]>([]);
    const titleRef = useRef<View>(null);
    const isBoundForLatitude = useRef(false);
    // A modal speaks for any change that it makes, and at a limit the title takes the focus.
    const isAtLimit = !canStepMonth(view, -1) || !canStepMonth(view, 1);
    useAnnouncement(spokenMonthText(view), modalUp !== null || isAtLimit);

    useEffect(
        () => navigation.addListener('tabPress', () => navigation.isFocused() && showToday()),
        [navigation, showToday],
    );

    function openCard(dayOfMonth: number): void {
        selectDay(dayOfMonth);
        showModal('card');
    }

    function closeForLatitude(): void {
        isBoundForLatitude.current = true;
        closeModal();
    }

    function leaveModal(): void {
        reportGone();
        selectDay(null);
    }

    // A phone detaches a hidden tab, so the change of tab waits for the card's modal to go.
    function leaveCard(): void {
        leaveModal();
        if (isBoundForLatitude.current) {
            isBoundForLatitude.current = false;
            navigation.navigate('Predict', { goesToLatitude: true });
        } else if (view.selectedDay !== null) {
            moveFocusTo(isBehind ? titleRef : { current: cellsRef.current[view.selectedDay] });
        }
    }

    function leavePicker(): void {
        leaveModal();
        moveFocusTo(titleRef);
    }

    return (
        <>
            <Screen
                scrolling={scrolling}
                title={
                    <MonthHeader
                        year={view.year}
                        month={view.month}
                        titleRef={titleRef}
                        onPick={() => showModal('picker')}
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
                    returnCount={returnCount}
                    showDownTo={showDownTo}
                    onOpen={openCard}
                />
            </Screen>
            <MonthPicker
                from={openModal === 'picker' ? view : null}
                onChoose={showMonth}
                onClose={closeModal}
                onHidden={leavePicker}
            />
            {modalUp === 'card' && selectedDay !== null && (
                <DayCard
                    day={selectedDay}
                    clock={clock}
                    hemisphere={hemisphere}
                    isOpen={openModal === 'card'}
                    onChoose={showDay}
                    onStep={changeDay}
                    onClose={closeModal}
                    onChangeLatitude={closeForLatitude}
                    onHidden={leaveCard}
                />
            )}
        </>
    );
}
