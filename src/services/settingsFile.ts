import { File, Paths } from 'expo-file-system';
import { SETTINGS_FILE_NAME, type TextFile } from './textFile';

// `move` repoints a File, so every step makes its own.
const mainFile = (): File => new File(Paths.document, SETTINGS_FILE_NAME);
const draftFile = (): File => new File(Paths.document, `${SETTINGS_FILE_NAME}.new`);

/**
 * An overwriting move deletes its destination first. A kill or failure just then leaves the draft
 * as the only copy, so it has to be in place before a read, and before a write reuses its name.
 */
async function finishInterruptedMove(): Promise<void> {
    if (!mainFile().exists && draftFile().exists) {
        await draftFile().move(mainFile());
    }
}

export const settingsFile: TextFile = {
    async read() {
        await finishInterruptedMove();
        const file = mainFile();
        // On iOS `text()` throws on bytes that are not text, which would pass for an I/O error.
        return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
    },

    async write(text) {
        await finishInterruptedMove();
        // `write` truncates in place, so it never touches the main file.
        draftFile().write(text);
        await draftFile().move(mainFile(), { overwrite: true });
    },
};
