import { screen, within } from '@testing-library/react-native';
import {
    CAPTION,
    localMinutesFrom,
    plain,
    TRICKY_CARDS,
    WORKED_DAYS,
    WORKED_SPRING_TIDES,
} from '@test/cases';
import { device } from '@test/device';
import * as app from '@test/phone';

const card = () => screen.getByTestId('day-card');
const notes = () => plain(app.textOfId('day-card-notes'));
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
        expect(app.textOfId('day-card-band')).toMatch(
            new RegExp(`^${day.band} \\w+ rise and fall$`),
        );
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
        const [, explained] = /The real moon is (\d+)% lit/.exec(app.textOf(card()))!;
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
        expect(notes()).toBe(`Exactly full at ${localTime}`);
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

    test('the strongest of six months is two taps away, and each row opens the peak that it names', async () => {
        await app.launchAtCard('2027-01-26');
        await app.press(/Show six months/);
        const peaks = app.rows('spring-tide').map((row) => Number(/peaks at (\d+)/.exec(row)![1]));
        expect(peaks).toHaveLength(12);
        expect(app.rows('spring-tide').map((row) => row.includes('Strongest'))).toEqual(
            peaks.map((peak) => peak === Math.max(...peaks)),
        );
        await app.press(/strongest/);
        expect([app.cardDate(), app.textOfId('day-card-coefficient')]).toEqual([
            'Sunday 4 July 2027',
            '119',
        ]);

        for (let place = 0; place < 12; place++) {
            const [, peak, day, month] = /at (\d+) on \w+ (\d+) (\w{3})/.exec(
                app.rows('spring-tide')[place],
            )!;
            await app.tap(screen.getAllByTestId('spring-tide')[place]);
            expect(app.cardDate()).toContain(` ${day} ${month}`);
            expect(app.textOfId('day-card-coefficient')).toBe(peak);
        }
    });
});

test('a screen reader hears each row as one sentence', async () => {
    await app.launchAtCard('2027-01-19');
    expect(labelsOf('spring-tide')[0]).toBe(
        'Biggest tides likely Fri 22 Jan – Sun 24 Jan, coefficient peaks at 119 on Fri 22 Jan',
    );
    expect(labelsOf('phase-row')[0]).toMatch(/^Full Moon, Fri 22 Jan, 12:1[78] your time$/);
});

test('the explanation starts folded, and opens with the meaning and the safety sentence', async () => {
    await app.launchAtCard('2027-01-22');
    expect(screen.queryByText(/local tide tables/)).toBeNull();
    await app.press(/How this is worked out/);
    expect(app.button(/How this is worked out/)).toBeExpanded();
    expect(plain(app.textOf(card()))).toMatch(
        /worked out The coefficient ranks [^.]+\. If your safety/,
    );
    expect(
        screen.getByText(/three underlined days catch the biggest tide 84% of the time/),
    ).toBeOnTheScreen();
});

test('under large text the date is shortened, and comes back', async () => {
    await app.launchAtCard('2026-12-30');
    for (const [scale, date] of [
        [2, '30 Dec 2026'],
        [3, '30 Dec'],
        [1, 'Wed 30 December 2026'],
    ]) {
        await app.layOutText(scale, 220);
        expect(plain(app.textOfId('day-card-date'))).toBe(date);
    }
});
