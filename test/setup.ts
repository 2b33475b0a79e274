import * as fc from 'fast-check';
import { fakeIntl, resetDevice } from './device';
import { disk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-localization', () => jest.requireActual('./device'));

fakeIntl();
fc.configureGlobal({ seed: 20270122, numRuns: 1000 });

beforeEach(() => {
    setTimeZone('UTC');
    disk.reset();
    resetDevice();
});
