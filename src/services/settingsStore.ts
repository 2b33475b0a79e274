import type { Settings } from '@/types/settings';
import { settingsFile } from './settingsFile';
import { DEFAULT_SETTINGS, parseSettings, serialiseSettings } from './settingsRecord';

/** Calls must not overlap. */
interface SettingsStore {
    /**
     * A missing or corrupt file gives `fallback`, which is then written. An I/O error is not
     * corruption: it rejects, and leaves the file alone.
     */
    load(fallback?: Settings): Promise<Settings>;
    /** Rejects when the write fails. */
    save(settings: Settings): Promise<void>;
}

async function save(settings: Settings): Promise<void> {
    await settingsFile.write(serialiseSettings(settings));
}

async function load(fallback: Settings = DEFAULT_SETTINGS): Promise<Settings> {
    const stored = parseSettings(await settingsFile.read());
    if (stored === null) {
        // If this fails, the next load or save tries again.
        await save(fallback).catch(() => undefined);
    }
    return stored ?? fallback;
}

export const settingsStore: SettingsStore = { load, save };
