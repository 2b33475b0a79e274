const DateTimeFormat = Intl.DateTimeFormat;

/** January's name on a device whose Intl ignores the calendar option, as Hermes on iOS does. */
function januaryIgnoringCalendar(deviceLocale: string) {
    const formatters = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
            (locale = deviceLocale, options) =>
                new DateTimeFormat(locale, { ...options, calendar: undefined }),
        );
    jest.resetModules();
    const name = jest.requireActual('./dateNames').monthName(0, 'long');
    formatters.mockRestore();
    return name;
}

test.each([
    ['fa-IR', 'January'],
    ['ar-SA-u-ca-islamic-umalqura', 'January'],
    ['th-TH', 'มกราคม'],
    ['de-DE', 'Januar'],
])('in %s the first month is Gregorian: %s', (locale, name) => {
    expect(januaryIgnoringCalendar(locale)).toBe(name);
});
