import { useState } from 'react';
import { isSameMonth, stepDay, stepMonth, viewOfDay, viewOfMonth } from '@/calendar/months';
import type { CalendarMonth, CalendarView, EpochDay } from '@/types/calendar';

interface CalendarViewControls {
    view: CalendarView;
    showDay: (day: EpochDay) => void;
    selectDay: (dayOfMonth: number) => void;
    showMonth: (month: CalendarMonth) => void;
    showToday: () => void;
    changeDay: (step: number) => void;
    changeMonth: (step: number) => void;
}

/** Where the Calendar is. From today's month it follows today into the next, unless it is held. */
export function useCalendarView(today: EpochDay, isHeld: boolean): CalendarViewControls {
    const [view, setView] = useState(() => viewOfMonth(today));
    const [lastToday, setLastToday] = useState(today);
    if (today !== lastToday) {
        setLastToday(today);
        if (!isHeld && isSameMonth(view, viewOfMonth(lastToday))) {
            setView(viewOfMonth(today));
        }
    }

    return {
        view,
        showDay: (day) => setView(viewOfDay(day)),
        selectDay: (selectedDay) => setView((from) => ({ ...from, selectedDay })),
        showMonth: (month) => setView({ ...month, selectedDay: null }),
        showToday: () => setView(viewOfMonth(today)),
        changeDay: (step) => setView((from) => stepDay(from, step)),
        changeMonth: (step) => setView((from) => stepMonth(from, step)),
    };
}
