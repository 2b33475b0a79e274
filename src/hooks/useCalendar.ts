import { useMemo, useState } from 'react';
import { selectedDayOf, stepMonth, viewOfDay, viewOfMonth } from '@/calendar/months';
import { shieldLastTap } from '@/stores/lastTap';
import type { CalendarView, EpochDay } from '@/types/calendar';

interface CalendarState {
    /** Null until the user moves, and until then the view follows today's month. */
    view: CalendarView | null;
    isCardOpen: boolean;
}

/** These keep their identity, so that cells and gestures need not update with each day. */
interface CardActions {
    openDay: (day: EpochDay) => void;
    chooseDay: (day: EpochDay) => void;
    stepDay: (step: number) => void;
    closeCard: () => void;
}

interface Calendar extends CalendarState, CardActions {
    view: CalendarView;
    changeMonth: (step: number) => void;
}

export function useCalendar(today: EpochDay): Calendar {
    const [state, setState] = useState<CalendarState>({
        view: null,
        isCardOpen: false,
    });
    const todaysView = viewOfMonth(today);

    const cardActions = useMemo((): CardActions => {
        // A tap on a card that is already sliding out must not change the day.
        const moveOpenCard = (move: (from: EpochDay) => EpochDay): void =>
            setState((current) => {
                const from = current.view && selectedDayOf(current.view);
                return current.isCardOpen && from !== null
                    ? { ...current, view: viewOfDay(move(from)) }
                    : current;
            });
        return {
            openDay: (day) => setState({ view: viewOfDay(day), isCardOpen: true }),
            chooseDay: (day) => {
                // The strip and the peak move on under the finger, so a double tap would overshoot.
                shieldLastTap();
                moveOpenCard(() => day);
            },
            stepDay: (step) => moveOpenCard((from) => from + step),
            closeCard: () => setState((current) => ({ ...current, isCardOpen: false })),
        };
    }, []);

    return {
        ...state,
        ...cardActions,
        view: state.view ?? todaysView,
        changeMonth: (step) =>
            setState(({ view }) => ({
                view: stepMonth(view ?? todaysView, step),
                isCardOpen: false,
            })),
    };
}
