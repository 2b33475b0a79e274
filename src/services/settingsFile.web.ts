import { SETTINGS_FILE_NAME, type TextFile } from './textFile';

export const settingsFile: TextFile = {
    read: async () => localStorage.getItem(SETTINGS_FILE_NAME),
    write: async (text) => localStorage.setItem(SETTINGS_FILE_NAME, text),
};
