import { MoonPhase } from 'astronomy-engine';
import { enginePercent, everyNoon } from '@test/oracle';
import { moonStateAt } from '@/almanac';
import { PHASE_NAMES } from '@/almanac/phaseNames';
import { explanationOf } from './explanation';

const wordCount = (text: string) => text.split(/[\s–]/).length;
const sentenceOn = (name) => explanationOf(name, 50).at(-1)!.split('. ')[0];

test.each(PHASE_NAMES)('the paragraph on the moon starts by explaining %s, briefly', (name) => {
    const quoted = sentenceOn(name).match(/(?<=“).+?(?=”)/g)!;
    expect(quoted.join(' ').toLowerCase()).toBe(name.replace(' Moon', '').toLowerCase());
    expect(wordCount(sentenceOn(name))).toBeLessThanOrEqual(15);
    expect(wordCount(explanationOf(name, 100).join(' '))).toBeLessThanOrEqual(115);
    expect(sentenceOn(name)).not.toMatch(/left|right|north|south/i);
});

/** What each phrase says of the sky. */
const CLAIMS = Object.entries({
    'little or none': ({ percent }) => percent < 2,
    'all, or nearly all': ({ percent }) => percent > 98,
    growing: ({ percent, anHourLater }) => anHourLater > percent,
    shrinking: ({ percent, anHourLater }) => anHourLater < percent,
    'less than half lit': ({ percent }) => percent < 50,
    'between half lit and full': ({ percent }) => percent > 50 && percent < 99.5,
    'roughly half lit': ({ percent }) => Math.abs(percent - 50) < 12,
    'a quarter through': ({ cycle }) => Math.abs(cycle - 0.25) < 0.04,
    'three quarters through': ({ cycle }) => Math.abs(cycle - 0.75) < 0.04,
});

test('astronomy-engine bears out that sentence on every day from 1900 to 2100', () => {
    const untrue = everyNoon().filter((ms) => {
        const sentence = sentenceOn(moonStateAt(new Date(ms)).phaseName);
        const claims = CLAIMS.filter(([phrase]) => sentence.includes(phrase));
        const sky = {
            percent: enginePercent(ms),
            anHourLater: enginePercent(ms + 3_600_000),
            cycle: MoonPhase(new Date(ms)) / 360,
        };
        return claims.length === 0 || claims.some(([, holds]) => !holds(sky));
    });
    expect(untrue.map((ms) => new Date(ms))).toEqual([]);
});
