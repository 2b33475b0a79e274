// "Wall ms" are a zone's wall-clock reading, counted as though it were UTC.
import type { EpochDay, Zone } from '@/types/calendar';
import { dayOfDate, MS_PER_DAY, MS_PER_MINUTE } from './days';

/** A moment as a wall clock shows it. */
export interface LocalFields {
    /** YYYY-MM-DD */
    date: string;
    /** HH:mm */
    time: string;
}

export const UTC: Zone = () => 0;

export function wallMsAt(instant: Date, zone: Zone): number {
    return instant.getTime() + zone(instant.getTime());
}

export function wallMsOfFields({ date, time }: LocalFields): number {
    const [year, month, day] = date.split('-').map(Number);
    const [hour, minute] = time.split(':').map(Number);
    return dayOfDate(year, month, day) * MS_PER_DAY + (60 * hour + minute) * MS_PER_MINUTE;
}

export function localDayOf(instant: Date, zone: Zone): EpochDay {
    return Math.floor(wallMsAt(instant, zone) / MS_PER_DAY);
}

/** Dropping the seconds of the result rounds to the nearest minute, in any zone. */
export function nearestMinuteOf(instantUtc: string): Date {
    return new Date(Date.parse(instantUtc) + MS_PER_MINUTE / 2);
}

export function localFieldsOf(instant: Date, zone: Zone): LocalFields {
    const [date, time] = new Date(wallMsAt(instant, zone)).toISOString().split('T');
    // A year after 9999 comes with a sign and padding.
    return { date: date.replace(/^\+0*/, ''), time: time.slice(0, 5) };
}

/**
 * When a wall clock shows a reading, earliest first. One that a clock change repeats comes twice,
 * and one that it skips resolves forward.
 */
export function instantsAtWall(wallMs: number, zone: Zone): Date[] {
    const offsets = new Set([zone(wallMs - MS_PER_DAY), zone(wallMs + MS_PER_DAY)]);
    const candidates = [...offsets].map((offset) => new Date(wallMs - offset));
    const matches = candidates.filter((instant) => wallMsAt(instant, zone) === wallMs);
    return matches.length > 0 ? matches : candidates.slice(0, 1);
}
