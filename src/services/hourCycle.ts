import { getCalendars } from 'expo-localization';

/** The phone's own setting, which can differ from its locale's custom. */
export function uses24HourClock(): boolean {
    return getCalendars()[0].uses24hourClock !== false;
}
