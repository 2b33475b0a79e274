import type { ClockReading, Zone } from '@/types/calendar';
import { deviceZone } from './deviceZone';
import { uses24HourClock } from './hourCycle';

interface Clock {
    now(): Date;
    /** The zone that the device is in at present. */
    zone(): Zone;
}

export const clock: Clock = { now: () => new Date(), zone: deviceZone };

export function readClock(): ClockReading {
    return { now: clock.now(), zone: clock.zone(), uses24Hours: uses24HourClock() };
}
