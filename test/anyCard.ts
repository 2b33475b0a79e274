import * as fc from 'fast-check';
import { clock } from '@/services/clock';
import { DAY_MS, epochDay } from './oracle';

export const FIRST = epochDay('1900-01-01');
export const LAST = epochDay('2100-12-31');

export const noonMs = (day: number) => (day + 0.5) * DAY_MS;

/** The local date by Date's own getters, which are sound in Node. */
export function localDayByDate(ms: number) {
    const date = new Date(ms);
    return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

// Each holds an Intl formatter, and thousands of those take hundreds of megabytes.
const zones = new Map();

/** Tries a check on the cards of random days, in random zones. */
export function holdsOnAnyCard(check: (day: number, zone: (ms: number) => number) => void) {
    const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
        fc.property(fc.integer({ min: FIRST, max: LAST }), anyZone, (day, zone) => {
            setTimeZone(zone);
            if (!zones.has(zone)) zones.set(zone, clock.zone());
            check(day, zones.get(zone));
        }),
        {
            numRuns: 3000,
            examples: [
                [FIRST, 'Pacific/Pago_Pago'],
                [LAST, 'Pacific/Kiritimati'],
            ],
        },
    );
}
