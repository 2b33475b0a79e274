import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readObservatories } from '../bench/accuracy/observatories';

const EVENT = 'Full\t2024-04-23T23:49:00.000Z';
const PERCENT = '2024-04-16T00:00:00.000Z\t90\t50';

let folder: string;
beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), 'observatories-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function read({ event = EVENT, percent = PERCENT, lineEnd = '\n' }) {
    writeFileSync(path.join(folder, 'usno-phase-events.tsv'), ['header', event, ''].join(lineEnd));
    writeFileSync(path.join(folder, 'jpl-lit-percent.tsv'), ['header', percent, ''].join(lineEnd));
    return readObservatories(folder);
}

test.each(['\n', '\r\n'])('the accuracy check reads tables whose lines end in %j', (lineEnd) => {
    setTimeZone('Asia/Tokyo');
    expect(read({ lineEnd })).toEqual({
        usnoEvents: [{ kind: 'Full', ms: Date.UTC(2024, 3, 23, 23, 49) }],
        jplPercents: [{ ms: Date.UTC(2024, 3, 16), percent: 50 }],
    });
});

test('a folder with no tables is told both names', () => {
    expect(() => readObservatories(folder)).toThrow(
        `There is no usno-phase-events.tsv or jpl-lit-percent.tsv in ${folder}`,
    );
});

test.each([
    ['no rows', { event: '' }, /^There are no rows in .*usno/],
    ['spaces for tabs', { event: EVENT.replace('\t', ' ') }, /^Line 2 of .*usno.*"Full 2024/],
    ['a time with no zone', { event: EVENT.replace('Z', '') }, /^Line 2 of .*usno.*23:49/],
    ['a decimal comma', { percent: `${PERCENT},5` }, /^Line 2 of .*jpl.*number/],
])('a table with %s is refused by name', (_, tables, message) => {
    expect(() => read(tables)).toThrow(message);
});
