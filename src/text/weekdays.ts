import { dayOfDate } from '@/calendar/days';
import { dateFormat } from './dateFormats';

const A_MONDAY = dayOfDate(2024, 1, 1);

/** The most letters that fit a seventh of a phone's width. */
const COLUMN_LETTERS = 4;

interface WeekdayHeadings {
    /** The short names, or the initials in a language whose short names are whole words. */
    usual: string[];
    initials: string[];
}

function namesOf(weekday: 'short' | 'narrow'): string[] {
    const name = dateFormat({ weekday });
    return Array.from({ length: 7 }, (_, place) => name(A_MONDAY + place));
}

function listHeadings(): WeekdayHeadings {
    const [short, narrow] = [namesOf('short'), namesOf('narrow')];
    const cutTo = (letters: number): string[] => short.map((name) => name.slice(0, letters));
    const fits = short.every((name) => name.length <= COLUMN_LETTERS);
    // A language with no initials of its own, such as Urdu or Swahili, is given English ones.
    const areBorrowed = narrow.join('') === 'MTWTFSS' && cutTo(1).join('') !== 'MTWTFSS';
    return areBorrowed
        ? { usual: cutTo(COLUMN_LETTERS), initials: cutTo(2) }
        : { usual: fits ? short : narrow, initials: narrow };
}

let headings: WeekdayHeadings | undefined;

/** From Monday. */
export function weekdayHeadings(): WeekdayHeadings {
    return (headings ??= listHeadings());
}
