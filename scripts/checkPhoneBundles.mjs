// Checks what `expo export` left in build/phones.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const FOLDER = 'build/phones';
const MAX_ANDROID_BYTES = 4_000_000;

const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));

for (const platform of ['android', 'ios']) {
    const { bundle, assets } = fileMetadata[platform];
    const bytes = statSync(`${FOLDER}/${bundle}`).size;
    const fonts = assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext));
    console.log(`${platform}: ${bytes} bytes, ${fonts.length} font`);
    assert.equal(fonts.length, 1, `${platform} must ship one icon font`);
    if (platform === 'android') {
        assert.ok(bytes <= MAX_ANDROID_BYTES, `The bundle is over ${MAX_ANDROID_BYTES} bytes`);
    }
}
