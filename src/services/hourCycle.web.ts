const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

/** A browser tells only its locale's custom, and expo-localization reports not even that. */
export function uses24HourClock(): boolean {
    return !hour12;
}
