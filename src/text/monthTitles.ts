import { dayOfDate } from '@/calendar/days';
import { MONTHS } from '@/calendar/months';
import type { CalendarMonth } from '@/types/calendar';
import { dateFormat } from './dateFormats';
import { firstFormThatFits } from './fitting';

type MonthText = (month: CalendarMonth) => string;

/** Any year will do, since all have four digits of one width. */
const A_YEAR = 2024;

function monthFormat(fields: Intl.DateTimeFormatOptions): MonthText {
    const format = dateFormat(fields);
    return ({ year, month }) => format(dayOfDate(year, month, 1));
}

/** From "January 2027" down to "1/2027". */
const TITLE_FORMS = (['long', 'short', 'numeric'] as const).map((month) =>
    monthFormat({ month, year: 'numeric' }),
);
const SHORT_NAME = monthFormat({ month: 'short' });

export const spokenMonthText: MonthText = TITLE_FORMS[0];

/** The fullest form in which every month fits, so that a title keeps its form all year. */
export function monthTitleFormFor(room: number, fontSize: number): MonthText {
    return firstFormThatFits(
        TITLE_FORMS,
        MONTHS.map((month) => ({ year: A_YEAR, month })),
        room,
        fontSize,
    );
}

/** 1 is January. */
export function shortMonthName(month: number): string {
    return SHORT_NAME({ year: A_YEAR, month });
}
