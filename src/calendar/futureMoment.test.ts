import * as fc from 'fast-check';
import { clock } from '@/services/clock';
import { checkMoment, defaultMoment, fieldsBeforeSkip } from './futureMoment';
import { localFieldsOf } from './localTime';

const at = (now: string | number) => ({ now: new Date(now), zone: clock.zone() });

const ZONES = [
    'UTC',
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Santiago',
];

test.each([
    ['UTC', '2027-01-06T14:00:00Z', '2027-01-06T15:00Z'],
    ['UTC', '2027-01-06T14:59:59.999Z', '2027-01-06T15:00Z'],
    ['UTC', '2027-12-31T23:30Z', '2028-01-01T00:00Z'],
    ['Asia/Kathmandu', '2027-01-06T09:00Z', '2027-01-06T09:15Z'],
    // 01:30, just before 02:00 is skipped; then the first 01:30 of the night that has two.
    ['America/New_York', '2027-03-14T06:30Z', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T05:30Z', '2027-11-07T06:00Z'],
    // Midnight became 01:30; a whole day was skipped; and 23 hours came round again.
    ['America/Montevideo', '1974-01-13T02:30Z', '1974-01-13T03:30Z'],
    ['Pacific/Apia', '2011-12-30T09:30Z', '2011-12-30T10:00Z'],
    ['Pacific/Kwajalein', '1969-09-30T12:30Z', '1969-09-30T13:00Z'],
    ['UTC', '2100-12-31T23:30Z', '2100-12-31T23:59Z'],
    ['UTC', '2150-06-01T00:00Z', '2100-12-31T23:59Z'],
    ['UTC', '1850-06-01T00:00Z', '1900-01-01T00:00Z'],
])('in %s at %s the default is %s', (zone, now, expected) => {
    setTimeZone(zone);
    expect(defaultMoment(at(now))).toEqual(new Date(expected));
});

test.each(ZONES)('in %s the default is always a whole hour that its own fields lead to', (name) => {
    setTimeZone(name);
    const zone = clock.zone();
    // Every 50 minutes of a year, so that each clock change is crossed.
    const wrong = [];
    for (let ms = Date.UTC(2027, 0); ms < Date.UTC(2028, 0); ms += 50 * 60_000) {
        const reading = { now: new Date(ms), zone };
        const moment = defaultMoment(reading);
        const fields = localFieldsOf(moment, zone);
        const minutesAhead = (moment.getTime() - ms) / 60_000;
        const isRight =
            fields.time.endsWith(':00') &&
            minutesAhead > 0 &&
            minutesAhead <= 90 &&
            checkMoment(fields, reading).instant?.getTime() === moment.getTime();
        if (!isRight) wrong.push(new Date(ms));
    }
    expect(wrong).toEqual([]);
});

test.each([
    'America/Montevideo',
    'America/St_Johns',
    'Asia/Singapore',
    'Australia/Lord_Howe',
    'Europe/Amsterdam',
    'Pacific/Chatham',
    'Pacific/Kwajalein',
])("around every clock change in %s up to 2030, the default is Date's next whole hour", (name) => {
    setTimeZone(name);
    const zone = clock.zone();
    const offsetAt = (ms: number) => new Date(ms).getTimezoneOffset();
    const isWholeHour = (date: Date) => date.getMinutes() === 0 && date.getSeconds() === 0;
    const wrong = [];
    let changes = 0;
    for (let hour = Date.UTC(1940, 0); hour < Date.UTC(2030, 0); hour += 3_600_000) {
        if (offsetAt(hour) === offsetAt(hour + 3_600_000)) continue;
        changes++;
        for (const minutes of [-70, -40, -10, 20, 50, 80]) {
            const now = new Date(hour + minutes * 60_000);
            let expected = new Date(now.getTime() + 60_000);
            while (!isWholeHour(expected)) expected = new Date(expected.getTime() + 4000);
            if (+defaultMoment({ now, zone }) !== +expected) wrong.push(now);
        }
    }
    expect(changes).toBeGreaterThan(0);
    expect(wrong).toEqual([]);
});

test.each([
    ['America/New_York', '2027-03-14', '02:30', '2027-01-06T00:00Z', '2027-03-14T07:30Z'],
    ['America/Santiago', '2026-09-06', '00:15', '2026-01-06T00:00Z', '2026-09-06T04:15Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-01-06T00:00Z', '2027-11-07T05:30Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:45Z', '2027-11-07T06:30Z'],
    ['Asia/Kathmandu', '2027-01-23', '00:00', '2027-01-06T00:00Z', '2027-01-22T18:15Z'],
    ['America/New_York', '2100-12-31', '23:59', '2027-01-06T00:00Z', '2101-01-01T04:59Z'],
])('in %s, %s %s chosen at %s is %s', (zone, date, time, now, expected) => {
    setTimeZone(zone);
    expect(checkMoment({ date, time }, at(now)).instant).toEqual(new Date(expected));
});

test.each([
    ['', '10:00', 'incompleteDate'],
    ['0202-01-06', '10:00', 'incompleteDate'],
    ['2027-01-07', '', 'incompleteTime'],
    ['2027-01-06', '09:30', 'past'],
    ['1899-12-31', '10:00', 'past'],
    ['2101-01-01', '00:00', 'tooLate'],
    ['275760-09-14', '00:00', 'tooLate'],
])('%p at %p is refused as %s', (date, time, problem) => {
    expect(checkMoment({ date, time }, at('2027-01-06T09:30Z')).problem).toBe(problem);
});

test('a clock outside the range is named as the cause', () => {
    const fields = { date: '1899-12-31', time: '10:00' };
    expect(checkMoment(fields, at('2101-01-01')).problem).toBe('clockTooLate');
    expect(checkMoment(fields, at('1850-01-01')).problem).toBe('tooEarly');
});

test('any text gives a problem or a future moment in range, never an invalid Date', () => {
    const reading = at('2027-01-06T09:30Z');
    const date = fc.oneof(fc.string(), fc.stringMatching(/^2[01]\d\d-\d\d-\d\d$/));
    const time = fc.oneof(fc.string(), fc.stringMatching(/^\d\d:\d\d$/));
    fc.assert(
        fc.property(fc.record({ date, time }), (fields) => {
            const { instant, problem } = checkMoment(fields, reading);
            return problem !== null || (instant > reading.now && instant < new Date('2101-01-01'));
        }),
    );
});

test.each([
    ['Europe/Berlin', 'time', '2027-03-28 02:30', '2027-03-28 01:30'],
    ['America/Santiago', 'time', '2027-09-05 00:30', '2027-09-04 23:30'],
    // Skips of half an hour, of two hours, up to midnight and of a whole day.
    ['Australia/Lord_Howe', 'time', '2027-10-03 02:29', '2027-10-03 01:59'],
    ['Antarctica/Troll', 'time', '2027-03-28 02:30', '2027-03-28 00:30'],
    ['America/Nuuk', 'date', '2027-03-27 23:30', '2027-03-27 22:30'],
    ['Pacific/Apia', 'date', '2011-12-30 10:00', '2011-12-29 10:00'],
    // A date that exists, a time that comes twice, and half an entry.
    ['Europe/Berlin', 'date', '2027-03-28 02:30', null],
    ['Europe/Berlin', 'time', '2027-10-31 02:30', null],
    ['Europe/Berlin', 'time', '2027-03-28 ', null],
])('in %s, a step down in the %s to %p is moved to %p', (zone, part, stepped, expected) => {
    setTimeZone(zone);
    const [date, time] = stepped.split(' ');
    const landed = fieldsBeforeSkip({ date, time }, part, at('2011-01-01T00:00Z'));
    expect(landed && `${landed.date} ${landed.time}`).toBe(expected);
});

test("in any year, a step down from Berlin's first hour of summer time goes back one real hour", () => {
    setTimeZone('Europe/Berlin');
    const reading = at('2027-01-06T09:30Z');
    fc.assert(
        fc.property(fc.integer({ min: 2027, max: 2100 }), fc.nat(59), (year, minute) => {
            // The clocks go forward at 01:00 UTC on the last Sunday of March.
            const sunday = 31 - new Date(Date.UTC(year, 2, 31)).getUTCDay();
            const time = `02:${String(minute).padStart(2, '0')}`;
            const landed = fieldsBeforeSkip(
                { date: `${year}-03-${sunday}`, time },
                'time',
                reading,
            );
            expect(+checkMoment(landed, reading).instant).toBe(
                Date.UTC(year, 2, sunday, 0, minute),
            );
        }),
    );
});
