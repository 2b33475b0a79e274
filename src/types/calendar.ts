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

/** A time zone: how many ms its wall clock is ahead of UTC at an instant. */
export type Zone = (instantMs: number) => number;

/** What the device's clock said when it was last read. */
export interface ClockReading extends LocalClock {
    now: Date;
}

/** How the device shows an instant. */
export interface LocalClock {
    zone: Zone;
    uses24Hours: boolean;
}
