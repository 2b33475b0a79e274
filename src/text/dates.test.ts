import { epochDay } from '@test/oracle';
import { clock } from '@/services/clock';
import { localTimeText, utcText } from './dates';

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
    ['Asia/Bangkok', '1900-01-31T01:22:28Z', '1900-01-31', /^08:05 your time, \S+ 31 \S+$/],
    ['Asia/Tokyo', '2100-12-31T14:59:40Z', '2100-12-31', /^00:00 your time, \S+ 1 \S+ 2101$/],
])('in %s, %s is rounded and dated locally', (zone, instant, day, text) => {
    setTimeZone(zone);
    expect(localTimeText(instant, clock.zone(), epochDay(day))).toMatch(text);
});
