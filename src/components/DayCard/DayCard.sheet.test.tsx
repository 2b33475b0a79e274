import { act, fireEvent, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { plain } from '@test/cases';
import { device } from '@test/device';
import { fakeScroller } from '@test/fakeScroller';
import * as app from '@test/phone';

const [[, setReducedMotion]] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.filter(([name]) => name === 'reduceMotionChanged');

const card = () => screen.getByTestId('day-card');
const sheetOffset = () => getAnimatedStyle(card()).transform[0].translateY;
// Under large text a Full Moon's notes take 60 points that other days do not.
const stripTop = () => (app.textOfId('day-card-name') === 'Full Moon' ? 500 : 440);
const withLargeText = ({ testID }) => (testID === 'tide-strip' ? stripTop() : 0);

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
            device.topOf = withLargeText;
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

describe('as the card grows', () => {
    let scroller;
    beforeEach(async () => {
        await app.launchAtCard('2027-01-20');
        scroller = fakeScroller(screen.UNSAFE_getAllByType(ScrollView).at(-1));
    });

    test('the explanation scrolls into view', async () => {
        await app.press(/How this is worked out/);
        scroller.growBy(250);
        fireEvent(screen.getByText(/local tide tables/), 'layout', {
            nativeEvent: { layout: { y: 800 } },
        });
        await app.wait(50);
        expect(scroller.offset).toBe(250);
    });

    test('the strip stays put', async () => {
        device.topOf = withLargeText;
        scroller.growBy(60);
        await app.press(/, Fri 22,/);
        await app.wait(50);
        expect(scroller.offset).toBe(60);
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

    test('Go to month does not open during the slide, and does afterwards', async () => {
        await app.launchAtCard('2027-01-22');
        const title = screen.getByTestId('go-to-month', { includeHiddenElements: true });
        await app.press('Close');
        await app.wait(60);
        await app.tap(title);
        expect(card()).toBeOnTheScreen();
        await app.finishClosing();
        expect(screen.queryByLabelText('Year')).toBeNull();
        await app.tap(title);
        expect(screen.getByLabelText('Year')).toBeOnTheScreen();
    });

    test('neither a tap nor a drag can hold back a card that is closing', async () => {
        await app.launchAtCard('2027-01-22');
        await app.press('Close');
        await app.press('Next day');
        await pan('header-drag', { translationY: 20 });
        await app.finishClosing(0);
        expect(screen.queryByTestId('day-card')).toBeNull();
        expect(app.lastFocused().testID).toBe('day-2027-01-22');
    });
});

describe('a double tap', () => {
    const backdrop = () => screen.getByTestId('backdrop', { includeHiddenElements: true });
    const lastRow = () => screen.getAllByTestId('spring-tide').at(-1)!;

    beforeEach(() => app.launchAtCard('2027-01-13', { latitudeDeg: -34 }));

    test('on a cell leaves its card open', async () => {
        await app.tap(backdrop(), { gapMs: 100 });
        await app.finishClosing();
        expect(app.cardDate()).toBe('Wednesday 13 January 2027');
    });

    test('on Close opens nothing beneath it', async () => {
        await app.press('Close');
        await app.finishClosing(200);
        await app.tap(app.cell('2027-01-03'), { gapMs: 250 });
        expect(screen.queryByTestId('day-card')).toBeNull();
    });

    test('is not begun by a tap that the closing card swallows', async () => {
        await app.press('Close');
        await app.tap(backdrop(), { gapMs: 100, x: 300 });
        await app.finishClosing(200);
        await app.tap(app.button('Next month'), { gapMs: 200, x: 300 });
        expect(app.monthTitle()).toBe('February 2027');
    });

    const [ONCE, TWICE] = ['Monday 8 February 2027', 'Sunday 21 February 2027'];
    test.each([
        [{ gapMs: 349 }, ONCE],
        [{ gapMs: 351 }, TWICE],
        [{ gapMs: 300, heldMs: 400 }, ONCE],
        [{ gapMs: 100, x: 121, y: 79 }, ONCE],
        [{ gapMs: 100, x: 122, y: 78 }, TWICE],
    ])(
        'on a row, with a second touch of %j, shows %s, however slow the render',
        async (second, date) => {
            await app.tap(lastRow());
            await app.wait(2000);
            await app.tap(lastRow(), second);
            expect(app.cardDate()).toBe(date);
        },
    );

    test('on the dimmed Next month costs one tap of a steady run, and no more', async () => {
        await app.tap(backdrop());
        for (let tap = 0; tap < 12; tap++) {
            await app.finishClosing(200);
            await app.tap(app.button('Next month'), { gapMs: 170 });
        }
        expect([screen.queryByTestId('day-card'), app.monthTitle()]).toEqual([
            null,
            'December 2027',
        ]);
    });

    test('on Change, or a third tap, leaves the latitude alone, and a later tap sets it', async () => {
        await app.press(/change latitude/);
        await app.finishClosing(150);
        for (const untilNext of [200, 300]) {
            await app.tapSlider(50);
            expect(screen.getByText('34° S')).toBeOnTheScreen();
            await app.wait(untilNext);
        }
        await app.tapSlider(50);
        expect(screen.getByText('50° N')).toBeOnTheScreen();
    });

    test('on Change leaves Predict free to scroll while its slider is held', async () => {
        await app.press(/change latitude/);
        await app.finishClosing(150);
        const scroller = fakeScroller(screen.UNSAFE_getAllByType(ScrollView).at(-1));
        scroller.growBy(300);
        await app.wait(50);
        scroller.dragTo(120);
        await app.tapSlider(50);
        expect(scroller.offset).toBe(120);
        expect(screen.getByText('34° S')).toBeOnTheScreen();
    });

    test.each([
        ["Android's back button", () => act(async () => app.modal().props.onRequestClose())],
        ['TalkBack', async () => fireEvent.press(app.button('Close'), { nativeEvent: {} })],
        ['a key', async () => fireEvent.press(app.button('Close'), {})],
    ])('is never made with %s, which closes the card at once', async (_way, close) => {
        await close();
        await app.finishClosing(200);
        await app.tap(app.cell('2027-01-03'), { gapMs: 250, x: 350 });
        expect(app.cardDate()).toBe('Sunday 3 January 2027');
    });
});

test('under StrictMode the card stays open, closes and opens again', async () => {
    jest.mocked(console.error).mockImplementation(() => undefined);
    await app.launchAtCard('2027-01-22', { wrapper: StrictMode });
    expect([app.cardDate(), sheetOffset()]).toEqual(['Friday 22 January 2027', 0]);
    await app.press('Close');
    await app.finishClosing();
    expect(screen.queryByTestId('day-card')).toBeNull();
    await app.openCard('2027-01-05');
    expect(app.cardDate()).toBe('Tuesday 5 January 2027');
    // React Native's Animated and Gesture Handler still call findNodeHandle, which StrictMode reports.
    const logged = jest.mocked(console.error);
    expect(logged.mock.calls.filter(([, name]) => name !== 'findNodeHandle')).toEqual([]);
    logged.mockClear();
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
            'Friday 22 January 2027. Full Moon, 100% lit. Tidal coefficient 119, Spring. The fortnight’s biggest tides likely.',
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
