import { useState } from 'react';
import { isSameMonth, stepDay, stepMonth, viewOfDay, viewOfMonth } from '@/calendar/months';
import type { CalendarMonth, CalendarView, EpochDay } from '@/types/calendar';

interface CalendarViewControls {
    view: CalendarView;
    /** Today has moved on to another month, which the view follows once no day is selected. */
    isBehind: boolean;
    /** Counts the times that today was asked for. */
    returnCount: number;
    showDay: (day: EpochDay) => void;
    selectDay: (dayOfMonth: number | null) => void;
    showMonth: (month: CalendarMonth) => void;
    showToday: () => void;
    changeDay: (step: number) => void;
    changeMonth: (step: number) => void;
}

/** Where the Calendar is. From today's month it follows today into the next. */
export function useCalendarView(today: EpochDay): CalendarViewControls {
    const [view, setView] = useState(() => viewOfMonth(today));
    const [returnCount, setReturnCount] = useState(0);
    const [lastToday, setLastToday] = useState(today);
    const isBehind =
        isSameMonth(view, viewOfMonth(lastToday)) && !isSameMonth(view, viewOfMonth(today));
    if (today !== lastToday && view.selectedDay === null) {
        setLastToday(today);
        if (isBehind) {
            setView(viewOfMonth(today));
        }
    }

    /** A button that is tapped together with a day must not take the day from under its card. */
    function page(toMonth: (from: CalendarView) => CalendarView): void {
        setView((from) => (from.selectedDay === null ? toMonth(from) : from));
    }

    return {
        view,
        isBehind,
        returnCount,
        showDay: (day) => setView(viewOfDay(day)),
        selectDay: (selectedDay) => setView((from) => ({ ...from, selectedDay })),
        showMonth: (month) => setView({ ...month, selectedDay: null }),
        showToday: () => {
            page(() => viewOfMonth(today));
            setReturnCount((count) => count + 1);
        },
        changeDay: (step) => setView((from) => stepDay(from, step)),
        changeMonth: (step) => page((from) => stepMonth(from, step)),
    };
}
