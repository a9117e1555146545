const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_DIRECTORIES = ['app', 'components', 'constants', 'contexts', 'hooks'];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
const SHIPPED_PATHS = [...UI_DIRECTORIES, 'lib', 'platform', 'server', 'index.ts', 'routes.ts', 'start.tsx'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB', 'location', 'Notification'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports run one way: app, components, hooks and contexts, lib. Only the entries import platform. */
const IMPORT_ZONES = [
    { target: SHIPPED_PATHS, from: TOOLING_DIRECTORIES },
    { target: [...UI_DIRECTORIES, 'lib'], from: ['platform', 'server'] },
    { target: ['lib', 'platform', 'server'], from: UI_DIRECTORIES },
    { target: ['constants', 'contexts', 'hooks'], from: ['app', 'components'] },
    { target: 'components', from: 'app' },
    { target: 'server', from: 'platform' },
];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report', '**/expo-env.d.ts']),
    expoConfig,
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
        },
    },
    {
        files: [`{${[...UI_DIRECTORIES, 'lib', 'platform', 'dev'].join(',')}}/**`, 'index.ts', 'start.tsx'],
        ignores: ['platform/browser/**', '**/*.web.{ts,tsx}'],
        rules: { 'no-restricted-globals': ['error', ...DOM_GLOBALS] },
    },
    {
        files: ['lib/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now', message: 'Take a Clock or a timestamp parameter.' },
                { object: 'Math', property: 'random', message: 'Take a RandomSource parameter.' },
            ],
        },
    },
    {
        files: ['{app,components}/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Use a palette color.' },
            ],
        },
    },
    {
        // Expo's config allows `require` for assets, but its list lacks this type.
        files: ['platform/browser/fonts.ts'],
        rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.woff2$'] }] },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
