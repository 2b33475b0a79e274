import { DEFAULTS } from '@test/cases';
import { disk } from '@test/fakeFileSystem';
import {
    loadSettings,
    resetBestScore,
    saveLatitude,
    saveScoreIfBest,
    useSettings,
} from './settings';
import { useToast } from './toast';

const STORED = { latitudeDeg: 51, quizBest: 8, schemaVersion: 1 };
const inMemory = () => useSettings.getState().settings;

beforeEach(() => {
    jest.useFakeTimers();
    useSettings.setState(useSettings.getInitialState());
    useToast.setState({ message: null });
    disk.put(JSON.stringify(STORED));
});

test('a change made before the load has finished lands on top of the stored record', async () => {
    await Promise.all([loadSettings(), saveLatitude(-34)]);
    expect(disk.record).toEqual({ ...STORED, latitudeDeg: -34 });
});

test('after an unreadable launch, the first save keeps what the file held', async () => {
    disk.failReads = true;
    await loadSettings();
    expect(useSettings.getState()).toMatchObject({ isLoaded: true, settings: DEFAULTS });
    disk.failReads = false;
    await saveScoreIfBest(3);
    expect([disk.record, inMemory()]).toEqual([STORED, STORED]);
});

test('a save keeps what another browser tab has saved', async () => {
    await loadSettings();
    disk.put(JSON.stringify({ ...STORED, quizBest: 10 }));
    await saveLatitude(-34);
    expect(disk.record).toEqual({ ...STORED, latitudeDeg: -34, quizBest: 10 });
});

test('a failed save shows the toast, stays in memory, and goes out with the next', async () => {
    await loadSettings();
    disk.failWrites = true;
    await saveLatitude(-34);
    expect(useToast.getState().message).toBe("Couldn't save setting");
    expect([inMemory().latitudeDeg, disk.record.latitudeDeg]).toEqual([-34, 51]);
    disk.failWrites = false;
    await resetBestScore();
    expect(disk.record).toEqual({ ...DEFAULTS, latitudeDeg: -34 });
});

test('overlapping changes never show an older value, and all land', async () => {
    await loadSettings();
    const shown: number[] = [];
    const stop = useSettings.subscribe(({ settings }) => shown.push(settings.latitudeDeg));
    const saves = [];
    for (let latitude = 1; latitude <= 50; latitude++) {
        saves.push(saveLatitude(latitude));
        await Promise.resolve();
    }
    await Promise.all([...saves, saveScoreIfBest(9)]);
    stop();
    expect(shown).toEqual([...shown].sort((a, b) => a - b));
    expect(disk.record).toEqual({ ...STORED, latitudeDeg: 50, quizBest: 9 });
});
