import { dateOfDay, weekdayOf } from '@/calendar/days';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { DayMoon, TideDay } from '@/types/dayCard';
import type { MoonState, PhaseEventKind } from '@/types/moon';
import { localMomentText, spokenDayText } from './dates';
import { weekdayHeadings } from './weekdays';

const EXACTLY: Record<PhaseEventKind, string> = {
    New: 'Exactly new',
    FirstQuarter: 'Exact quarter',
    Full: 'Exactly full',
    LastQuarter: 'Exact quarter',
};

/** What there is to add to a day's name and percent, which on many days is nothing. */
export function moonNotes(
    day: EpochDay,
    { namingEvent, skyPercent, isSkyNoticeable }: DayMoon,
    clock: LocalClock,
): string[] {
    const notes = isSkyNoticeable ? [`The real moon is nearer ${skyPercent}%`] : [];
    if (namingEvent) {
        const { date, time } = localMomentText(namingEvent.instantUtc, clock, dateOfDay(day).year);
        notes.push(`${EXACTLY[namingEvent.kind]} at ${time}\nyour time, ${date}`);
    }
    return notes;
}

export function spokenDaySummary(day: EpochDay, moon: MoonState): string {
    const lit = `${moon.phaseName}, ${moon.illuminationPct}% lit`;
    return `${spokenDayText(day)}. ${lit}. Tidal coefficient ${moon.coefficient}, ${moon.band}.`;
}

/** "Fri" above "22" */
export function stripDayText(day: EpochDay): string {
    return `${weekdayHeadings().usual[weekdayOf(day)]}\n${dateOfDay(day).day}`;
}

/** Starts with the words on show, so that voice control can pick a day. */
export function spokenTideText({ day, coefficient, band, isBiggest }: TideDay): string {
    const shown = `Coefficient ${coefficient}, ${stripDayText(day).replace('\n', ' ')}`;
    return `${shown}, ${band}${isBiggest ? ', biggest tides likely' : ''}, ${spokenDayText(day)}`;
}

/** The rates are measured by bench/accuracy.ts. */
export function explanationOf(skyPercent: number): string[] {
    return [
        'The coefficient ranks days by rise and fall, from neap (least) to spring (most). If your safety depends on the tide, use local tide tables.',
        'The sea runs a day or two behind. The three underlined days catch the biggest tide 84% of the time where there are two equal tides daily, 68% with unequal ones, 30% with one.',
        'The scale is 70% sun–moon alignment, 30% moon’s nearness. It ignores equinoxes, and isn’t France’s official one.',
        `The percent follows the average lunar month. The real moon is ${skyPercent}% lit.`,
    ];
}
