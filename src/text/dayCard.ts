import { fullestNightFor } from '@/almanac/dayMoon';
import { dateOfDay, noonOf, weekdayOf } from '@/calendar/days';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { DayMoon, ShoreTides, TideDay } from '@/types/dayCard';
import type { MoonState, PhaseEventKind } from '@/types/moon';
import { localMomentOf, spokenDayText, weekdayText, yearlessDayTexts } from './dates';
import { firstThatFits } from './fitting';
import { weekdayHeadings } from './weekdays';

const EXACTLY: Record<PhaseEventKind, string> = {
    New: 'Exactly new',
    FirstQuarter: 'Exact quarter',
    Full: 'Exactly full',
    LastQuarter: 'Exact quarter',
};

/** When a day's figures hold, from the usual wording to the one for the least room. */
export function figuresTimeWordings(day: EpochDay, clock: LocalClock): string[] {
    const noon = noonOf(day);
    const local = localMomentOf(noon.toISOString(), clock);
    const time = local.day === day ? local.time : `${local.time} ${weekdayText(local.day)}`;
    const fuller =
        clock.zone(noon.getTime()) === 0
            ? ['At 12:00 UTC']
            : [`At ${time} your time (12:00 UTC)`, `At ${time} your time`];
    // A bare time would pass for that of high water.
    return [...fuller, `Moon at ${time}`];
}

/** What a note's line has left for a date on a narrow phone, in units of its type size. */
const NOTE_DATE_ROOM = 8;

/** A day so close to the card's own that its year goes without saying, and at need its weekday. */
function adjoiningDayText(day: EpochDay): string {
    return firstThatFits(yearlessDayTexts(day), NOTE_DATE_ROOM, 1);
}

/** What there is to add to a day's name and percent, which on many days is nothing. */
export function moonNotes(
    day: EpochDay,
    { namingEvent, skyPercent, isSkyNoticeable }: DayMoon,
    clock: LocalClock,
): string[] {
    const notes = isSkyNoticeable ? [`In the sky then: ${skyPercent}% lit`] : [];
    if (namingEvent) {
        const local = localMomentOf(namingEvent.instantUtc, clock);
        notes.push(
            `${EXACTLY[namingEvent.kind]} at ${local.time}\nyour time, ${adjoiningDayText(local.day)}`,
        );
    }
    const fullestNight = fullestNightFor(day, clock.zone);
    if (fullestNight !== null) {
        notes.push(`Fullest night: ${adjoiningDayText(fullestNight)}`);
    }
    return notes;
}

export function shoreText(tides: ShoreTides): string {
    return tides === 'biggest'
        ? 'The fortnight’s biggest tides likely'
        : `At the shore: ${tides} tides likely`;
}

export function spokenDaySummary(day: EpochDay, moon: MoonState, tides: ShoreTides): string {
    const lit = `${moon.phaseName}, ${moon.illuminationPct}% lit`;
    const coefficient = `Tidal coefficient ${moon.coefficient}, ${moon.band}`;
    return `${spokenDayText(day)}. ${lit}. ${coefficient}. ${shoreText(tides)}.`;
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
