import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { plain } from '@test/cases';
import { device } from '@test/device';
import * as app from '@test/phone';

const [[, setReducedMotion]] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.filter(([name]) => name === 'reduceMotionChanged');

const card = () => screen.getByTestId('day-card');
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

describe('changing day', () => {
    test('by button, strip and row, with the grid following', async () => {
        await app.launchAtCard('2026-12-31');
        await app.press('Next day');
        expect([app.monthTitle(), app.cardDate()]).toEqual([
            'January 2027',
            'Friday 1 January 2027',
        ]);
        await app.press(/, Mon 4,/);
        await app.press('Previous day');
        expect(app.cardDate()).toBe('Sunday 3 January 2027');
        await app.tap(screen.getAllByTestId('spring-tide')[0]);
        expect(app.cardDate()).toBe('Saturday 9 January 2027');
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
        expect(app.cardDate()).toBe(`${day} January 2027`);
    });

    test.each([
        ['1900-01-01', 'Previous day', 80, /, Sun 31,/],
        ['2100-12-31', 'Next day', -80, /103 peak coefficient/],
    ])('nothing leads past %s', async (date, step, translationX, outside) => {
        await app.launchAtCard(date);
        const before = app.cardDate();
        expect(app.button(step)).toBeDisabled();
        expect(app.button(outside)).toBeDisabled();
        await pan('body-swipe', { translationX });
        expect(app.cardDate()).toBe(before);
    });

    describe('when scrolled down', () => {
        const { scrollTo: scrolls } = jest.mocked(ScrollView.prototype);
        const lastScroll = () =>
            scrolls.mock.calls.findLast(
                (_, call) => scrolls.mock.contexts[call].props.testID === 'day-card-scroll',
            )?.[0].y;
        const scrollTo = (y: number) =>
            fireEvent.scroll(screen.getByTestId('day-card-scroll'), {
                nativeEvent: { contentOffset: { y } },
            });
        const stripDay = (day: string) => app.press(new RegExp(`, ${day},`));

        beforeEach(async () => {
            await app.launchAtCard('2027-01-22');
            // Under large text a Full Moon's notes take 60 points that other days do not.
            device.topOf = ({ testID }) =>
                testID !== 'tide-strip'
                    ? 0
                    : app.textOfId('day-card-name') === 'Full Moon'
                      ? 500
                      : 440;
            scrollTo(400);
        });

        test.each([
            ['an arrow', () => app.press('Next day')],
            ['a swipe', () => pan('body-swipe', { translationX: -80 })],
            ['a spring tide', () => app.tap(screen.getAllByTestId('spring-tide')[1])],
            ['a phase', () => app.tap(screen.getAllByTestId('phase-row')[0])],
        ])('%s brings the figures into view', async (_way, change) => {
            await change();
            expect(lastScroll()).toBe(0);
        });

        test('the strip stays put, even if the part above it shrinks', async () => {
            await stripDay('Mon 25');
            expect(lastScroll()).toBe(340);
        });

        test('where the card cannot scroll that far, a gap makes up the rest until it can', async () => {
            const moon = () => screen.getByTestId('day-card-moon');
            scrollTo(20);
            await stripDay('Mon 25');
            expect(lastScroll()).toBe(0);
            expect(moon()).toHaveStyle({ marginBottom: 40 });
            await app.press('Next day');
            expect(moon()).toHaveStyle({ marginBottom: 0 });
        });

        test('a card opened later does not inherit the position', async () => {
            await app.press('Close');
            await app.finishClosing();
            await app.openCard('2027-01-22');
            await stripDay('Mon 25');
            expect(lastScroll()).toBe(0);
        });

        test('after a tap on the strip, a change of text size scrolls nothing', async () => {
            await stripDay('Sat 23');
            await app.press(/Show six months/);
            scrollTo(700);
            device.topOf = ({ testID }) => (testID === 'tide-strip' ? 900 : 0);
            await app.layOutText(2, 360);
            await app.wait(60_000);
            expect(lastScroll()).toBeUndefined();
        });
    });
});

describe('closing', () => {
    test('it only moves down, and is gone within 200 ms', async () => {
        await app.launchAtCard('2027-01-22');
        await app.press('Close');
        const offsets = [];
        for (let ms = 0; ms < 200 && screen.queryByTestId('day-card'); ms += 10) {
            offsets.push(sheetOffset());
            await app.wait(10);
        }
        expect(screen.queryByTestId('day-card')).toBeNull();
        expect(new Set(offsets).size).toBeGreaterThan(3);
        expect([0, ...offsets]).toEqual([0, ...offsets].sort((a, b) => a - b));
    });

    test.each([
        ['its button', () => app.press('Close')],
        ["Android's back button", () => act(async () => app.modal().props.onRequestClose())],
        ["VoiceOver's escape", () => act(async () => fireEvent(card(), 'accessibilityEscape'))],
        ['a drag', () => pan('body-drag', { translationY: 200 })],
        ['a flick', () => pan('header-drag', { translationY: 50, velocityY: 1500 })],
    ])('by %s', async (_way, close) => {
        await app.launchAtCard('2027-01-22');
        await close();
        await app.finishClosing();
        expect(screen.queryByTestId('day-card')).toBeNull();
    });

    test.each([
        ['short', { translationY: 60 }, State.END],
        ['cancelled', { translationY: 300 }, State.CANCELLED],
    ])('a %s drag springs back', async (_kind, movement, state) => {
        await app.launchAtCard('2027-01-22');
        await pan('body-drag', movement, state);
        expect(sheetOffset()).toBe(0);
        expect(app.cardDate()).toBe('Friday 22 January 2027');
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
        await app.finishClosing();
        expect(screen.queryByTestId('day-card')).toBeNull();
    });

    test.each([0, 60, 120])(
        'a day tapped %d ms into the slide does not stop it, and opens afterwards',
        async (ms) => {
            await app.launchAtCard('2027-01-22');
            await app.press('Close');
            await app.wait(ms);
            await app.tap(app.cell('2027-01-05'));
            await app.finishClosing();
            expect(screen.queryByTestId('day-card')).toBeNull();
            await app.openCard('2027-01-05');
            expect([app.cardDate(), sheetOffset()]).toEqual(['Tuesday 5 January 2027', 0]);
        },
    );

    test('neither a tap nor a drag can hold back a card that is closing', async () => {
        await app.launchAtCard('2027-01-22');
        await app.press('Close');
        await app.press('Next day');
        await pan('header-drag', { translationY: 20 });
        expect(screen.queryByTestId('day-card')).toBeNull();
        await app.finishClosing();
        expect(app.lastFocused().testID).toBe('day-2027-01-22');
    });
});

describe('a double tap', () => {
    const guards = () =>
        screen.queryAllByTestId('double-tap-guard', { includeHiddenElements: true });

    test('on Change finds its own spot covered, on Predict as well', async () => {
        await app.launchAtCard('2027-01-15');
        fireEvent.press(app.button(/change latitude/), { nativeEvent: { pageX: 290, pageY: 215 } });
        await app.finishClosing(250);
        expect(screen.getByRole('adjustable', { name: 'Latitude' })).toBeOnTheScreen();
        expect(guards()).toHaveLength(1);
        expect(guards()[0]).toHaveStyle({ left: 290, top: 215 });
        await app.wait(100);
        expect(guards()).toEqual([]);
    });

    test.each([
        ["Android's back button", () => act(async () => app.modal().props.onRequestClose())],
        ['a screen reader', async () => fireEvent.press(app.button('Close'), { nativeEvent: {} })],
    ])('is not expected after a close by %s', async (_way, close) => {
        await app.launchAtCard('2027-01-15');
        await close();
        await app.finishClosing(200);
        expect([screen.queryByTestId('day-card'), guards()]).toEqual([null, []]);
    });
});

describe('for everyone', () => {
    test('it is a named modal dialog, with spoken values', async () => {
        await app.launchAtCard('2027-01-22');
        expect(
            screen.getByLabelText(/^Moon and tide on Friday,? 22 January 2027$/).props,
        ).toMatchObject({ role: 'dialog', accessibilityViewIsModal: true });
        expect(screen.getByRole('meter')).toHaveAccessibilityValue({
            min: 40,
            max: 120,
            now: 119,
            text: /^119, Spring/,
        });
        expect(
            app.button(/^Coefficient 107, Tue 19, Spring, Tuesday,? 19 January 2027$/),
        ).toBeEnabled();
    });

    test('a change of day is announced, and the opening day is not', async () => {
        await app.launchAtCard('2027-01-21');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('January 2027');
        jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
        await app.press('Next day');
        expect(
            jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat().map(plain),
        ).toEqual([
            'Friday 22 January 2027. Full Moon, 100% lit. Tidal coefficient 119, Spring. At the shore: biggest tides likely.',
        ]);
    });

    test("the focus enters the card, and returns to the last day's cell", async () => {
        await app.launchAtCard('2027-01-31');

        expect(plain(app.lastFocused()['aria-label'])).toBe('Sunday 31 January 2027. At 12:00 UTC');
        await app.press('Next day');
        await app.press('Close');
        await app.finishClosing();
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
