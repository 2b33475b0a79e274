import { useState } from 'react';
import { isSameMonth, stepDay, stepMonth, viewOfDay, viewOfMonth } from '@/calendar/months';
import type { CalendarView, EpochDay } from '@/types/calendar';

interface CalendarViewControls {
    view: CalendarView;
    showDay: (day: EpochDay) => void;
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
        changeDay: (step) => setView((from) => stepDay(from, step)),
        changeMonth: (step) => setView((from) => stepMonth(from, step)),
    };
}
