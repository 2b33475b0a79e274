import { screen } from '@testing-library/react-native';
import * as app from '@test/phone';
import { clock } from '@/services/clock';

test('shows this moment, while the card says that it is for noon', async () => {
    await app.launch({ now: '2024-04-15T00:00Z' });
    expect(app.textOfId('today-percent')).toBe('38%');
    expect(screen.getByText('Age 6.2 days')).toBeOnTheScreen();
    await app.goTo('Calendar');
    await app.openCard('2024-04-15');
    expect(app.textOfId('day-card-percent')).toBe('43%');
    expect(screen.getByText('Figures for 12:00 UTC')).toBeOnTheScreen();
});

test('recalculates every 60 s', async () => {
    await app.launch({ now: '2024-01-25T17:50Z' });
    expect(app.eventRows()[0]).toMatch(/^Full Moon/);
    const now = jest.spyOn(clock, 'now');
    await app.wait(10 * 60_000);
    expect(now).toHaveBeenCalledTimes(10);
    expect(app.eventRows()[0]).toMatch(/^Last Quarter/);
});

test.each([
    ['another tab is open', () => app.goTo('Quiz'), () => app.goTo('Today')],
    ['the app is hidden', () => app.setAppState('background'), () => app.setAppState('active')],
])('runs no timer while %s, and catches up on return', async (_when, leave, comeBack) => {
    await app.launch({ now: '2027-01-15T12:00Z' });
    await leave();
    const now = jest.spyOn(clock, 'now').mockClear();
    await app.wait(7 * 86_400_000);
    expect(now).not.toHaveBeenCalled();
    await comeBack();
    expect(app.textOfId('today-name')).toBe('Full Moon');
});
