const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const tests = ['**/*.test.*'];

// Each may import only from those after it.
const UPPER_LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'tokens.ts', 'text'];
const PURE_LAYERS = ['quiz', 'almanac', 'calendar', 'types', 'maths.ts'];
const layers = [...UPPER_LAYERS, ...PURE_LAYERS];

const LOCAL_TIME = [
    'MemberExpression[property.name=/^[gs]et(FullYear|Year|Month|Date|Day|Hours|Minutes|Seconds|Milliseconds|TimezoneOffset)$/]',
    'MemberExpression[property.name=/^to(Locale)?(Date|Time)String$|^toLocaleString$/]',
    'NewExpression[callee.name="Date"][arguments.length>1]',
].map((selector) => ({
    selector,
    message: "Hermes keeps Date's local time in the zone of the launch. Use a Zone from the clock.",
}));

const CLOCK_AND_CHANCE = [
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="Date"]',
    'MemberExpression[object.name="Date"][property.name="now"]',
    'MemberExpression[object.name="Math"][property.name="random"]',
].map((selector) => ({ selector, message: 'A pure rule takes this as an argument.' }));

const DEVICE_GLOBALS = ['Intl', 'crypto', 'localStorage', 'performance', 'setTimeout', 'window'];

module.exports = defineConfig([
    { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
    expo,
    {
        settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
        rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: layers.map((name, place) => ({
                        target: `./src/${name}`,
                        // Naming what is allowed also refuses a folder that is in no layer.
                        from: './src',
                        except: layers.slice(place),
                        message: 'Imports point down the layers: see docs/architecture.md.',
                    })),
                },
            ],
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'internal', ['index', 'sibling']],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            'no-restricted-syntax': ['error', ...LOCAL_TIME],
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '/(src|lib|build|dist|Libraries)(/|$)',
                            message: "Use the library's public entry.",
                        },
                    ],
                },
            ],
        },
    },
    {
        files: [`src/{${PURE_LAYERS}}`, `src/{${PURE_LAYERS}}/**`],
        ignores: tests,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(?!\\.|@/|suncalc$)',
                            message: 'A pure rule uses no React, storage or other package.',
                        },
                    ],
                },
            ],
            'no-restricted-syntax': ['error', ...LOCAL_TIME, ...CLOCK_AND_CHANCE],
            'no-restricted-globals': ['error', ...DEVICE_GLOBALS],
        },
    },
]);
