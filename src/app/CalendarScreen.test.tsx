import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { fakeScroller } from '@test/fakeScroller';
import * as app from '@test/phone';
import * as dayCell from '@/components/MonthGrid/DayCell';

const cellIds = () => screen.getAllByTestId(/^day-\d{4}/).map((cell) => cell.props.testID);

async function launchAtCalendar(options = {}) {
    await app.launch(options);
    await app.goTo('Calendar');
}

test('shows the month from Monday, with a disc in every cell', async () => {
    await launchAtCalendar();
    expect(app.monthTitle()).toBe('January 2027');
    const weekdays = screen.getByTestId('weekdays', { includeHiddenElements: true });
    expect(app.textOf(weekdays).trim()).toBe('Mon Tue Wed Thu Fri Sat Sun');
    expect(cellIds()).toHaveLength(31);
    expect(app.cellLitSide('2027-01-15')).toBe('right');
    expect(app.cellLitSide('2027-01-29')).toBe('left');
});

test('a cell is a button that speaks its date, its phase and whether it is today', async () => {
    await launchAtCalendar({ now: '2027-01-22T09:00Z' });
    expect(app.button(/^Friday,? 22 January 2027, Full Moon, today$/)).toHaveStyle({
        borderColor: '#FF4500',
    });
    expect(app.button(/^Friday,? 15 January 2027, First Quarter$/)).not.toHaveStyle({
        borderColor: '#FF4500',
    });
});

test('the focus goes to the title when Go to month has gone, and not before it has opened', async () => {
    await launchAtCalendar();
    expect(app.lastFocused()).toBeUndefined();
    await app.tap(screen.getByTestId('go-to-month'));
    await app.press('Close');
    await app.finishClosing();
    expect(app.lastFocused().testID).toBe('go-to-month');
});

test('the arrows cross a year in both directions', async () => {
    await launchAtCalendar();
    await app.press('Previous month');
    expect(cellIds()[0]).toBe('day-2026-12-01');
    await app.press('Next month');
    await app.press('Next month');
    expect(cellIds().at(-1)).toBe('day-2027-02-28');
});

test.each([
    ['1850-06-15', 'January 1900', 'Previous month', 'Next month'],
    ['2150-06-15', 'December 2100', 'Next month', 'Previous month'],
])('a clock at %s opens %s, with %s disabled', async (now, title, disabled, enabled) => {
    await launchAtCalendar({ now });
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.button(disabled)).toBeDisabled();
    expect(app.button(enabled)).toBeEnabled();
    expect(screen.queryByRole('button', { name: /, today/ })).toBeNull();
});

test("today's outline follows the local date, at midnight and on return to the app", async () => {
    setTimeZone('Pacific/Kiritimati');
    await launchAtCalendar({ now: '2027-01-06T09:59:50Z' });
    expect(app.button(/, today/)).toBe(app.cell('2027-01-06'));
    await app.wait(10_000);
    expect(app.button(/, today/)).toBe(app.cell('2027-01-07'));
    await app.setAppState('background');
    jest.setSystemTime(new Date('2027-02-03T00:00Z'));
    await app.setAppState('active');
    expect(app.button(/, today/)).toBe(app.cell('2027-02-03'));
});

test('no day is lost where midnight is skipped', async () => {
    setTimeZone('America/Santiago');
    await launchAtCalendar({ now: '2026-09-06T04:00Z' });
    expect(new Set(cellIds()).size).toBe(30);
    expect(app.button(/^Sunday,? 6 September 2026, .*today/)).toBe(app.cell('2026-09-06'));
});

test('the southern view mirrors the cell and the card, and keeps the name', async () => {
    await app.launchAtCard('2024-09-24', { latitudeDeg: -34 });
    const card = screen.getByTestId('day-card');
    expect([app.cellLitSide('2024-09-24'), app.litSide(card)]).toEqual(['right', 'right']);
    expect(app.textOfId('day-card-name')).toBe('Last Quarter');
    expect(within(card).getByText(/^Southern view/)).toBeOnTheScreen();
});

test('opening the card or stepping a day renders at most two cells', async () => {
    const cell = jest.spyOn(dayCell, 'default');
    await launchAtCalendar();
    const cellsRenderedBy = async (action: () => Promise<unknown>) => {
        cell.mockClear();
        await action();
        await app.wait(500);
        return cell.mock.calls.length;
    };
    expect(await cellsRenderedBy(() => app.press('Next month'))).toBeGreaterThan(20);
    for (const action of [
        () => app.openCard('2027-02-15'),
        () => app.press('Next day'),
        () => app.press('Close').then(() => app.finishClosing()),
        () => app.openCard('2027-02-03'),
        () => app.wait(60_000),
    ]) {
        expect(await cellsRenderedBy(action)).toBeLessThanOrEqual(2);
    }
});

test('the weekdays shrink to initials under large text, and come back', async () => {
    await launchAtCalendar();
    const hidden = { includeHiddenElements: true };
    const weekdays = screen.getByTestId('weekdays', hidden);
    for (const [scale, names] of [
        [2, 'M T W T F S S'],
        [1, 'Mon Tue Wed Thu Fri Sat Sun'],
    ]) {
        await app.layOutText(scale, 360);
        expect(app.textOf(weekdays).trim()).toBe(names);
    }
});

test.each([
    ['its button', () => app.press('Go to today')],
    ['a second tap on the tab', () => app.goTo('Calendar')],
])("%s returns to today's month, and coming from another tab does not", async (_way, goBack) => {
    await launchAtCalendar();
    await app.press('Previous month');
    await app.goTo('Today');
    await app.goTo('Calendar');
    expect(app.monthTitle()).toBe('December 2026');
    await goBack();
    expect(app.button(/, today/)).toBe(app.cell('2027-01-06'));
});

test('a double tap on the tab comes back to the month that was left', async () => {
    await launchAtCalendar();
    await app.press('Next month');
    await app.tap(app.button('Next month'), { gapMs: 100 });
    await app.goTo('Quiz');
    await app.goTo('Calendar');
    await app.tap(screen.getByLabelText('Calendar'), { gapMs: 100 });
    expect(app.monthTitle()).toBe('March 2027');
});

test('after the right end of Today, every tap on Previous month counts', async () => {
    await launchAtCalendar();
    await app.tap(app.button('Go to today'), { x: 275 });
    for (let tap = 0; tap < 4; tap++) {
        await app.wait(250);
        await app.tap(app.button('Previous month'), { gapMs: 170, x: 300 });
    }
    expect(app.monthTitle()).toBe('September 2026');
});

describe('when the month ends', () => {
    async function comeBackOn(now: string) {
        await app.setAppState('background');
        jest.setSystemTime(new Date(now));
        await app.setAppState('active');
    }

    beforeEach(() => launchAtCalendar({ now: '2027-01-31T20:00Z' }));

    test('it follows today, though a card was opened and closed', async () => {
        await app.openCard('2027-01-31');
        await app.press('Close');
        await app.finishClosing();
        await comeBackOn('2027-02-01T08:00Z');
        expect(app.monthTitle()).toBe('February 2027');
        expect(app.cell('2027-02-01')).toHaveStyle({ borderColor: '#FF4500' });
    });

    test('an open card stays on its day', async () => {
        await app.openCard('2027-01-31');
        await comeBackOn('2027-02-01T08:00Z');
        expect([app.monthTitle(), app.cardDate()]).toEqual([
            'January 2027',
            'Sunday 31 January 2027',
        ]);
    });

    test('an open card only delays that', async () => {
        await app.openCard('2027-01-28');
        await comeBackOn('2027-02-03T08:00Z');
        await app.press('Close');
        await app.finishClosing();
        expect([app.monthTitle(), app.lastFocused().testID]).toEqual([
            'February 2027',
            'go-to-month',
        ]);
        expect(app.cell('2027-02-03')).toHaveStyle({ borderColor: '#FF4500' });
    });

    test('a month that was paged to stays', async () => {
        await app.press('Previous month');
        await comeBackOn('2027-02-01T08:00Z');
        expect(app.monthTitle()).toBe('December 2026');
    });
});

test('after a card closes, only today stands out', async () => {
    await launchAtCalendar();
    await app.openCard('2027-01-20');
    await app.press('Close');
    await app.finishClosing();
    const look = (date: string) =>
        JSON.stringify(
            [app.cell(date), within(app.cell(date)).getByText(/\d/)].map(
                ({ props }) => props.style,
            ),
        );
    expect(look('2027-01-20')).toBe(look('2027-01-21'));
    expect(look('2027-01-06')).not.toBe(look('2027-01-21'));
});

test('under large text the title keeps to one line of its own, so it cannot move the arrows', async () => {
    await launchAtCalendar({ now: '2027-03-10T12:00Z' });
    await app.layOutText(1.8, 363);
    for (let tap = 0; tap < 9; tap++) {
        await app.press('Next month');
        expect(
            within(screen.getByTestId('go-to-month')).getByText(/2027/).props.numberOfLines,
        ).toBe(1);
        expect(screen.getByTestId('month-header')).not.toHaveStyle({ flexDirection: 'row' });
    }
    expect(app.monthTitle()).toBe('December 2027');
});

test.each([674, 372])('six weeks fill a height of %d, and fit in it', async (height) => {
    await launchAtCalendar({ now: '2027-08-10T12:00Z' });
    fireEvent(screen.getByTestId('weeks'), 'layout', { nativeEvent: { layout: { height } } });
    expect(app.cell('2027-08-31')).toHaveStyle({ height: Math.floor(height / 6) });
});

describe('two taps in the same moment', () => {
    const TARGETS = {
        day: () => app.cell('2027-01-20'),
        title: () => screen.getByTestId('go-to-month'),
        arrow: () => app.button('Next month'),
        today: () => app.button('Go to today'),
    };
    const shownModals = () =>
        [screen.queryByTestId('day-card'), screen.queryByLabelText('Year')].filter(Boolean);

    test.each([
        ['day', 'title'],
        ['title', 'day'],
        ['day', 'arrow'],
        ['day', 'today'],
    ])('on the %s and the %s open one modal, and everything works afterwards', async (...names) => {
        await launchAtCalendar();
        await app.tapTogether(...names.map((name) => TARGETS[name]()));
        for (const next of [TARGETS.title, TARGETS.day, TARGETS.arrow]) {
            expect(shownModals()).toHaveLength(1);
            await app.press('Close');
            await app.finishClosing();
            expect(shownModals()).toHaveLength(0);
            await app.tapTogether(next());
        }
        expect(app.monthTitle()).toBe('February 2027');
    });
});

describe('for a screen reader', () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    /** What is announced, and what the focus moves to. */
    async function heardDuring(action: () => Promise<unknown>) {
        jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
        announce.mockClear();
        await action();
        await app.finishClosing();
        return [...announce.mock.calls.flat(), app.lastFocused()?.accessibilityLabel].filter(
            Boolean,
        );
    }

    test('the month is a heading, which neither hides its button nor speaks by itself', async () => {
        await launchAtCalendar();
        const heading = screen.getByRole('heading', { name: 'January 2027' });
        expect([heading.props.accessible, heading.children]).toEqual([true, []]);
        expect(app.button('January 2027, go to month')).toBeEnabled();
        expect(
            screen.root.findAll(({ props }) => props['aria-live'] ?? props.accessibilityLiveRegion),
        ).toEqual([]);
    });

    test('a change of month is spoken once, however it is made', async () => {
        await launchAtCalendar({ now: '1900-03-10T12:00Z' });
        const back = () => app.press('Previous month');
        expect(await heardDuring(back)).toEqual(['February 1900']);
        expect(await heardDuring(back)).toEqual(['January 1900, go to month']);
        expect(await heardDuring(() => app.press('Go to today'))).toEqual(['March 1900']);
        await app.tap(screen.getByTestId('go-to-month'));
        expect(await heardDuring(() => app.press('Jul'))).toEqual(['July 1900, go to month']);
    });
});

describe('where the grid scrolls', () => {
    const layOut = (view, layout) => fireEvent(view, 'layout', { nativeEvent: { layout } });
    let scroller;

    beforeEach(async () => {
        await launchAtCalendar({ now: '2026-11-30T12:00Z' });
        const view = screen.UNSAFE_getAllByType(ScrollView).at(-1);
        scroller = fakeScroller(view);
        layOut(view, { height: 400 });
        await app.wait(50);
        scroller.growBy(92);
        layOut(screen.getByTestId('weeks'), { y: 40, height: 432 });
        await app.wait(50);
    });

    // The 30th is alone in the sixth week, whose foot is 77 points below the fold.
    const expectTodayInView = () => expect(scroller.offset).toBeGreaterThanOrEqual(77);

    test("today's cell is in view at first, though the grid has only just grown", () => {
        expectTodayInView();
    });

    test('Today brings it back, from its own month or another', async () => {
        scroller.offset = 0;
        await app.press('Go to today');
        expectTodayInView();
        await app.press('Next month');
        await app.press('Go to today');
        expectTodayInView();
    });

    test("any other change of month starts from the top, even into today's", async () => {
        for (const change of [
            () => app.press('Next month'),
            () => app.press('Previous month'),
            async () => {
                await app.tap(screen.getByTestId('go-to-month'));
                await app.press('Next year');
                await app.press('Nov');
            },
        ]) {
            scroller.offset = 50;
            await change();
            await app.wait(50);
            expect(scroller.offset).toBe(0);
        }
    });

    test('Next month in the same task as Today still starts from the top', async () => {
        fireEvent.press(app.button('Go to today'), { nativeEvent: {} });
        expectTodayInView();
        fireEvent.press(app.button('Next month'), { nativeEvent: {} });
        await app.wait(50);
        expect([app.monthTitle(), scroller.offset]).toEqual(['December 2026', 0]);
    });

    test('a card, or a passing minute, leaves the month where it was scrolled to', async () => {
        scroller.offset = 50;
        await app.openCard('2026-11-20');
        await app.press('Next day');
        await app.press('Close');
        await app.finishClosing(60_000);
        expect(scroller.offset).toBe(50);
    });
});
