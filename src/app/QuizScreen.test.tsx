import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Vibration } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QUIZ_ANSWERS } from '@test/cases';
import { disk } from '@test/fakeFileSystem';
import * as app from '@test/phone';

const shows = (text: string) => screen.queryByText(text) !== null;

async function startQuiz(options = {}) {
    await app.launch(options);
    await app.goTo('Quiz');
    await app.press('Start');
}

test('a wrong choice is marked, the right one shown, and the round held for one second', async () => {
    await startQuiz();
    const [wrong, right] = [app.quizOption(false), app.quizOption(true)];
    await app.tap(wrong);
    expect(app.button(/wrong answer$/)).toBe(wrong);
    expect(app.button(/right answer$/)).toBe(right);
    await app.wait(999);
    expect(shows('Round 1/10')).toBe(true);
    await app.wait(1);
    expect([shows('Round 2/10'), shows('Score: 0')]).toEqual([true, true]);
});

test('a double tap scores and vibrates once, even before the buttons have locked', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await startQuiz();
    const option = app.quizOption(true);
    await act(async () => [1, 2].forEach(() => fireEvent.press(option, { nativeEvent: {} })));
    await app.wait(5000);
    expect([shows('Round 2/10'), shows('Score: 1')]).toEqual([true, true]);
    expect(vibrate).toHaveBeenCalledTimes(1);
});

test('failing vibration is silent', async () => {
    jest.spyOn(Vibration, 'vibrate').mockImplementationOnce(() => {
        throw new Error('No vibrator');
    });
    await startQuiz();
    await app.playRounds([true]);
    expect(shows('Round 2/10')).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('discs keep the northern view at a southern latitude', async () => {
    await startQuiz({ latitudeDeg: -34 });
    expect(shows('as seen from the Northern Hemisphere')).toBe(true);
    for (let round = 1; round <= 9; round++) {
        const isWaxing = /New|Waxing|First/.test(QUIZ_ANSWERS[app.discLabel()]);
        expect(app.litSide(screen.getByRole('img'))).toBe(isWaxing ? 'right' : 'left');
        await app.playRounds([true]);
    }
    expect(shows('Score: 9')).toBe(true);
});

test('the advance waits behind the confirmation, and resumes on Cancel', async () => {
    await startQuiz();
    await app.tap(app.quizOption(true));
    await app.press('New quiz');
    await app.wait(5000);
    await app.press('Cancel');
    expect(shows('Round 1/10')).toBe(true);
    await app.wait(1000);
    expect(shows('Round 2/10')).toBe(true);
});

test('a quiz abandoned during its last reveal sets no best, nor advances the new one', async () => {
    await startQuiz();
    await app.playRounds(Array(9).fill(true));
    await app.tap(app.quizOption(true));
    await app.press('New quiz');
    await app.press('Start again');
    await app.wait(5000);
    expect([shows('Round 1/10'), shows('Score: 0')]).toEqual([true, true]);
    expect(disk.record.quizBest).toBeNull();
});

test('a first score of 0 is a best, and equalling it is not', async () => {
    await startQuiz();
    await app.playRounds(Array(10).fill(false));
    expect([shows('0/10'), shows('New best!'), disk.record.quizBest]).toEqual([true, true, 0]);
    await app.press('Play again');
    await app.playRounds(Array(10).fill(false));
    expect([shows('0/10'), shows('New best!')]).toEqual([true, false]);
});

test('leaving the tab keeps a running quiz, and clears a finished one', async () => {
    const leaveAndReturn = () => app.goTo('Today').then(() => app.goTo('Quiz'));
    await startQuiz();
    await app.playRounds([true, true]);
    await leaveAndReturn();
    expect(shows('Round 3/10')).toBe(true);
    await app.playRounds(Array(8).fill(false));
    await leaveAndReturn();
    expect(shows('Best: 2/10')).toBe(true);
    await app.press('Reset best score');
    await app.press('Cancel');
    expect(disk.record.quizBest).toBe(2);
});

test('a running quiz can be ended, which leads to the best score and leaves it alone', async () => {
    await startQuiz({ quizBest: 1 });
    await app.playRounds([true, true]);
    await app.tap(app.quizOption(true));
    await app.press('New quiz');
    await app.press('End quiz');
    await app.wait(5000);
    expect([shows('Best: 1/10'), disk.record.quizBest]).toEqual([true, 1]);
    expect(app.button('Reset best score')).toBeEnabled();
});

test('the result shows the best score, and Done leads to the start', async () => {
    await startQuiz({ quizBest: 8 });
    await app.playRounds(Array(10).fill(false));
    expect([shows('0/10'), shows('Best: 8/10')]).toEqual([true, true]);
    await app.press('Done');
    expect(app.button('Reset best score')).toBeEnabled();
});

test("the screen reader's focus is sent in a later task than the one that mounts a round", async () => {
    await app.launch();
    await app.goTo('Quiz');
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    fireEvent.press(app.button('Start'), { nativeEvent: {} });
    expect([shows('Round 1/10'), app.lastFocused()]).toEqual([true, undefined]);
    await app.wait(0);
    expect(app.lastFocused().testID).toBe('quiz-question');
});

test("the disc gives up the height that the system's bars take", async () => {
    const before = Dimensions.get('window');
    const insets = jest.mocked(useSafeAreaInsets);
    const noInsets = insets.getMockImplementation();
    const discSize = () => screen.getByRole('img').children[0].props.size;
    Dimensions.set({ window: { ...before, width: 360, height: 640 } });
    await startQuiz();
    const withoutBars = discSize();
    screen.unmount();
    insets.mockImplementation(() => ({ top: 24, bottom: 48, left: 0, right: 0 }));
    await startQuiz();
    expect(discSize()).toBe(withoutBars - 72);
    screen.unmount();
    insets.mockImplementation(noInsets);
    Dimensions.set({ window: before });
});

test('a score is no new best when the file, unreadable at launch, turns out to hold more', async () => {
    disk.failReads = true;
    await startQuiz({ quizBest: 8 });
    disk.failReads = false;
    await app.playRounds([true, ...Array(9).fill(false)]);
    expect([shows('1/10'), shows('New best!'), shows('Best: 8/10')]).toEqual([true, false, true]);
});

test('a score counts against the stored best, which may have been reset elsewhere', async () => {
    await startQuiz({ quizBest: 10 });
    disk.put(JSON.stringify({ ...disk.record, quizBest: null }));
    await app.playRounds([true, true, ...Array(8).fill(false)]);
    expect([shows('New best!'), shows('Best: 2/10'), disk.record.quizBest]).toEqual([
        true,
        true,
        2,
    ]);
});

test.each([
    [null, false],
    [0, true],
])('with a best of %p, Reset is enabled: %p', async (quizBest, isEnabled) => {
    await app.launch({ quizBest });
    await app.goTo('Quiz');
    await app.press('Reset best score');
    expect(shows('This cannot be undone.')).toBe(isEnabled);
    if (isEnabled) await app.press('Reset');
    expect(app.button('Reset best score')).toBeDisabled();
});

test('a best that failed to save is saved at the end of the next quiz', async () => {
    await startQuiz();
    disk.failWrites = true;
    await app.playRounds([true, ...Array(9).fill(false)]);
    disk.failWrites = false;
    await app.press('Play again');
    await app.playRounds([true, ...Array(9).fill(false)]);
    expect(disk.record.quizBest).toBe(1);
});

test('a reset that failed to save is saved when the app is left', async () => {
    await app.launch({ quizBest: 4 });
    await app.goTo('Quiz');
    disk.failWrites = true;
    await app.press('Reset best score');
    await app.press('Reset');
    expect([shows("Couldn't save setting"), disk.record.quizBest]).toEqual([true, 4]);
    disk.failWrites = false;
    await app.setAppState('background');
    await app.wait(0);
    expect(disk.record.quizBest).toBeNull();
});
