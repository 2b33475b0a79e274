// Drives the whole app under jest-expo, as a person would.
import datePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Modal, Platform, TextInput } from 'react-native';
import App from '@/app/App';
import { useQuiz } from '@/stores/quiz';
import { useSettings } from '@/stores/settings';
import { useSnackbar } from '@/stores/snackbar';
import { DEFAULTS, plain, QUIZ_ANSWERS } from './cases';
import { disk } from './fakeFileSystem';
import { presenter } from './fakeModal';
import { isTouchable } from './fakeTouches';

type Element = ReturnType<typeof screen.getByText>;

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch({ now = '2027-01-06T09:30Z', wrapper = undefined, ...settings } = {}) {
    jest.setSystemTime(new Date(now));
    if (Object.keys(settings).length > 0) {
        disk.put(JSON.stringify({ ...DEFAULTS, ...settings }));
    }
    // A new process remembers nothing but the disk.
    for (const store of [useSettings, useQuiz, useSnackbar]) {
        store.setState(store.getInitialState());
    }

    presenter.isBusy = false;
    render(<App />, { wrapper });
    await wait(0);
}

export async function restart() {
    screen.unmount();
    await launch({ now: new Date().toISOString() });
}

/** Touches carry times of their own, which owe nothing to the app's timers. */
let touchTime = 0;

/** A touch that begins `gapMs` after the last one ended: by default, a person's pause. */
export async function tap(element: Element, { gapMs = 1000, heldMs = 80, x = 100, y = 100 } = {}) {
    const nativeEvent = { pageX: x, pageY: y };
    fireEvent(element, 'touchStart', { nativeEvent, timeStamp: (touchTime += gapMs) });
    fireEvent.press(element, { nativeEvent, timeStamp: (touchTime += heldMs) });
    await wait(0);
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const press = (name: string | RegExp) => tap(button(name));

export async function goTo(tab: string) {
    await tap(screen.getByLabelText(tab));
    await wait(50);
}

export function textOf(element: Element | string): string {
    return typeof element === 'string' ? element : element.children.map(textOf).join(' ');
}

export const textOfId = (testId: string) => textOf(screen.getByTestId(testId));
export const eventRows = () => screen.getAllByTestId('event-row').map(textOf);
export const rows = (testId: string) =>
    screen.getAllByTestId(testId).map((row) => plain(textOf(row)));
export const cardDate = () =>
    plain(screen.getByRole('heading', { name: /12:00 UTC/ }).props['aria-label'].split('. At ')[0]);
export const discLabel = () => screen.getByRole('img').props['aria-label'];

/** Read from the drawing itself: the sweep flag of the lit half's arc. */
export function litSide(scope: Element, place = 0) {
    const [, halves] = scope.findAll(
        (node) => typeof node.type === 'string' && Boolean(node.props.d),
    );
    return { 1: 'right', 0: 'left' }[
        /A\S+ \S+ 0 0 (\d) /.exec(halves.props.d.split('Z')[place])![1]
    ];
}

export const cellLitSide = (date: string) =>
    litSide(screen.getByTestId('month-discs'), Number(date.slice(8)) - 1);

export const monthTitle = () => textOfId('go-to-month').trim();

export const cell = (date: string) =>
    screen.getByTestId(`day-${date}`, { includeHiddenElements: true });

export async function openCard(date: string) {
    await tap(cell(date));
    await wait(500);
}

export async function launchAtCard(date: string, options = {}) {
    await launch({ now: `${date.slice(0, 8)}14T12:00Z`, ...options });
    await goTo('Calendar');
    await openCard(date);
}

export const lastFocused = () =>
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0].props;

/** Reports the layout that a phone would, for a text size and a width. */
export async function layOutText(scale: number, width: number) {
    for (const { props } of screen.getAllByTestId('text-gauge', { includeHiddenElements: true })) {
        const layout = { width, height: scale * props.style.lineHeight };
        await act(async () => props.onLayout({ nativeEvent: { layout } }));
    }
}

/** The card's if it is up, and otherwise the screen's only one. */
export const modal = () => screen.UNSAFE_getAllByType(Modal).at(-1)!;

/** Lets the sheet slide out, its modal go, and the focus move, each in a task of its own. */
export async function finishClosing(ms = 500) {
    for (const step of [ms, 20, 30]) await wait(step);
}

/** Two fingers that lift in the same moment, so that neither tap sees what the other did. */
export async function tapTogether(...elements: Element[]) {
    await act(async () => elements.forEach((each) => fireEvent.press(each, { nativeEvent: {} })));
    await wait(500);
}

/** A tap on a field and then keys, which replace what is selected. A tap on iOS skips `selectTextOnFocus`. */
export function tapAndType(field: Element, keys: string) {
    const { value, selectTextOnFocus } = field.props;
    fireEvent(field, 'focus');
    const atFocus = selectTextOnFocus && Platform.OS === 'android' ? 0 : value.length;
    const [start, end] = TextInput.prototype.setSelection.mock.lastCall ?? [atFocus, value.length];
    fireEvent.changeText(field, value.slice(0, start) + keys + value.slice(end));
}

export async function setAppState(state: string) {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const listeners = calls.filter(
        ([type], i) => type === 'change' && results[i].value.remove.mock.calls.length === 0,
    );
    await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** Answers a system picker, or cancels it, and gives back the options that native code got. */
export async function pick(label: 'Date' | 'Time', picked: Date | null) {
    if (Platform.OS === 'ios') {
        const picker = screen.getByLabelText(label);
        // It shows its minimum in place of an earlier value, and what it shows cannot be picked again.
        const value = Math.max(picker.props.date, picker.props.minimumDate ?? -Infinity);
        const isShown =
            label === 'Date' && picked?.toDateString() === new Date(value).toDateString();
        await act(async () =>
            picked && !isShown
                ? picker.props.onChange({ nativeEvent: { timestamp: picked.getTime() } })
                : picker.props.onPickerDismiss(),
        );
        return { ...picker.props, value };
    }
    const { open } = label === 'Date' ? datePickerModule : timePickerModule;
    const action = picked ? `${label.toLowerCase()}SetAction` : 'dismissedAction';
    open.mockResolvedValueOnce({ action, timestamp: picked?.getTime() });
    await press(label);
    return open.mock.lastCall[0];
}

/** The time picker works in UTC, whatever the device's zone. */
export const pickTime = (time: string) => pick('Time', new Date(`2027-01-06T${time}Z`));

const nativeSlider = () => screen.getByTestId('latitude-slider');

/** The native thumb stays where the finger left it, until its `value` changes. */
export const thumb = { at: 0 };

async function followingThumb(action: () => Promise<unknown>) {
    const before = nativeSlider().props.value;
    await action();
    if (nativeSlider().props.value !== before) thumb.at = nativeSlider().props.value ?? 0;
}

/** `alongside` is another native event of the same moment, which arrives just after. */
export async function slider(
    event: 'SlidingStart' | 'ValueChange' | 'SlidingComplete',
    value: number,
    alongside = () => {},
) {
    thumb.at = value;
    await followingThumb(() =>
        act(async () => nativeSlider().props[`onRNCSlider${event}`]({ nativeEvent: { value } })),
    );
    await wait(5);
    await followingThumb(() => act(async () => alongside()));
    await followingThumb(() => wait(100));
}

/** A tap on the track, which native code gets only if no view around the slider turns it away. */
export async function tapSlider(latitude: number) {
    if (isTouchable(nativeSlider())) await slideTo(latitude);
}

export const startScroll = () => fireEvent(nativeSlider(), 'scrollBeginDrag');

export async function slideTo(latitude: number) {
    await slider('SlidingStart', 0);
    await slider('ValueChange', latitude);
    await slider('SlidingComplete', latitude);
}

export function quizOption(isRight: boolean) {
    const answer = QUIZ_ANSWERS[discLabel()];
    return screen
        .getAllByTestId('quiz-option')
        .find((option) => textOf(option).startsWith(answer) === isRight)!;
}

export async function playRounds(answers: boolean[]) {
    for (const isRight of answers) {
        await tap(quizOption(isRight));
        await wait(1000);
    }
}
