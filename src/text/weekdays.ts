import { dayOfDate } from '@/calendar/days';
import { dateFormat } from './dateFormats';

/** From a Monday. */
const A_WEEK = [1, 2, 3, 4, 5, 6, 7].map((day) => dayOfDate(2024, 1, day));

export const shortWeekday = dateFormat({ weekday: 'short' });
const narrowWeekday = dateFormat({ weekday: 'narrow' });

/** The most letters that fit a seventh of a phone's width. */
const COLUMN_LETTERS = 4;

const ENGLISH_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface WeekdayHeadings {
    /** The short names if they fit, or else the language's own initials, or else English names. */
    usual: string[];
    initials: string[];
}

function listHeadings(): WeekdayHeadings {
    const [short, narrow] = [A_WEEK.map(shortWeekday), A_WEEK.map(narrowWeekday)];
    const fits = short.every((name) => name.length <= COLUMN_LETTERS);
    // A language with no initials of its own, such as Urdu or Swahili, is given English ones by Intl.
    const hasOwnInitials = narrow.join('') !== 'MTWTFSS';
    return { usual: fits ? short : hasOwnInitials ? narrow : ENGLISH_NAMES, initials: narrow };
}

let headings: WeekdayHeadings | undefined;

/** From Monday. */
export function weekdayHeadings(): WeekdayHeadings {
    return (headings ??= listHeadings());
}
