import { plain } from '@test/cases';
import { DAY_MS } from '@test/oracle';
import { readClock } from '@/services/clock';
import { localMomentOf, nearbyDaysText, timeText, utcText } from './dates';

test.each([
    ['2027-01-22T12:17:29.999Z', '2027-01-22 12:17 UTC'],
    ['2027-01-22T12:17:30.000Z', '2027-01-22 12:18 UTC'],
    ['1969-12-31T23:59:45.000Z', '1970-01-01 00:00 UTC'],
    ['1900-02-28T23:59:31.000Z', '1900-03-01 00:00 UTC'],
])('%s rounds to %s', (instant, text) => {
    expect(utcText(instant)).toBe(text);
});

test.each([
    // Bangkok was 6 h 42 min 4 s ahead in 1900.
    ['Asia/Bangkok', '1900-01-31T01:22:28Z', 1900, 'Wed 31 Jan 08:05'],
    ['Asia/Tokyo', '2100-12-31T14:59:40Z', 2100, 'Sat 1 Jan 2101 00:00'],
])('in %s, %s is rounded and dated locally', (zone, instant, year, text) => {
    setTimeZone(zone);
    const { day, time } = localMomentOf(instant, readClock());
    expect(plain(`${nearbyDaysText([day], year)} ${time}`)).toBe(text);
});

test("every minute of the day reads as Intl's 12-hour clock has it, and cannot wrap", () => {
    const byIntl = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });
    for (let ms = 0; ms < DAY_MS; ms += 60_000) {
        const time = new Date(ms).toISOString().slice(11, 16);
        expect([timeText(time, false), timeText(time, true)]).toEqual([
            plain(byIntl.format(ms)).replace(' ', '\u00A0'),
            time,
        ]);
    }
});
