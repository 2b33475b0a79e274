// A rule that matches nothing passes in silence, so each of the project's own is tried on a probe.
import assert from 'node:assert/strict';
import { ESLint } from 'eslint';

const UPWARD = 'import/no-restricted-paths';
const PACKAGE = 'no-restricted-imports';
const SYNTAX = 'no-restricted-syntax';

const PROBES = [
    ['stores', "export { default } from '@/components/Icon/Icon';", UPWARD],
    ['stores', "export { default } from '../components/Icon/Icon';", UPWARD],
    ['stores', "export { useClock } from '@/hooks/useClock';", UPWARD],
    ['components', "export { default } from '@/app/App';", UPWARD],
    ['components', "export { default } from 'react-native/Libraries/Modal/Modal';", PACKAGE],
    ['text', "export { clock } from '@/services/clock';", UPWARD],
    ['calendar', "export { moonStateAt } from '@/almanac';", UPWARD],
    ...['quiz', 'almanac', 'calendar'].flatMap((folder) => [
        [folder, "export { useState } from 'react';", PACKAGE],
        [folder, "export { create } from 'zustand';", PACKAGE],
        [folder, "export { clock } from '@/services/clock';", UPWARD],
        [folder, "export { colors } from '@/tokens';", UPWARD],
        [folder, 'export const now = new Date();', SYNTAX],
        [folder, 'export const now = Date.now();', SYNTAX],
        [folder, 'export const text = Date();', SYNTAX],
        [folder, "export const text = localStorage.getItem('');", 'no-restricted-globals'],
        [folder, 'export const chance = Math.random();', SYNTAX],
    ]),
    ...['components', 'calendar'].flatMap((folder) => [
        [folder, 'export const hour = new Date(0).getHours();', SYNTAX],
        [folder, 'export const text = new Date(0).toLocaleTimeString();', SYNTAX],
        [folder, 'export const date = new Date(2027, 0, 6);', SYNTAX],
    ]),
    ['components', "export { colors } from '@/tokens';", undefined],
    ['calendar', 'export const hour = new Date(0).getUTCHours();', undefined],
];

// The search for cycles needs a file that exists.
const eslint = new ESLint({ overrideConfig: { rules: { 'import/no-cycle': 'off' } } });
for (const [folder, code, rule] of PROBES) {
    const [{ messages }] = await eslint.lintText(code, { filePath: `src/${folder}/probe.ts` });
    const refusals = messages.map(({ ruleId }) => ruleId);
    assert.deepEqual(refusals, rule ? [rule] : [], `In ${folder}: ${code}`);
}
console.log(`${PROBES.length} lint probes behave as they should`);
