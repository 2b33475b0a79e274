import { isoDateOf, localDayOf } from './days';

/** A moment as the device's wall clock shows it. */
export interface LocalFields {
    /** YYYY-MM-DD */
    date: string;
    /** HH:mm */
    time: string;
}

export function localFieldsOf(instant: Date): LocalFields {
    const time = [instant.getHours(), instant.getMinutes()]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
    return { date: isoDateOf(localDayOf(instant)), time };
}

/** A time that a clock change skips resolves forward; one that it repeats gives the first. */
export function instantOfFields({ date, time }: LocalFields): Date {
    const [year, month, day] = date.split('-').map(Number);
    const [hour, minute] = time.split(':').map(Number);
    return new Date(year, month - 1, day, hour, minute);
}
