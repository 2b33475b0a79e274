import 'react-native-gesture-handler/jestSetup';
import { TextInput, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { device } from './device';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakeModal'));
jest.mock('expo-splash-screen');
jest.mock('expo-font', () => ({ isLoaded: () => true }));

// The pickers are faked at their native modules, so that the library's own checks still run.
const mockNativePicker = () => ({ __esModule: true, default: { open: jest.fn() } });
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
    mockNativePicker(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
    mockNativePicker(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
    mockNativePicker(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
    mockNativePicker(),
);

// Jest lays nothing out, so a test says where the views that the app measures are.
View.prototype.getBoundingClientRect = function () {
    return { top: device.topOf(this.props) };
};

TextInput.prototype.setSelection = jest.fn();

setUpTests();

// React and the libraries report misuse this way, and a test should not pass over it.
let complaints: jest.SpyInstance[];
beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});
afterEach(() => {
    const messages = complaints.flatMap((spy) => spy.mock.calls);
    complaints.forEach((spy) => spy.mockRestore());
    expect(messages).toEqual([]);
});
