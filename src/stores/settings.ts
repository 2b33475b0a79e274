import { create } from 'zustand';
import { hemisphereAt } from '@/almanac/latitude';
import { isNewBest } from '@/almanac/quiz';
import { DEFAULT_SETTINGS } from '@/services/settingsRecord';
import { settingsStore } from '@/services/settingsStore';
import { createTaskQueue } from '@/services/taskQueue';
import type { Hemisphere } from '@/types/moon';
import type { Settings } from '@/types/settings';
import { showToast } from './toast';

type Change = (settings: Settings) => Settings;

interface SettingsState {
    isLoaded: boolean;
    settings: Settings;
    /** Changes that are in `settings` but not yet in the file. */
    unsaved: Change[];
}

export const useSettings = create<SettingsState>(() => ({
    isLoaded: false,
    settings: DEFAULT_SETTINGS,
    unsaved: [],
}));

export function useHemisphere(): Hemisphere {
    return useSettings(({ settings }) => hemisphereAt(settings.latitudeDeg));
}

const enqueue = createTaskQueue();

/** Takes in the stored record, with the unsaved changes on top. An I/O error changes nothing. */
async function readStored(): Promise<void> {
    const stored = await settingsStore.load().catch(() => null);
    useSettings.setState(({ settings, unsaved }) => ({
        isLoaded: true,
        settings: stored ? unsaved.reduce((record, change) => change(record), stored) : settings,
    }));
}

async function saveChanges(): Promise<void> {
    // Reading first keeps what this run has not seen: a file that was unreadable at launch, or
    // what another browser tab has saved.
    await readStored();
    const { settings, unsaved: saving } = useSettings.getState();
    try {
        await settingsStore.save(settings);
        useSettings.setState(({ unsaved }) => ({ unsaved: unsaved.slice(saving.length) }));
    } catch {
        showToast("Couldn't save setting");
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

export function saveScoreIfBest(score: number): Promise<void> {
    return applyChange((settings) =>
        isNewBest(score, settings.quizBest) ? { ...settings, quizBest: score } : settings,
    );
}

export function resetBestScore(): Promise<void> {
    return applyChange((settings) => ({ ...settings, quizBest: null }));
}
