import { screen } from '@testing-library/react-native';
import { device } from '@test/device';
import * as app from '@test/phone';

test('shows this moment, while the card gives its own in local time', async () => {
    setTimeZone('America/Los_Angeles');
    device.uses24hourClock = false;
    await app.launch({ now: '2024-04-15T00:00Z' });
    expect(app.textOfId('today-percent')).toBe('38%');
    expect(screen.getByText('Age 6.2 days')).toBeOnTheScreen();
    await app.goTo('Calendar');
    await app.openCard('2024-04-15');
    expect(app.textOfId('day-card-percent')).toBe('43%');
    expect(
        screen.getByText('At 5:00 AM your time (12:00 UTC)', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
});

test('the band stands alone, here and in Predict', async () => {
    await app.launch({ now: '2027-01-22T11:30Z' });
    await app.goTo('Predict');
    expect(app.textOfId('prediction-band')).toBe('Spring');
    await app.goTo('Today');
    expect(app.textOfId('today-band')).toBe('Spring');
    expect(app.textOf(screen.root)).not.toMatch(/rise and fall|At the shore/);
});

test('a passed event leaves the list within 60 s', async () => {
    // The full moon is at 17:54.
    await app.launch({ now: '2024-01-25T17:50Z' });
    await app.wait(3 * 60_000);
    expect(app.eventRows()[0]).toMatch(/^Full Moon/);
    await app.wait(2 * 60_000);
    expect(app.eventRows()[0]).toMatch(/^Last Quarter/);
});

test.each([
    ['another tab is open', () => app.goTo('Quiz'), () => app.goTo('Today')],
    ['the app is hidden', () => app.setAppState('background'), () => app.setAppState('active')],
])('rests while %s, and catches up on return', async (_when, leave, comeBack) => {
    await app.launch({ now: '2027-01-15T12:00Z' });
    await leave();
    await app.wait(7 * 86_400_000);
    const hiddenName = screen.getByTestId('today-name', { includeHiddenElements: true });
    expect(app.textOf(hiddenName)).toBe('First Quarter');
    await comeBack();
    expect(app.textOfId('today-name')).toBe('Full Moon');
});
