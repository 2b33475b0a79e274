const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const forbidImports = (...group) => ['error', { patterns: [{ group }] }];
const upperLayers = ['@/app/*', '@/components/*', '@/hooks/*', '@/stores/*'];
const tests = ['**/*.test.*'];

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
        },
    },
    // Imports point one way: app, then components, hooks and stores, then the rest.
    {
        files: ['src/{components,hooks,stores}/**'],
        ignores: tests,
        rules: { 'no-restricted-imports': forbidImports('@/app/*') },
    },
    {
        files: ['src/{services,text,types}/**'],
        rules: { 'no-restricted-imports': forbidImports(...upperLayers) },
    },
    {
        files: ['src/almanac/**'],
        ignores: tests,
        rules: {
            'no-restricted-imports': forbidImports(
                ...upperLayers,
                '@/services/*',
                '@/text/*',
                'react*',
                'expo*',
            ),
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now' },
                { object: 'Math', property: 'random' },
            ],
        },
    },
]);
