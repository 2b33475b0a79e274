import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { BAD_SETTINGS, DEFAULTS, MEGABYTE_OF_NOISE } from '@test/cases';
import { disk } from '@test/fakeFileSystem';
import * as app from '@test/phone';
import { clock } from '@/services/clock';

test('the splash stays, and no disc is drawn, until the settings have loaded', async () => {
    let finishReading = () => {};
    disk.readGate = new Promise((resolve) => (finishReading = () => resolve(null)));
    await app.launch({ now: '2027-01-12T09:30Z', latitudeDeg: -34 });
    expect(screen.queryByRole('img')).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    finishReading();
    await app.wait(0);
    expect(app.litSide(screen.getByRole('img'))).toBe('left');
    expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([...BAD_SETTINGS, ['1 MB that is not text', MEGABYTE_OF_NOISE] as const])(
    'opens on the defaults, with no waiting, when the settings are %s',
    async (_name, content) => {
        disk.put(content);
        await app.launch();
        expect(screen.getByTestId('today-name')).toBeOnTheScreen();
        expect(disk.record).toEqual(DEFAULTS);
    },
);

test('opens when the settings cannot be read, and leaves them alone', async () => {
    disk.failReads = true;
    await app.launch({ quizBest: 8 });
    expect(screen.getByTestId('today-name')).toBeOnTheScreen();
    expect(disk.record.quizBest).toBe(8);
});

test('an error shows a plain message, not NaN, and trying again recovers', async () => {
    const now = jest.spyOn(clock, 'now').mockReturnValue(new Date(NaN));
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await app.launch();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(app.textOf(screen.root)).not.toContain('NaN');
    logged.mockClear();
    now.mockRestore();
    await app.press('Try again');
    expect(screen.getByTestId('today-name')).toBeOnTheScreen();
});

test.each([
    ['9999-12-10T12:00Z', 'UTC'],
    ['9999-12-31T23:59Z', 'Pacific/Kiritimati'],
    ['0000-01-01T00:00Z', 'Pacific/Pago_Pago'],
])('a clock at %s in %s gets every screen', async (now, zone) => {
    setTimeZone(zone);
    await app.launch({ now });
    expect(app.eventRows()).toEqual(
        Array(4).fill(expect.stringMatching(/ \d{4,5}-\d\d-\d\d \d\d:\d\d UTC$/)),
    );
    await app.goTo('Calendar');
    await app.tap(screen.getAllByTestId(/^day-\d{4}/)[0]);
    expect(screen.getByTestId('day-card-name')).toBeOnTheScreen();
    await app.press('Close');
    await app.finishClosing();
    await app.goTo('Predict');
    expect(screen.getByTestId('prediction-name')).toBeOnTheScreen();
});

test('a record stored by any release since 1.0.0 opens whole, and is left as it is', async () => {
    const stored = '{"latitudeDeg":-34,"quizBest":8,"schemaVersion":1}';
    disk.put(stored);
    await app.launch();
    await app.goTo('Predict');
    expect(screen.getByText('34° S')).toBeOnTheScreen();
    await app.goTo('Quiz');
    expect(screen.getByText('Best: 8/10')).toBeOnTheScreen();
    expect(disk.text).toBe(stored);
});
