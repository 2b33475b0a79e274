// Stands in for expo-file-system, with the habits of its Kotlin and Swift that can lose data:
// `write` truncates in place, an overwriting `move` deletes first, and `move` repoints the File.
const DOCUMENTS = 'file:///documents';

class Disk {
    files = new Map<string, Uint8Array>();
    failReads = false;
    failWrites = false;
    /** Makes a move fail between deleting its destination and renaming. */
    failRenames = false;
    /** The process dies after this many more changes to the disk, and makes no others. */
    stepsUntilKill = Infinity;
    wasKilled = false;
    readGate: Promise<unknown> = Promise.resolve();

    reset() {
        Object.assign(this, new Disk());
    }

    revive() {
        this.stepsUntilKill = Infinity;
        this.wasKilled = false;
    }

    step(change: () => void) {
        this.wasKilled ||= this.stepsUntilKill-- <= 0;
        if (this.wasKilled) throw new Error('Killed');
        if (this.failWrites) throw new Error('No space left on device');
        change();
    }

    put(content: string | Uint8Array, name = 'settings.json') {
        const bytes = typeof content === 'string' ? Buffer.from(content) : content;
        this.files.set(`${DOCUMENTS}/${name}`, bytes);
    }

    remove() {
        this.files.delete(`${DOCUMENTS}/settings.json`);
    }

    get text() {
        const bytes = this.files.get(`${DOCUMENTS}/settings.json`);
        return bytes && Buffer.from(bytes).toString();
    }

    get record() {
        return JSON.parse(this.text!);
    }
}

export const disk = new Disk();

export const Paths = { document: DOCUMENTS };

export class File {
    uri: string;

    constructor(...parts: string[]) {
        this.uri = parts.join('/');
    }

    get exists() {
        return disk.files.has(this.uri);
    }

    async bytes() {
        await disk.readGate;
        if (disk.failReads || !this.exists) throw new Error('Input/output error');
        return new Uint8Array(disk.files.get(this.uri)!);
    }

    async text() {
        return new TextDecoder('utf-8', { fatal: true }).decode(await this.bytes());
    }

    write(text: string) {
        for (const length of [0, text.length >> 1, text.length]) {
            disk.step(() => disk.files.set(this.uri, Buffer.from(text.slice(0, length))));
        }
    }

    async move(destination: File, { overwrite = false } = {}) {
        await Promise.resolve();
        if (!this.exists) throw new Error('No such file');
        if (destination.exists) {
            if (!overwrite) throw new Error('Destination already exists');
            disk.step(() => disk.files.delete(destination.uri));
            await Promise.resolve();
        }
        if (disk.failRenames) throw new Error('Rename failed');
        disk.step(() => {
            disk.files.set(destination.uri, disk.files.get(this.uri)!);
            disk.files.delete(this.uri);
        });
        this.uri = destination.uri;
    }
}
