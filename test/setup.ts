import * as fc from 'fast-check';
import { disk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

fc.configureGlobal({ seed: 20270122, numRuns: 1000 });

beforeEach(() => {
    setTimeZone('UTC');
    disk.reset();
});
