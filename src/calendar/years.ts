import { dateOfDay, FIRST_DAY, LAST_DAY } from './days';

export const FIRST_YEAR = dateOfDay(FIRST_DAY).year;
export const LAST_YEAR = dateOfDay(LAST_DAY).year;

export function isYearInRange(year: number): boolean {
    return year >= FIRST_YEAR && year <= LAST_YEAR;
}

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow each other. */
function valueOf(digit: string): number {
    let zero = digit.codePointAt(0)!;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) {
        zero--;
    }
    return (digit.codePointAt(0)! - zero) % 10;
}

/** The year in range that a text names, in the digits of any script, or else null. */
export function readYear(text: string): number | null {
    // A year pasted from right-to-left text brings unseen direction marks.
    const digits = [...text.replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '').trim()];
    if (digits.length !== 4 || !digits.every((each) => DIGIT.test(each))) {
        return null;
    }
    const year = Number(digits.map(valueOf).join(''));
    return isYearInRange(year) ? year : null;
}
