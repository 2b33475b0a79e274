import type { MoonState, PhaseEvent, TideBand, TideTrend } from './moon';

/** A Gregorian date with no time or zone, as whole days since 1970-01-01. */
export type EpochDay = number;

export interface CalendarMonth {
    year: number;
    /** 1 to 12. */
    month: number;
}

export interface CalendarDate extends CalendarMonth {
    day: number;
}

export interface CalendarView extends CalendarMonth {
    /** The day of the month. */
    selectedDay: number | null;
}

export interface TideDay {
    day: EpochDay;
    coefficient: number;
    band: TideBand;
    /** False outside 1900–2100, where a day is shown but cannot be opened. */
    inRange: boolean;
}

/** Everything on the day card, for 12:00 UTC. */
export interface DayFigures {
    day: EpochDay;
    moon: MoonState;
    /** Percent lit from the moon's true position, unrounded. */
    truePercent: number;
    event: PhaseEvent;
    /** Whether `event` gives the day its name; otherwise it is the next one. */
    eventNamesDay: boolean;
    trend: TideTrend;
    /** Seven days, with this one in the middle. */
    week: TideDay[];
    nextPeak: TideDay;
}

/** A time zone: how many ms its wall clock is ahead of UTC at an instant. */
export type Zone = (instantMs: number) => number;

/** What the device's clock said when it was last read. */
export interface ClockReading {
    now: Date;
    zone: Zone;
}
