import * as fc from 'fast-check';
import { readYear } from './years';

const SCRIPTS = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
    .filter((script) => /^\p{Nd}+$/u.test(script.format(1234567890)));

test("any script's digits, with any spaces or direction marks around them, are read as the year", () => {
    expect(SCRIPTS.length).toBeGreaterThan(50);
    const padding = fc.constantFrom('', ' ', '\t', '\u00A0', '\u3000', '\u200F', ' \u2067');
    fc.assert(
        fc.property(
            fc.constantFrom(...SCRIPTS),
            fc.integer({ min: 1850, max: 2150 }),
            padding,
            padding,
            (script, year, before, after) => {
                const expected = year < 1900 || year > 2100 ? null : year;
                expect(readYear(before + script.format(year) + after)).toBe(expected);
            },
        ),
    );
});

test.each([
    ['1899', null],
    ['1900', 1900],
    ['2100', 2100],
    ['2101', null],
    ['2e03', null],
    ['0x7D0', null],
    ['1969.', null],
    ['²⁰²⁷', null],
])('%p is read as %p', (text, year) => {
    expect(readYear(text)).toBe(year);
});
