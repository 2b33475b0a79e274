import * as fc from 'fast-check';
import { DEFAULTS } from '@test/cases';
import { disk } from '@test/fakeFileSystem';
import {
    loadSettings,
    resetBestScore,
    saveLatitude,
    saveScoreIfBest,
    useSettings,
} from './settings';
import { useSnackbar } from './snackbar';

const STORED = { latitudeDeg: 51, quizBest: 8, schemaVersion: 1 };
const inMemory = () => useSettings.getState().settings;

beforeEach(() => {
    jest.useFakeTimers();
    useSettings.setState(useSettings.getInitialState());
    useSnackbar.setState({ message: null });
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
    expect(useSnackbar.getState().message).toBe("Couldn't save setting");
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

test('100 overlapping saves and loads land in order, and the last one wins', async () => {
    await loadSettings();
    const latitudes = Array.from({ length: 100 }, (_, index) => index - 50);
    const seen = [];
    const saves = [];
    for (const latitude of latitudes) {
        saves.push(
            saveLatitude(latitude).then(() => seen.push(disk.record.latitudeDeg)),
            loadSettings(),
        );
        await Promise.resolve();
    }
    await Promise.all(saves);
    // A save may carry later changes with it, but never an earlier one.
    expect(seen.filter((stored, index) => stored < latitudes[index])).toEqual([]);
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect(disk.record).toEqual({ ...STORED, latitudeDeg: 49 });
    expect(disk.files.size).toBe(1);
});

test('through changes, damage and failures in any order, nothing that the user set is lost', async () => {
    const step = fc.oneof(
        fc.record({ latitude: fc.integer({ min: -90, max: 90 }) }),
        fc.record({ score: fc.integer({ min: 0, max: 10 }) }),
        fc.constantFrom({ reset: true }, { reload: true }, { remove: true }, { damage: true }),
        fc.record({
            fault: fc.constantFrom('failReads', 'failWrites', 'failRenames'),
            isOn: fc.boolean(),
        }),
    );
    const run = async (isUnreadableAtLaunch, steps) => {
        disk.reset();
        disk.put(JSON.stringify(STORED));
        useSettings.setState(useSettings.getInitialState());
        disk.failReads = isUnreadableAtLaunch;
        await loadSettings();

        // What the file held counts once it has been read; what the user set always does.
        let known = isUnreadableAtLaunch ? DEFAULTS : STORED;
        let unread = isUnreadableAtLaunch ? disk.text : undefined;
        let [latitude, wasReset, scores] = [undefined, false, []];
        const expected = () => {
            const counted = [wasReset ? null : known.quizBest, ...scores].filter((n) => n !== null);
            return {
                latitudeDeg: latitude ?? known.latitudeDeg,
                quizBest: counted.length > 0 ? Math.max(...counted) : null,
                schemaVersion: 1,
            };
        };

        for (const step of steps) {
            useSnackbar.setState({ message: null });
            if (step.fault) disk[step.fault] = step.isOn;
            else if (step.remove || step.damage) {
                if (step.remove) disk.remove();
                else disk.put('{"latitu');
                unread &&= disk.text;
            } else {
                if (unread && !disk.failReads) {
                    if (unread === JSON.stringify(STORED)) known = STORED;
                    unread = undefined;
                }
                if (step.reload) {
                    await loadSettings();
                } else if (step.reset) {
                    [wasReset, scores] = [true, []];
                    await resetBestScore();
                } else if ('score' in step) {
                    scores.push(step.score);
                    await saveScoreIfBest(step.score);
                } else {
                    latitude = step.latitude;
                    await saveLatitude(latitude);
                }

                // A change is either in the file or has been reported.
                if (!step.reload && !useSnackbar.getState().message) {
                    expect(disk.record).toEqual(expected());
                }
            }
            expect(inMemory()).toEqual(expected());
            if (unread) expect(disk.text).toBe(unread);
        }

        Object.assign(disk, { failReads: false, failWrites: false, failRenames: false });
        if (unread === JSON.stringify(STORED)) known = STORED;
        await saveLatitude((latitude = 12));
        expect(disk.record).toEqual(expected());
    };
    await fc.assert(
        fc.asyncProperty(fc.boolean(), fc.array(step, { maxLength: 25, size: 'max' }), run),
    );
});
