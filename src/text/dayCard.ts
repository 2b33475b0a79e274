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

/** When a day's figures hold, from the fullest wording to the shortest. */
export function figuresTimeWordings(day: EpochDay, clock: LocalClock): string[] {
    const noon = noonOf(day);
    if (clock.zone(noon.getTime()) === 0) {
        return ['At 12:00 UTC', '12:00 UTC'];
    }
    const local = localMomentOf(noon.toISOString(), clock);
    const time = local.day === day ? local.time : `${local.time} ${weekdayText(local.day)}`;
    return [`At ${time} your time (12:00 UTC)`, `At ${time} your time`, time];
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

/** bench/accuracy.ts measures how far the days can be trusted. */
export function explanationOf(skyPercent: number): string[] {
    return [
        'The coefficient is a rough score for tide strength. If your safety depends on the tide, use local tide tables.',
        '“Spring” isn’t the season: it means higher high water and lower low water. “Neap” is the opposite.',
        'The underlined days usually catch the fortnight’s biggest tide, but some coasts differ. The underline says little where there’s one tide a day.',
        'The score is 70% sun–moon alignment, 30% the moon’s nearness. It ignores equinoxes, and isn’t France’s official scale.',
        `Percent lit follows the average lunar month. In the sky at the time above: ${skyPercent}% lit.`,
    ];
}
