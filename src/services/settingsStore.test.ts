import { BAD_SETTINGS, DEFAULTS, MEGABYTE_OF_NOISE, RESTYLED_SETTINGS } from '@test/cases';
import { disk } from '@test/fakeFileSystem';
import { settingsStore } from './settingsStore';

const at = (latitudeDeg: number) => ({ latitudeDeg, quizBest: 8, schemaVersion: 1 as const });

async function killedAfter(steps: number, action: () => Promise<unknown>) {
    disk.stepsUntilKill = steps;
    await action().catch(() => undefined);
    const { wasKilled } = disk;
    disk.revive();
    return wasKilled;
}

test('a missing file gives the defaults, which are written', async () => {
    expect(await settingsStore.load()).toEqual(DEFAULTS);
    expect(disk.text).toBe('{"latitudeDeg":0,"quizBest":null,"schemaVersion":1}');
    expect(disk.files.size).toBe(1);
});

test.each([...BAD_SETTINGS, ['1 MB that is not text', MEGABYTE_OF_NOISE] as const])(
    'a bad file gives the defaults and is rewritten: %s',
    async (_name, content) => {
        disk.put(content);
        expect(await settingsStore.load()).toEqual(DEFAULTS);
        expect(disk.record).toEqual(DEFAULTS);
    },
);

test.each(RESTYLED_SETTINGS)('a valid record loads unchanged: %s', async (_name, text) => {
    disk.put(text);
    expect(await settingsStore.load()).toEqual(at(-34));
    expect(disk.text).toBe(text);
});

test('every valid record survives a save and a load', async () => {
    for (let latitudeDeg = -90; latitudeDeg <= 90; latitudeDeg++) {
        for (const quizBest of [null, 0, 10]) {
            await settingsStore.save({ ...at(latitudeDeg), quizBest });
            expect(await settingsStore.load()).toEqual({ ...at(latitudeDeg), quizBest });
        }
    }
});

test('an I/O error is not corruption: the file is left alone', async () => {
    disk.put(JSON.stringify(at(51)));
    disk.failReads = true;
    await expect(settingsStore.load()).rejects.toThrow('Input/output');
    expect(disk.record).toEqual(at(51));
});

test('a failed or invalid save rejects, keeps the old record, and does not block the next', async () => {
    await settingsStore.save(at(1));
    await expect(settingsStore.save(at(91))).rejects.toThrow();
    disk.failWrites = true;
    await expect(settingsStore.save(at(2))).rejects.toThrow('No space');
    expect(disk.record).toEqual(at(1));
    disk.failWrites = false;
    await settingsStore.save(at(3));
    expect(disk.record).toEqual(at(3));
});

test('the defaults load even when they cannot be written', async () => {
    disk.failWrites = true;
    expect(await settingsStore.load()).toEqual(DEFAULTS);
});

test('a kill at each step of a save leaves the old record or the new one', async () => {
    const outcomes = [];
    for (let steps = 0, wasKilled = true; wasKilled; steps++) {
        disk.reset();
        await settingsStore.save(at(1));
        wasKilled = await killedAfter(steps, () => settingsStore.save(at(2)));
        outcomes.push((await settingsStore.load()).latitudeDeg);
    }
    // The old record up to some step, and the new one from there on.
    expect(outcomes.join('')).toMatch(/^1+2+$/);
});

test('a kill during the very first save leaves the defaults or the new record', async () => {
    for (let steps = 0, wasKilled = true; wasKilled; steps++) {
        disk.reset();
        wasKilled = await killedAfter(steps, () => settingsStore.save(at(2)));
        expect([DEFAULTS, at(2)]).toContainEqual(await settingsStore.load());
    }
});

test.each([true, false])('two kills running lose nothing (load between: %p)', async (loads) => {
    async function killFirstSave(steps: number) {
        disk.reset();
        await settingsStore.save(at(1));
        return killedAfter(steps, () => settingsStore.save(at(2)));
    }
    for (let first = 0, firstWasKilled = true; firstWasKilled; first++) {
        firstWasKilled = await killFirstSave(first);
        const afterFirst = await settingsStore.load();
        expect([at(1), at(2)]).toContainEqual(afterFirst);
        for (let second = 0, wasKilled = true; wasKilled; second++) {
            await killFirstSave(first);
            wasKilled = await killedAfter(second, async () => {
                if (loads) await settingsStore.load();
                await settingsStore.save(at(3));
            });
            expect([afterFirst, at(3)]).toContainEqual(await settingsStore.load());
        }
    }
});

test('a failed move, then a kill during the next save, loses nothing', async () => {
    await settingsStore.save(at(1));
    disk.failRenames = true;
    await expect(settingsStore.save(at(2))).rejects.toThrow('Rename failed');
    disk.failRenames = false;
    await killedAfter(2, () => settingsStore.save(at(3)));
    expect(await settingsStore.load()).toEqual(at(2));
});
