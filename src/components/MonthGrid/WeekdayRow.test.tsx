import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '@test/device';
import * as app from '@test/phone';

// The app settles on its language once, so this has a file to itself.
test('Swahili, whose names all start alike, has weekdays that can be told apart', async () => {
    Object.assign(device, { locale: 'sw-KE', hermes: Platform.OS });
    await app.launchAtCard('2027-01-22');
    const weekdays = screen.getByTestId('weekdays', { includeHiddenElements: true });
    expect(app.monthTitle()).toBe('Januari 2027');
    expect(app.textOf(weekdays).trim()).toBe('Mon Tue Wed Thu Fri Sat Sun');
    expect(app.button(/^Coefficient 119, Fri 22,/)).toBeOnTheScreen();
});
