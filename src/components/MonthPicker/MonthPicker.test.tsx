import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import * as app from '@test/phone';

const year = () => screen.getByLabelText('Year');
const type = (text: string) => fireEvent.changeText(year(), text);
const open = () => app.tap(screen.getByTestId('go-to-month'));
const choose = (month: number) => app.tap(screen.getByTestId(`month-${month}`));

beforeEach(async () => {
    await app.launch();
    await app.goTo('Calendar');
    await open();
});

test('20 July 1969 is a year, a month and a day away, and today one tap back', async () => {
    type('1969');
    await choose(7);
    await app.finishClosing();
    expect(app.lastFocused().testID).toBe('go-to-month');
    await app.openCard('1969-07-20');
    expect([app.textOfId('day-card-name'), app.textOfId('day-card-percent')]).toEqual([
        'Waxing Crescent',
        '35%',
    ]);
    await app.press('Close');
    await app.finishClosing();
    await app.press('Go to today');
    expect(app.monthTitle()).toBe('January 2027');
});

test.each([' 1969 ', '١٩٦٩', '۱۹۶۹', '१९६९', '１９６９'])(
    '%p is read as the year',
    async (text) => {
        type(text);
        await choose(7);
        expect(app.monthTitle()).toBe('July 1969');
    },
);

test.each(['', ' ', '19', '1899', '2101', '19690', '19 69', '1e3.', 'abcd', '-1969'])(
    '%p gets a message that names the range, and nothing moves',
    async (text) => {
        type(text);
        await choose(7);
        await app.press('Next year');
        expect(screen.getByRole('alert')).toHaveTextContent('Enter a year from 1900 to 2100');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'Enter a year from 1900 to 2100',
        );
        expect([app.monthTitle(), year().props.value]).toEqual(['January 2027', text]);
        type('1969');
        expect(screen.queryByRole('alert')).toBeNull();
    },
);

test.each([
    ['1901', 'Previous year', 1, 'January 1900'],
    ['2099', 'Next year', 12, 'December 2100'],
])('from %s, %s steps to the limit and stops', async (text, step, month, title) => {
    type(text);
    await app.press(step);
    expect(app.button(step)).toBeDisabled();
    await choose(month);
    expect(app.monthTitle()).toBe(title);
});

test.each([
    ['its button', () => app.press('Close')],
    ["Android's back button", () => act(async () => app.modal().props.onRequestClose())],
    [
        'a tap outside',
        () => app.tap(screen.getByTestId('backdrop', { includeHiddenElements: true })),
    ],
])('cancelling by %s changes nothing, and forgets the year', async (_way, cancel) => {
    type('1969');
    await cancel();
    await app.finishClosing();
    expect([app.monthTitle(), screen.queryByLabelText('Year')]).toEqual(['January 2027', null]);
    await open();
    expect(year().props.value).toBe('2027');
    expect(app.button('Jan, selected')).toBeOnTheScreen();
});

test('with the keyboard up a month takes the first tap', async () => {
    expect(year().props.inputMode ?? year().props.keyboardType).toMatch(/^num/);
    expect(app.modal().findByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});

test("the keyboard's own key checks the year, and leads on to the months", async () => {
    expect(year().props.enterKeyHint).toBe('done');
    type('69');
    fireEvent(year(), 'submitEditing');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a year from 1900 to 2100');
    type('1969');
    fireEvent(year(), 'submitEditing');
    await app.wait(0);
    expect([app.monthTitle(), app.lastFocused().testID]).toEqual(['January 2027', 'month-1']);
    await choose(7);
    expect(app.monthTitle()).toBe('July 1969');
});

test('digits typed after a tap on the year replace it', () => {
    app.tapAndType(year(), '1969');
    expect(year().props.value).toBe('1969');
});
