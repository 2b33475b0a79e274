// What a phone's settings and engine make of Intl, expo-localization and layout.
const DEFAULT_DEVICE = {
    locale: 'en-GB',
    uses24hourClock: true,
    /** The platform whose Hermes to imitate, or null for a browser's engine. */
    hermes: null as 'ios' | 'android' | null,
    /** iOS reads the locale once for the process. */
    firstLocale: null as string | null,
    topOf: (_props) => 0,
};

/** Formatters are made once, so a test that changes the locale must also load the app afresh. */
export const device = { ...DEFAULT_DEVICE };

export const resetDevice = () => Object.assign(device, DEFAULT_DEVICE);

const { DateTimeFormat } = Intl;

/** A system lists no locale with an extension, Chinese only by its script, and not every region. */
const isListed = (locale: string) => !/-u(-|$)|^zh-[A-Z]{2}$|^de-US$/.test(locale);

const cutBack = (locale: string) =>
    isListed(locale) ? locale : cutBack(locale.replace(/-\w+$/, ''));

/**
 * The device's own locale is used whole. One that is asked for and not listed is cut back on iOS
 * (PlatformIntlApple.mm), and gives way to the device's on Android (LocaleMatcher.java).
 */
function resolveOnHermes(asked?: string) {
    if (device.hermes === 'android') return asked && isListed(asked) ? asked : device.locale;
    return asked ? cutBack(asked) : (device.firstLocale ??= device.locale);
}

/** Hermes has no `formatRange`, and ignores the calendar and the digits that it is asked for. */
export function fakeIntl() {
    Intl.DateTimeFormat = Object.assign(function (locale, options) {
        if (!device.hermes) return new DateTimeFormat(locale ?? device.locale, options);
        const ignored = { calendar: undefined, numberingSystem: undefined };
        const resolved = resolveOnHermes(locale);
        const formatter = new DateTimeFormat(resolved, { ...options, ...ignored });
        const reported = { ...formatter.resolvedOptions(), locale: resolved };
        return Object.assign(formatter, {
            resolvedOptions: () => reported,
            formatRange: undefined,
            formatRangeToParts: undefined,
        });
    }, DateTimeFormat);
}

export const getCalendars = () => [{ uses24hourClock: device.uses24hourClock }];
