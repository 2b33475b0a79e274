export type PhaseName =
    | 'New Moon'
    | 'Waxing Crescent'
    | 'First Quarter'
    | 'Waxing Gibbous'
    | 'Full Moon'
    | 'Waning Gibbous'
    | 'Last Quarter'
    | 'Waning Crescent';

export type TideBand = 'Neap' | 'Moderate' | 'Spring';

export type Hemisphere = 'Northern' | 'Southern';

export interface MoonState {
    instantUtc: string;
    ageDays: number;
    /** 0 at new moon, 180 at full. */
    phaseAngleDeg: number;
    illuminationPct: number;
    phaseName: PhaseName;
    waxing: boolean;
    coefficient: number;
    band: TideBand;
}

export type PhaseEventKind = 'New' | 'FirstQuarter' | 'Full' | 'LastQuarter';

export interface PhaseEvent {
    kind: PhaseEventKind;
    instantUtc: string;
}

export interface SpringTide {
    /** The day whose coefficient is highest at 12:00 UTC, as YYYY-MM-DD. */
    peakDate: string;
    coefficient: number;
    /** The coefficient's crest plus 36 hours. */
    biggestUtc: string;
}
