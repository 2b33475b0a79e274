import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { CAPTION, minutesFrom, TRICKY_CARDS, WORKED_DAYS } from '@test/cases';
import * as app from '@test/phone';

const [[, setReducedMotion]] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.filter(([name]) => name === 'reduceMotionChanged');

const card = () => screen.getByTestId('day-card');
const shownDate = () =>
    screen.getByRole('heading', { name: /12:00 UTC/ }).props['aria-label'].split('.')[0];
const sheetOffset = () => getAnimatedStyle(card()).transform[0].translateY;

async function pan(gesture: string, movement: object, state: State = State.END) {
    const events = [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        movement,
        { ...movement, state },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId(gesture), events));
    await app.wait(0);
    await app.wait(500);
}

afterEach(() => act(() => setReducedMotion(false)));

describe('content', () => {
    test.each(WORKED_DAYS)('worked day $date', async (day) => {
        await app.launchAtCard(day.date);
        expect(app.textOfId('day-card-name')).toBe(day.name);
        expect(app.textOfId('day-card-percent')).toBe(`${day.percent}%`);
        expect(app.textOfId('day-card-coefficient')).toBe(`${day.coefficient}`);
        expect(app.textOfId('day-card-chips')).toMatch(new RegExp(`^${day.band} .*${day.trend}$`));
        const truePercent = parseFloat(app.textOf(card()).split('True position: ')[1]);
        expect(Math.abs(truePercent - day.truePercent)).toBeLessThan(0.1001);
        expect(app.textOfId('day-card-event')).toContain(day.eventName);
        expect(minutesFrom(app.textOfId('day-card-event'), day.eventAt)).toBeLessThanOrEqual(2);
        expect(app.textOfId('day-card-peak')).toMatch(
            day.peakDate ? `${day.peak} on ` : / Jan 2101/,
        );
        expect(within(card()).getByText(CAPTION)).toBeOnTheScreen();
    });

    test.each(TRICKY_CARDS)(
        '$date is $name',
        async ({ date, name, percent, truePercent, eventAt }) => {
            await app.launchAtCard(date);
            expect(app.textOfId('day-card-name')).toBe(name);
            if (percent) expect(app.textOfId('day-card-percent')).toBe(percent);
            if (truePercent) expect(app.textOf(card())).toContain(`True position: ${truePercent}`);
            if (eventAt)
                expect(minutesFrom(app.textOfId('day-card-event'), eventAt)).toBeLessThanOrEqual(2);
        },
    );

    test.each([
        ['Pacific/Kiritimati', '00:44 your time, Tue 23 Mar'],
        ['Pacific/Pago_Pago', '23:44 your time, Sun 21 Mar'],
    ])('in %s the event has its local date', async (zone, localTime) => {
        setTimeZone(zone);
        await app.launchAtCard('2027-03-22');
        expect(app.textOfId('day-card-event')).toBe(
            `Exact moment Full Moon 2027-03-22 10:44 UTC ${localTime}`,
        );
    });

    test('the explanation starts folded', async () => {
        await app.launchAtCard('2027-01-22');
        expect(screen.queryByText(/local tide tables/)).toBeNull();
        await app.press(/How this is worked out/);
        expect(app.button(/How this is worked out/)).toBeExpanded();
        expect(screen.getByText(/local tide tables/)).toBeOnTheScreen();
    });
});

describe('changing day', () => {
    test('by button, strip and peak, with the grid following', async () => {
        await app.launchAtCard('2026-12-31');
        await app.press('Next day');
        expect(app.cell('2027-01-01').props.accessibilityLabel).toMatch(/selected$/);
        await app.press(/, Mon 4 January 2027/);
        await app.press('Previous day');
        expect(shownDate()).toBe('Sunday 3 January 2027');
        await app.press(/^Next peak/);
        expect(app.textOfId('day-card-chips')).toMatch(/Peak$/);
    });

    test.each([
        ['body-swipe', { translationX: -80 }, 'Saturday 23'],
        ['header-swipe', { translationX: 80 }, 'Thursday 21'],
        ['body-swipe', { translationX: -35, velocityX: -1200 }, 'Saturday 23'],
        ['body-swipe', { translationX: -35, velocityX: -100 }, 'Friday 22'],
        ['body-swipe', { translationX: -80, velocityX: 1200 }, 'Friday 22'],
    ])('%s of %j shows %s', async (gesture, movement, day) => {
        await app.launchAtCard('2027-01-22');
        await pan(gesture, movement);
        expect(shownDate()).toBe(`${day} January 2027`);
    });

    test.each([
        ['1900-01-01', 'Previous day', 80, /31 December 1899/],
        ['2100-12-31', 'Next day', -80, /Next peak/],
    ])('nothing leads past %s', async (date, step, translationX, outside) => {
        await app.launchAtCard(date);
        const before = shownDate();
        expect(app.button(step)).toBeDisabled();
        expect(app.button(outside)).toBeDisabled();
        await pan('body-swipe', { translationX });
        expect(shownDate()).toBe(before);
    });
});

describe('closing', () => {
    test.each([
        ['its button', () => app.press('Close')],
        ["Android's back button", () => act(async () => app.modal().props.onRequestClose())],
        ["VoiceOver's escape", () => act(async () => fireEvent(card(), 'accessibilityEscape'))],
        ['a drag', () => pan('body-drag', { translationY: 200 })],
        ['a flick', () => pan('header-drag', { translationY: 50, velocityY: 1500 })],
    ])('by %s', async (_way, close) => {
        await app.launchAtCard('2027-01-22');
        await close();
        await app.wait(500);
        expect(screen.queryByTestId('day-card')).toBeNull();
    });

    test.each([
        ['short', { translationY: 60 }, State.END],
        ['cancelled', { translationY: 300 }, State.CANCELLED],
    ])('a %s drag springs back', async (_kind, movement, state) => {
        await app.launchAtCard('2027-01-22');
        await pan('body-drag', movement, state);
        expect(sheetOffset()).toBe(0);
        expect(shownDate()).toBe('Friday 22 January 2027');
    });

    test('a scroll goes on when the finger crosses into the header', async () => {
        await app.launchAtCard('2027-01-22');
        expect(getByGestureTestId('scroll').config.shouldCancelWhenOutside).toBe(false);
    });

    test('scrolled content keeps a downward drag for itself', async () => {
        await app.launchAtCard('2027-01-22');
        fireEvent.scroll(screen.getByTestId('day-card-scroll'), {
            nativeEvent: { contentOffset: { y: 80 } },
        });
        await app.wait(0);
        await pan('body-drag', { translationY: 200 });
        expect(sheetOffset()).toBe(0);
        await pan('header-drag', { translationY: 200 });
        expect(screen.queryByTestId('day-card')).toBeNull();
    });

    test.each([0, 100, 210, 230])(
        'reopening %d ms into the slide shows the new day',
        async (ms) => {
            await app.launchAtCard('2027-01-22');
            await app.press('Close');
            await app.wait(ms);
            await app.openCard('2027-01-05');
            expect([shownDate(), sheetOffset()]).toEqual(['Tuesday 5 January 2027', 0]);
        },
    );

    test('neither a tap nor a drag can hold back a card that is closing', async () => {
        await app.launchAtCard('2027-01-22');
        await app.press('Close');
        await app.press('Next day');
        await pan('header-drag', { translationY: 20 });
        expect(screen.queryByTestId('day-card')).toBeNull();
        expect(app.button(/selected$/)).toBe(app.cell('2027-01-22'));
    });
});

describe('for everyone', () => {
    test('it is a named modal dialog, with spoken values', async () => {
        await app.launchAtCard('2027-01-22');
        expect(
            screen.getByLabelText('Moon and tide on Friday 22 January 2027').props,
        ).toMatchObject({ role: 'dialog', accessibilityViewIsModal: true });
        expect(screen.getByRole('meter')).toHaveAccessibilityValue({
            min: 40,
            max: 120,
            now: 119,
            text: /^119, Spring/,
        });
        expect(app.button('Coefficient 107, Tue 19 January 2027, Spring')).toBeEnabled();
    });

    test('a change of day is announced, and the opening day is not', async () => {
        await app.launchAtCard('2027-01-21');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('January 2027');
        jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
        await app.press('Next day');
        expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
            ['Friday 22 January 2027. Full Moon, 100% lit. Tidal coefficient 119, Spring, Peak.'],
        ]);
    });

    test("the focus enters the card, and returns to the last day's cell", async () => {
        await app.launchAtCard('2027-01-31');
        act(() => app.modal().props.onShow());
        await app.wait(0);
        expect(app.lastFocused()['aria-label']).toBe(
            'Sunday 31 January 2027. Figures for 12:00 UTC',
        );
        await app.press('Next day');
        await app.press('Close');
        await app.wait(500);
        if (Platform.OS === 'ios') act(() => app.modal().props.onDismiss());
        await app.wait(0);
        expect(app.lastFocused().testID).toBe('day-2027-02-01');
    });

    test.each([false, true])(
        'with reduced motion %p, the sheet slides or not',
        async (isReduced) => {
            setReducedMotion(isReduced);
            await app.launch();
            await app.goTo('Calendar');
            await app.tap(app.cell('2027-01-22'));
            await app.wait(40);
            expect(sheetOffset() === 0).toBe(isReduced);
        },
    );
});
