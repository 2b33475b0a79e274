import { plain } from '@test/cases';
import { device } from '@test/device';
import { epochDay } from '@test/oracle';

function textsIn(locale: string, hermes = null) {
    Object.assign(device, { locale, hermes });
    jest.resetModules();
    return {
        ...jest.requireActual('./dates'),
        ...jest.requireActual('./monthTitles'),
        ...jest.requireActual('./weekdays'),
    };
}

const JANUARY = { year: 2027, month: 1 };

describe.each([null, 'ios', 'android'])('with Hermes’s Intl on %p', (hermes) => {
    test.each([
        ['pl-PL', '2019-12-24', '24 grudnia 2019'],
        ['ru-RU', '2024-06-09', '9 июня 2024'],
        ['fi-FI', '2026-09-28', '28. syyskuuta 2026'],
        ['en-US', '2027-01-22', 'January 22, 2027'],
        ['ja-JP', '2027-01-22', '2027年1月22日'],
    ])('in %s, %s has the order and the case of %s', (locale, date, expected) => {
        const { dayTitleFormFor, spokenDayText } = textsIn(locale, hermes);
        expect(dayTitleFormFor(0, Infinity, 15)(epochDay(date))).toContain(expected);
        expect(spokenDayText(epochDay(date))).toContain(expected);
    });

    test.each([
        ['cs-CZ', { year: 2024, month: 6 }, 'červen 2024'],
        ['ja-JP', JANUARY, '2027年1月'],
    ])("in %s a month's title is whole", (locale, month, expected) => {
        expect(textsIn(locale, hermes).spokenMonthText(month)).toBe(expected);
    });

    test.each([
        ['th-TH-u-ca-gregory', '22 ม.ค. 2027'],
        ['ar-EG-u-nu-latn', '22\u00A0يناير 2027'],
        ['zh-TW', '週五'],
        ['zh-HK', '週五'],
        ['zh-CN', '周五'],
    ])('a device set to %s keeps its calendar, digits and script: %s', (locale, expected) => {
        const { nearbyDaysText } = textsIn(locale, hermes);
        expect(nearbyDaysText([epochDay('2027-01-22')], 2026)).toContain(expected);
    });

    test.each(['de-DE', 'de-US'])(
        "dates in %s keep their language when the device's changes",
        (locale) => {
            const { spokenMonthText, spokenDayText, weekdayHeadings } = textsIn(locale, hermes);
            expect(spokenMonthText(JANUARY)).toBe('Januar 2027');
            device.locale = 'fa-IR';
            expect(spokenDayText(epochDay('2027-01-22'))).toBe('Freitag, 22. Januar 2027');
            expect(weekdayHeadings().usual[1]).toBe('Di');
        },
    );
});

test.each([
    ['th-TH', 'มกราคม'],
    ['fa-IR', 'ژانویه'],
    ['ar-EG', 'يناير'],
    ['ar-SA-u-ca-islamic-umalqura', 'يناير'],
])('%s keeps its names, with the Gregorian calendar and the digits 0–9', (locale, january) => {
    expect(textsIn(locale).spokenDayText(epochDay('2027-01-22'))).toMatch(
        new RegExp(`22 ${january}.* 2027`),
    );
});

test.each([
    'th-TH',
    'fa-IR',
    'ar-SA',
    'ar-EG',
    'ja-JP-u-ca-japanese',
    'mr-IN',
    'en-US-u-ca-buddhist',
])('where the engine will not give those, %s is in English', (locale) => {
    for (const hermes of ['ios', 'android']) {
        const { spokenMonthText, spokenDayText, weekdayHeadings } = textsIn(locale, hermes);
        expect(spokenMonthText(JANUARY)).toBe('January 2027');
        expect(plain(spokenDayText(epochDay('2027-01-22')))).toBe('Friday 22 January 2027');
        expect(weekdayHeadings().usual[0]).toBe('Mon');
    }
});

test.each([
    ['en-GB', 'Mon', 'M'],
    ['ru-RU', 'пн', 'П'],
    ['ar-EG', 'ن', 'ن'],
    ['ur-PK', 'Mon', 'M'],
    ['sw-KE', 'Mon', 'M'],
])("in %s Monday's heading is %s or %s", (locale, usual, initial) => {
    const headings = textsIn(locale).weekdayHeadings();
    expect([headings.usual[0], headings.initials[0]]).toEqual([usual, initial]);
});

test('a right-to-left date is set apart from the English around it, and no other is', () => {
    const day = epochDay('2027-01-22');
    expect(textsIn('ar-EG').nearbyDaysText([day], 2027)).toMatch(/^\u200E\u2067.*22.*\u2069$/);
    expect(textsIn('ru-RU').nearbyDaysText([day], 2027)).toBe('пт, 22 янв.');
});

test('in any language a heading is a whole name or initial, its own or else English', () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    for (const locale of Intl.NumberFormat.supportedLocalesOf(
        letters.flatMap((first) => letters.map((second) => first + second)),
    )) {
        const names = (language, weekday) =>
            [1, 2, 3, 4, 5, 6, 7].map((day) =>
                new Intl.DateTimeFormat(language, { weekday, numberingSystem: 'latn' }).format(
                    Date.UTC(2024, 0, day),
                ),
            );
        const whole = [names(locale, 'short'), names(locale, 'narrow'), names('en', 'short')];
        const { usual, initials } = textsIn(locale).weekdayHeadings();
        expect(whole).toContainEqual(usual);
        expect(whole).toContainEqual(initials);
    }
});
