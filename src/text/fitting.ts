/** A bold letter's width as a share of the type size, on the generous side. */
const LETTER_WIDTH = 0.53;

export function widthOf(text: string, fontSize: number): number {
    // Chinese, Japanese and Korean characters are twice as wide.
    return text.replace(/[\u2E80-\uD7FF]/g, '..').length * LETTER_WIDTH * fontSize;
}

/** The first of several wordings that is likely to fit on one line, or else the last. */
export function firstThatFits(wordings: string[], room: number, fontSize: number): string {
    return (
        wordings.find((text) => widthOf(text, fontSize) <= room) ?? wordings[wordings.length - 1]
    );
}
