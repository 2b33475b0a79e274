import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { disk } from '@test/fakeFileSystem';
import * as app from '@test/phone';

const utc = () => app.textOfId('prediction-utc').replace('Figures for ', '');

async function launchAtPredict(zone = 'UTC', options = {}) {
    setTimeZone(zone);
    await app.launch(options);
    await app.goTo('Predict');
}

test('the date picker runs from today to the end of 2100, and cancelling changes nothing', async () => {
    await launchAtPredict();
    const options = await app.pick('Date', null);
    await app.pick('Time', null);
    expect(options.minimumDate).toBe(Date.parse('2027-01-06T00:00Z'));
    expect(options.maximumDate).toBe(Date.parse('2100-12-31T23:59Z'));
    expect(utc()).toBe('2027-01-06 10:00 UTC');
});

test.each([
    ['Asia/Kathmandu', '2027-01-06T09:00Z', '2027-01-06 09:15 UTC'],
    ['Europe/Paris', '2027-12-31T22:30Z', '2027-12-31 23:00 UTC'],
    ['UTC', '2027-12-31T23:30Z', '2028-01-01 00:00 UTC'],
    ['America/New_York', '2027-11-07T05:30Z', '2027-11-07 06:00 UTC'],
    ['America/Montevideo', '1974-01-13T02:30Z', '1974-01-13 03:30 UTC'],
    ['UTC', '2100-12-31T23:30Z', '2100-12-31 23:59 UTC'],
])('in %s at %s it starts on %s', async (zone, now, expected) => {
    await launchAtPredict(zone, { now });
    expect(utc()).toBe(expected);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('a time that the clocks skip resolves forward, in the fields too', async () => {
    await launchAtPredict('America/New_York');
    await app.pickTime('02:30');
    await app.pick('Date', new Date('2027-03-14T12:00-04:00'));
    expect(utc()).toBe('2027-03-14 07:30 UTC');
    expect(await app.pick('Time', null)).toMatchObject({
        value: Date.parse('2027-03-14T03:30Z'),
        timeZoneName: 'UTC',
    });
});

test('a line says that the clock skips a chosen time, which holds again on another day', async () => {
    await launchAtPredict('Europe/Paris');
    await app.pick('Date', new Date('2027-03-28T12:00+02:00'));
    await app.pickTime('02:30');
    expect(utc()).toBe('2027-03-28 01:30 UTC');
    expect(screen.getByRole('alert')).toHaveTextContent(
        'The clock skips 02:30 that day, so this is 03:30',
    );
    await app.pick('Date', new Date('2027-03-29T12:00+02:00'));
    expect(utc()).toBe('2027-03-29 00:30 UTC');
    expect(screen.queryByRole('alert')).toBeNull();
});

test('a chosen moment that passes is flagged, and keeps its result', async () => {
    await launchAtPredict();
    await app.pick('Time', new Date('2027-01-06T09:35Z'));
    await app.wait(5 * 60_000);
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a future moment');
    expect(utc()).toBe('2027-01-06 09:35 UTC');
});

test('a clock past 2100 names the limit, and the picker still opens', async () => {
    await launchAtPredict('UTC', { now: '2150-01-01T00:00Z' });
    const { minimumDate, maximumDate } = await app.pick('Date', null);
    expect(minimumDate).toBeLessThanOrEqual(maximumDate);
    expect(screen.getByRole('alert')).toHaveTextContent(/2100-12-31/);
});

test('the latitude shows during a drag and is saved on release', async () => {
    await launchAtPredict();
    await app.slider('SlidingStart', 0);
    await app.slider('ValueChange', -65);
    expect(
        screen.getByText('High-latitude coasts may show strong daily inequality'),
    ).toBeOnTheScreen();
    expect(disk.record.latitudeDeg).toBe(0);
    await app.slider('SlidingComplete', 51);
    expect(screen.getByLabelText('Latitude')).toHaveAccessibilityValue({ text: '51° N' });
    expect(disk.record.latitudeDeg).toBe(51);
});

test('a change outside a drag, by key or by screen reader, is saved too', async () => {
    await launchAtPredict();
    await app.slider('ValueChange', -89);
    expect(disk.record.latitudeDeg).toBe(-89);
    for (const [actionName, latitude] of [
        ['decrement', -90],
        ['decrement', -90],
        ['increment', -89],
    ]) {
        fireEvent(screen.getByRole('adjustable', { name: 'Latitude' }), 'accessibilityAction', {
            nativeEvent: { actionName },
        });
        await app.wait(0);
        expect(disk.record.latitudeDeg).toBe(latitude);
    }
});

test("a change of zone takes effect within a minute, without Date's stale local getters", async () => {
    const getters = (['getDate', 'getHours', 'getTimezoneOffset'] as const).map((getter) =>
        jest.spyOn(Date.prototype, getter),
    );
    await launchAtPredict();
    await app.pick('Time', new Date('2027-01-06T23:00Z'));
    setTimeZone('Asia/Tokyo');
    await app.wait(60_000);
    expect(utc()).toBe('2027-01-06 14:00 UTC');
    await app.goTo('Calendar');
    await app.openCard('2027-01-22');
    expect(app.textOfId('day-card-notes')).toMatch(/ 21:1[78]\syour time/);
    getters.forEach((getter) => expect(getter).not.toHaveBeenCalled());
});

test('a failed save shows a toast for a while, and the value holds on every tab', async () => {
    await launchAtPredict('UTC', { now: '2027-01-12T09:30Z' });
    disk.failWrites = true;
    await app.slideTo(-34);
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save setting");
    await app.wait(6000);
    expect(screen.queryByRole('alert')).toBeNull();
    await app.goTo('Today');
    expect(app.litSide(screen.getByRole('img'))).toBe('left');
});

test.each([
    ['damaged', () => disk.put('{"latitudeDeg":-3')],
    ['removed', () => disk.remove()],
])('when the file is %s after launch, a save keeps the best score', async (_how, spoil) => {
    await launchAtPredict('UTC', { latitudeDeg: -34, quizBest: 8 });
    spoil();
    await app.slideTo(51);
    expect(disk.record).toEqual({ latitudeDeg: 51, quizBest: 8, schemaVersion: 1 });
    await app.goTo('Quiz');
    expect(screen.getByText('Best: 8/10')).toBeOnTheScreen();
});

test('a file that has never been read is left alone, and the toast shows', async () => {
    disk.failReads = true;
    await launchAtPredict('UTC', { latitudeDeg: -34, quizBest: 8 });
    await app.slideTo(51);
    expect(disk.record).toEqual({ latitudeDeg: -34, quizBest: 8, schemaVersion: 1 });
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save setting");
    expect(screen.getByText('51° N')).toBeOnTheScreen();
});

// A phone reports a cancelled touch as the end of the slide.
test.each(['before', 'after'])(
    'a drift of the thumb is taken back when a scroll is reported %s its end',
    async (order) => {
        await launchAtPredict();
        await app.slider('SlidingStart', 0);
        await app.slider('ValueChange', -1);
        if (order === 'before') app.startScroll();
        await app.slider('SlidingComplete', -1, order === 'after' ? app.startScroll : undefined);
        expect([disk.record.latitudeDeg, app.thumb.at]).toEqual([0, 0]);
        expect(screen.getByText('0°')).toBeOnTheScreen();
        await app.slideTo(44);
        expect([disk.record.latitudeDeg, app.thumb.at]).toEqual([44, 44]);
    },
);

test('the native slider itself is a thumb high', async () => {
    await launchAtPredict();
    const { style, ...props } = screen.getByTestId('latitude-slider').props;
    const { height = 0, minHeight = 0 } = { ...props, ...StyleSheet.flatten(style) };
    expect(Math.max(height, minHeight)).toBeGreaterThanOrEqual(44);
});

test('a latitude that failed to save is saved when it is set again', async () => {
    await launchAtPredict();
    disk.failWrites = true;
    await app.slideTo(-34);
    await app.wait(6000);
    await app.slideTo(-34);
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save setting");
    disk.failWrites = false;
    await app.slideTo(-34);
    expect(disk.record.latitudeDeg).toBe(-34);
});

test('the latitude on show can be chosen again over one that was stored elsewhere', async () => {
    await launchAtPredict('UTC', { latitudeDeg: -34 });
    disk.put(JSON.stringify({ ...disk.record, latitudeDeg: 50 }));
    await app.slideTo(-34);
    expect(disk.record.latitudeDeg).toBe(-34);
});

test('left open overnight, the date picker shows the date that is held, and today can be picked', async () => {
    await launchAtPredict('Europe/Paris', { now: '2027-01-06T21:30+01:00' });
    await app.pickTime('23:00');
    jest.setSystemTime(new Date('2027-01-07T15:00+01:00'));
    await app.wait(60_000);
    const { value, minimumDate } = await app.pick('Date', null);
    expect(value).toBe(Date.parse('2027-01-06T12:00+01:00'));
    expect(minimumDate).toBeLessThanOrEqual(value);
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a future moment');

    await app.pick('Date', new Date('2027-01-07T12:00+01:00'));
    expect([utc(), screen.queryByRole('alert')]).toEqual(['2027-01-07 22:00 UTC', null]);
    await app.wait(60_000);
    expect((await app.pick('Date', null)).minimumDate).toBe(Date.parse('2027-01-07T00:00+01:00'));
});

test('a touch that moves nothing does not replace a latitude that is yet to be read', async () => {
    disk.failReads = true;
    await launchAtPredict('UTC', { latitudeDeg: -34 });
    disk.failReads = false;
    await app.slider('SlidingStart', 0);
    await app.slider('SlidingComplete', 0);
    expect(disk.record.latitudeDeg).toBe(-34);
});
