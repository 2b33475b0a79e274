export const SETTINGS_FILE_NAME = 'settings.json';

/** What each platform provides to keep the settings in. Both calls reject on an I/O error. */
export interface TextFile {
    /** Null when there is no file. */
    read(): Promise<string | null>;
    /** Replaces the text whole or not at all. Calls must not overlap. */
    write(text: string): Promise<void>;
}
