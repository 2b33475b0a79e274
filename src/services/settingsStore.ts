import type { Settings } from '@/types/settings';
import { settingsFile } from './settingsFile';
import { DEFAULT_SETTINGS, parseSettings, serialiseSettings } from './settingsRecord';
import { createTaskQueue } from './taskQueue';

export interface SettingsStore {
    /**
     * A missing or corrupt file gives the defaults, which are then written. An I/O error is not
     * corruption: it rejects, and leaves the file alone.
     */
    load(): Promise<Settings>;
    /** Rejects when the write fails. Saves land in the order made. */
    save(settings: Settings): Promise<void>;
}

const enqueue = createTaskQueue();

async function write(settings: Settings): Promise<void> {
    await settingsFile.write(serialiseSettings(settings));
}

async function readOrReset(): Promise<Settings> {
    const stored = parseSettings(await settingsFile.read());
    if (stored === null) {
        // Nothing of the user's is at stake if this fails: the next load gives the defaults again.
        await write(DEFAULT_SETTINGS).catch(() => undefined);
    }
    return stored ?? DEFAULT_SETTINGS;
}

export const settingsStore: SettingsStore = {
    load: () => enqueue(readOrReset),
    save: (settings) => enqueue(() => write(settings)),
};
