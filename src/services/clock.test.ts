import * as fc from 'fast-check';
import { RANGE_END, RANGE_START } from '@test/oracle';
import { instantsAtWall, wallMsAt } from '@/calendar/localTime';
import { clock } from './clock';

const ZONES = [
    'Asia/Bangkok',
    'Asia/Kathmandu',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];

// In Node, Date's local getters and constructor are a trustworthy second opinion.
const partsOf = (date: Date) =>
    [
        date.getFullYear(),
        date.getMonth(),
        date.getDate(),
        date.getHours(),
        date.getMinutes(),
        date.getSeconds(),
        date.getMilliseconds(),
    ] as const;

test.each(ZONES)('in %s, wall-clock readings agree with Date in both directions', (name) => {
    setTimeZone(name);
    const zone = clock.zone();
    fc.assert(
        fc.property(fc.integer({ min: RANGE_START, max: RANGE_END }), (ms) => {
            const parts = partsOf(new Date(ms));
            const wallMs = wallMsAt(new Date(ms), zone);
            expect(wallMs).toBe(Date.UTC(...parts));
            expect(instantsAtWall(wallMs, zone)[0]).toEqual(new Date(...parts));
        }),
        { numRuns: 500 },
    );
});

test('a formatter that insists on the 24-hour clock gives the same offsets', () => {
    setTimeZone('Asia/Kathmandu');
    const DateTimeFormat = Intl.DateTimeFormat;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h23' }),
    );
    const zone = clock.zone();
    const offsets = Array.from({ length: 24 }, (_, hour) => zone(Date.UTC(2027, 0, 6, hour)));
    expect(offsets).toEqual(Array(24).fill(345 * 60_000));
});
