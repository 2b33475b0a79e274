// Bold letters' widths as a share of the type size, as in Roboto.
const USUAL_WIDTH = 0.57;
const OTHER_WIDTHS: [letters: RegExp, width: number][] = [
    // Direction marks.
    [/[\u200E\u200F\u2066-\u2069]/g, 0],
    [/[\s.,:()ijlrtιί\u0627\u0644\u060C]/g, 0.3],
    [/[mwMWωώφψΜΦжмфшщыю\u05DE\u05E9]/g, 0.86],
    // The long Arabic letters; Tamil, Malayalam and Ethiopic; Chinese, Japanese and Korean.
    [/[\u0633-\u0638\u0B80-\u0BFF\u0D00-\u0D7F\u1200-\u137F\u2E80-\uD7FF]/g, 1.06],
];

export function widthOf(text: string, fontSize: number): number {
    const shares = OTHER_WIDTHS.reduce(
        (sum, [letters, width]) => sum + (text.match(letters)?.length ?? 0) * (width - USUAL_WIDTH),
        text.length * USUAL_WIDTH,
    );
    return shares * fontSize;
}

/** The first of several forms in which every sample is likely to fit on one line, or else the last. */
export function firstFormThatFits<Value>(
    forms: ((value: Value) => string)[],
    samples: Value[],
    room: number,
    fontSize: number,
): (value: Value) => string {
    return (
        forms.find((form) => samples.every((sample) => widthOf(form(sample), fontSize) <= room)) ??
        forms[forms.length - 1]
    );
}

/** The first of several wordings that is likely to fit on one line, or else the last. */
export function firstThatFits(wordings: string[], room: number, fontSize: number): string {
    return (
        wordings.find((text) => widthOf(text, fontSize) <= room) ?? wordings[wordings.length - 1]
    );
}
