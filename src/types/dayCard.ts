import type { EpochDay } from './calendar';
import type { MoonState, PhaseEvent, TideBand } from './moon';

/** A day's moon at 12:00 UTC. */
export interface DayMoon {
    moon: MoonState;
    /** The whole percent lit in the real sky. */
    skyPercent: number;
    /** Whether the sky is far enough from the moon's own percent for the card to say so. */
    isSkyNoticeable: boolean;
    /** The event that gives the day its name, if one does. */
    namingEvent: PhaseEvent | null;
}

export interface ComingPhase extends PhaseEvent {
    /** The card that shows it, which may lie outside 1900–2100. */
    day: EpochDay;
}

export interface TideDay {
    day: EpochDay;
    coefficient: number;
    band: TideBand;
    /** One of the three days of a spring tide. */
    isBiggest: boolean;
}

export type ShoreTides = 'small' | 'medium' | 'large' | 'biggest';

/** A spring tide in one zone. */
export interface SpringDays {
    firstDay: EpochDay;
    lastDay: EpochDay;
    peakDay: EpochDay;
    coefficient: number;
}
