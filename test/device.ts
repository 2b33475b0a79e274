// What a phone's settings and engine make of Intl, expo-localization and layout.
const DEFAULT_DEVICE = {
    locale: 'en-GB',
    uses24hourClock: true,
    isHermes: false,
    topOf: (_props) => 0,
};

/** Formatters are made once, so a test that changes the locale must also load the app afresh. */
export const device = { ...DEFAULT_DEVICE };

export const resetDevice = () => Object.assign(device, DEFAULT_DEVICE);

const { DateTimeFormat } = Intl;

/** Hermes has no `formatRange`, and ignores the calendar and the digits that it is asked for. */
export function fakeIntl() {
    Intl.DateTimeFormat = Object.assign(function (locale = device.locale, options) {
        if (!device.isHermes) return new DateTimeFormat(locale, options);
        const ignored = { calendar: undefined, numberingSystem: undefined };
        const formatter = new DateTimeFormat(locale, { ...options, ...ignored });
        return Object.assign(formatter, { formatRange: undefined, formatRangeToParts: undefined });
    }, DateTimeFormat);
}

export const getCalendars = () => [{ uses24hourClock: device.uses24hourClock }];
