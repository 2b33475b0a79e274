import { screen, within } from '@testing-library/react-native';
import {
    CAPTION,
    FULLEST_NIGHTS,
    localMinutesFrom,
    plain,
    TRICKY_CARDS,
    WORKED_DAYS,
    WORKED_SHORE_LINES,
    WORKED_SPRING_TIDES,
} from '@test/cases';
import { device } from '@test/device';
import * as app from '@test/phone';

const card = () => screen.getByTestId('day-card');
const notes = () => plain(app.textOfId('day-card-notes'));
const time = () =>
    plain(screen.getByTestId('day-card-time', { includeHiddenElements: true }).props.children);
const labelsOf = (testId: string) =>
    screen.getAllByTestId(testId).map((row) => plain(row.props.accessibilityLabel));

/** The event that names the day, or else the next. */
const shownEvent = () => /Exact.*/.exec(notes())?.[0] ?? app.rows('phase-row')[0];

describe('the moon', () => {
    test.each(WORKED_DAYS)('worked day $date', async (day) => {
        await app.launchAtCard(day.date);
        expect(app.textOfId('day-card-name')).toBe(day.name);
        expect(app.textOfId('day-card-percent')).toBe(`${day.percent}%`);
        expect(app.textOfId('day-card-coefficient')).toBe(`${day.coefficient}`);
        expect(app.textOfId('day-card-band')).toBe(day.band);
        expect(within(card()).getByText(CAPTION)).toBeOnTheScreen();

        expect(shownEvent()).toMatch(day.eventName === day.name ? /^Exact/ : day.eventName);
        expect(localMinutesFrom(shownEvent(), day.eventAt)).toBeLessThanOrEqual(2);

        // The face has one percent, and the sky's beside it only when they are far apart.
        const sky = Math.round(day.skyPercent);
        const percents = Math.abs(sky - day.percent) >= 5 ? [day.percent, sky] : [day.percent];
        expect(
            app
                .textOf(card())
                .match(/\d+(?=%)/g)!
                .map(Number),
        ).toEqual(percents);
        await app.press(/How this is worked out/);
        const [, explained] = /In the sky at the time above: (\d+)% lit/.exec(app.textOf(card()))!;
        expect(Math.abs(Number(explained) - day.skyPercent)).toBeLessThanOrEqual(0.6);
    });

    test.each(TRICKY_CARDS)('$date is $name', async ({ date, name, percent, note, eventAt }) => {
        await app.launchAtCard(date);
        expect(app.textOfId('day-card-name')).toBe(name);
        if (percent) expect(app.textOfId('day-card-percent')).toBe(percent);
        if (note) expect(notes()).toContain(note);
        if (eventAt) expect(localMinutesFrom(shownEvent(), eventAt)).toBeLessThanOrEqual(2);
    });

    test.each([
        ['UTC', '10:44 your time, Mon 22 Mar'],
        ['Pacific/Kiritimati', '00:44 your time, Tue 23 Mar'],
        ['Pacific/Pago_Pago', '23:44 your time, Sun 21 Mar'],
    ])('in %s the event has its local date', async (zone, localTime) => {
        setTimeZone(zone);
        await app.launchAtCard('2027-03-22');
        expect(notes()).toContain(`Exactly full at ${localTime} `);
    });

    test.each(FULLEST_NIGHTS)(
        'on $date in $zone the fullest night is $night',
        async ({ date, zone, name, night }) => {
            setTimeZone(zone);
            await app.launchAtCard(date);
            expect([
                app.textOfId('day-card-name'),
                /Fullest night: (.*)/.exec(notes())?.[1],
            ]).toEqual([name, night]);
        },
    );

    test.each([
        [true, /^Exactly full at 00:0[78] your time, Sat 7 Jan/],
        [false, /^Exactly full at 12:0[78] AM your time, Sat 7 Jan/],
    ])(
        'with the 24-hour clock %p, a winter time just past midnight reads right in July',
        async (uses24hourClock, note) => {
            setTimeZone('Europe/Berlin');
            Object.assign(device, { uses24hourClock });
            await app.launch({ now: '2023-07-10T12:00Z' });
            await app.goTo('Calendar');
            for (let month = 0; month < 6; month++) await app.press('Previous month');
            await app.openCard('2023-01-06');
            expect(notes()).toMatch(note);
        },
    );

    test("in Los Angeles the card's time says when the sky was at 36%", async () => {
        setTimeZone('America/Los_Angeles');
        device.uses24hourClock = false;
        await app.launchAtCard('2027-01-14', { now: '2027-01-14T20:00-08:00' });
        expect([time(), app.textOfId('day-card-percent'), notes()]).toEqual([
            'At 4:00 AM your time (12:00 UTC)',
            '43%',
            'In the sky then: 36% lit',
        ]);
    });

    test("times follow the phone's 12-hour setting, whatever its locale", async () => {
        setTimeZone('America/New_York');
        device.uses24hourClock = false;
        await app.launchAtCard('2027-01-22');
        expect(notes()).toMatch(/ 7:1[78] AM your time/);
        expect(app.rows('phase-row')[3]).toMatch(/^Full Moon Sat 20 Feb, 6:2[34] PM$/);
    });

    test('the next full moon is one tap away', async () => {
        await app.launchAtCard('2027-01-24');
        await app.press(/^Full Moon, /);
        expect([app.cardDate(), app.textOfId('day-card-name')]).toEqual([
            'Saturday 20 February 2027',
            'Full Moon',
        ]);
    });

    test('one tap closes the card and reaches the latitude slider, each time', async () => {
        await app.launch();
        for (const [view, latitude] of [
            ['Northern', -34],
            ['Southern', 51],
        ] as const) {
            await app.goTo('Calendar');
            await app.openCard('2027-01-22');
            await app.press(`${view} view, change latitude`);
            await app.finishClosing();
            expect(screen.queryByTestId('day-card')).toBeNull();
            expect(screen.getByRole('adjustable', { name: 'Latitude' })).toBeOnTheScreen();
            expect(app.lastFocused()['aria-label']).toBe('Latitude');
            await app.slideTo(latitude);
        }
    });
});

describe('the tides', () => {
    test.each(WORKED_SHORE_LINES)(
        'on $date in $zone: $line',
        async ({ date, zone, coefficient, line }) => {
            setTimeZone(zone);
            await app.launchAtCard(date);
            expect(app.textOfId('day-card-shore')).toBe(line);
            expect(
                screen.getByText('The sea runs a day or two behind the numbers.'),
            ).toBeOnTheScreen();
            if (coefficient) expect(app.textOfId('day-card-coefficient')).toBe(`${coefficient}`);
        },
    );

    test.each(WORKED_SPRING_TIDES)(
        'worked spring tides on $date in $zone',
        async ({ date, zone, rows }) => {
            setTimeZone(zone);
            await app.launchAtCard(date);
            expect(app.rows('spring-tide')).toEqual(rows);
        },
    );

    test('springs are not called over while the sea is at its biggest', async () => {
        setTimeZone('Europe/Berlin');
        await app.launchAtCard('2020-09-04');
        expect(app.rows('spring-tide')[0]).toMatch(/^Wed 2 Sept? – Fri 4 Sept? /);
    });

    test('the strip underlines the three days, and says so', async () => {
        await app.launchAtCard('2027-01-24');
        const days = screen.getAllByRole('button', { name: /^Coefficient/ });
        const marked = days.filter((day) => within(day).queryByTestId('biggest-mark'));
        expect(marked).toEqual(screen.getAllByRole('button', { name: /, biggest tides likely, / }));
        expect(marked.map((day) => plain(app.textOf(day)))).toEqual([
            '119 Fri 22',
            '117 Sat 23',
            '112 Sun 24',
        ]);
    });

    test('the highest of six months is two taps away', async () => {
        await app.launchAtCard('2027-01-26');
        await app.press(/Show six months/);
        expect(screen.getByText('Peak coefficient')).toBeOnTheScreen();
        const peaks = app.rows('spring-tide').map((row) => Number(/\d+$/.exec(row)));
        expect(peaks).toHaveLength(12);
        expect(app.rows('spring-tide').map((row) => row.includes('Highest'))).toEqual(
            peaks.map((peak) => peak === Math.max(...peaks)),
        );
        await app.press(/Sun,? 4 Jul – Tue,? 6 Jul, highest, 119 peak coefficient$/);
        expect(app.cardDate()).toBe('Monday 5 July 2027');
    });

    test.each([
        ['Europe/Paris', '2027-03-15', /22 Mar – .* 24 Mar/, 'Tuesday 23 March 2027'],
        ['Pacific/Auckland', '2027-01-19', /23 Jan – .* 25 Jan/, 'Sunday 24 January 2027'],
        ['UTC', '2100-12-28', /31 Dec – .* 2 Jan/, 'Friday 31 December 2100'],
    ])('in %s from %s, the row %s opens %s', async (zone, date, row, opened) => {
        setTimeZone(zone);
        await app.launchAtCard(date);
        await app.press(row);
        expect([app.cardDate(), app.textOfId('day-card-shore')]).toEqual([
            opened,
            'The fortnight’s biggest tides likely',
        ]);
    });
});

test('a screen reader hears each row as one sentence', async () => {
    await app.launchAtCard('2027-01-19');
    expect(labelsOf('spring-tide')[0]).toBe(
        'Biggest tides likely Fri 22 Jan – Sun 24 Jan, 119 peak coefficient',
    );
    expect(labelsOf('phase-row')[0]).toMatch(/^Full Moon, Fri 22 Jan, 12:1[78] your time$/);
});

test('the explanation starts folded, and opens with the meaning and the safety sentence', async () => {
    await app.launchAtCard('2027-01-22');
    expect(screen.queryByText(/local tide tables/)).toBeNull();
    await app.press(/How this is worked out/);
    expect(app.button(/How this is worked out/)).toBeExpanded();
    const [explanation] = /How this is worked out.*/.exec(plain(app.textOf(card())))!;
    expect(explanation).toMatch(/worked out The coefficient [^.]+\. If your safety/);
    expect(explanation).toMatch(
        /“Spring” isn’t the season.* higher high water and lower low water/,
    );
    expect(explanation).toMatch(
        /underlined days usually .* some coasts differ.* says little where there’s one tide a day/,
    );
    expect(explanation.split(' ').length).toBeLessThan(115);
});

test('the explanation says what the name of the day on show means', async () => {
    await app.launchAtCard('2027-01-16');
    await app.press(/How this is worked out/);
    expect(screen.getByText(/^“First Quarter” means .* half lit\. Percent lit/)).toBeOnTheScreen();
    await app.press('Next day');
    expect(screen.getByText(/^“Waxing” means .* “gibbous” means .* Percent lit/)).toBeOnTheScreen();
});

test('under large text the date is shortened, and comes back', async () => {
    await app.launchAtCard('2026-12-30');
    for (const [scale, date] of [
        [2, '30 Dec 2026'],
        [3, '30 Dec'],
        [5, '30/12'],
        [1, 'Wed 30 December 2026'],
    ]) {
        await app.layOutText(scale, 220);
        expect(plain(app.textOfId('day-card-date'))).toBe(date);
    }
});

test.each([
    ['UTC', ['At 12:00 UTC', 'At 12:00 UTC', 'Moon at 12:00']],
    ['Europe/London', ['At 12:00 UTC', 'At 12:00 UTC', 'Moon at 12:00']],
    ['Asia/Kathmandu', ['At 17:45 your time (12:00 UTC)', 'At 17:45 your time', 'Moon at 17:45']],
    [
        'Pacific/Auckland',
        ['At 01:00 Sat your time (12:00 UTC)', 'At 01:00 Sat your time', 'Moon at 01:00 Sat'],
    ],
])("in %s the figures' time shortens with the room: %j", async (zone, wordings) => {
    setTimeZone(zone);
    await app.launchAtCard('2027-01-22');
    for (const [place, scale] of [1, 1.5, 3.5].entries()) {
        await app.layOutText(scale, 220);
        expect(time()).toBe(wordings[place]);
    }
});
