import { create } from 'zustand';
import { hemisphereAt } from '@/almanac/latitude';
import { isNewBest } from '@/quiz/rules';
import { DEFAULT_SETTINGS } from '@/services/settingsRecord';
import { settingsStore } from '@/services/settingsStore';
import type { Hemisphere } from '@/types/moon';
import type { Settings } from '@/types/settings';
import { showSnackbar } from './snackbar';

/** Applying a run of these twice must give the same as applying it once. */
type Change = (settings: Settings) => Settings;

interface SettingsState {
    isLoaded: boolean;
    /** False while every read has failed, so that the file may hold what `settings` lacks. */
    hasReadFile: boolean;
    settings: Settings;
    /** Changes that are in `settings` but not yet in the file. */
    unsaved: Change[];
}

export const useSettings = create<SettingsState>(() => ({
    isLoaded: false,
    hasReadFile: false,
    settings: DEFAULT_SETTINGS,
    unsaved: [],
}));

export function useHemisphere(): Hemisphere {
    return useSettings(({ settings }) => hemisphereAt(settings.latitudeDeg));
}

let lastTask = Promise.resolve();

/** Loads and saves run one at a time, in the order made. None of them rejects. */
function enqueue(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task);
    return lastTask;
}

/**
 * Takes in the stored record, with the unsaved changes on top. The values in memory stand if the
 * file is missing, damaged or unreadable.
 */
async function readStored(): Promise<void> {
    const stored = await settingsStore.load(useSettings.getState().settings).catch(() => null);
    useSettings.setState(({ unsaved }) => ({
        isLoaded: true,
        ...(stored && {
            hasReadFile: true,
            settings: unsaved.reduce((record, change) => change(record), stored),
        }),
    }));
}

async function saveChanges(): Promise<void> {
    if (useSettings.getState().unsaved.length === 0) {
        return;
    }
    // Reading first keeps what this run has not seen: a file that was unreadable at launch, or
    // what another browser tab has saved.
    await readStored();
    const { hasReadFile, settings, unsaved: saving } = useSettings.getState();
    try {
        if (!hasReadFile) {
            throw new Error('A file that has never been read must not be replaced');
        }
        await settingsStore.save(settings);
        useSettings.setState(({ unsaved }) => ({ unsaved: unsaved.slice(saving.length) }));
    } catch {
        showSnackbar("Couldn't save setting");
    }
}

function applyChange(change: Change): Promise<void> {
    useSettings.setState(({ settings, unsaved }) => ({
        settings: change(settings),
        unsaved: [...unsaved, change],
    }));
    return enqueue(saveChanges);
}

export function loadSettings(): Promise<void> {
    return enqueue(readStored);
}

export function saveLatitude(latitudeDeg: number): Promise<void> {
    return applyChange((settings) => ({ ...settings, latitudeDeg }));
}

/** Tries again any change whose save failed. */
export function saveUnsaved(): Promise<void> {
    return enqueue(saveChanges);
}

/** The slider was let go. A touch that moved nothing is no choice to put over a file yet to be read. */
export function settleLatitude(latitudeDeg: number): Promise<void> {
    const { hasReadFile, settings } = useSettings.getState();
    return hasReadFile || latitudeDeg !== settings.latitudeDeg
        ? saveLatitude(latitudeDeg)
        : saveUnsaved();
}

export function saveScoreIfBest(score: number): Promise<void> {
    return applyChange((settings) =>
        isNewBest(score, settings.quizBest) ? { ...settings, quizBest: score } : settings,
    );
}

export function resetBestScore(): Promise<void> {
    return applyChange((settings) => ({ ...settings, quizBest: null }));
}
