const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

// A directory of src/ may import from its own layer and from the layers below it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['stores'],
  ['storage', 'services'],
  ['features'],
  ['data', 'types'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from screens down to data; see LAYERS in eslint.config.js.',
}));

const PRODUCTION_ZONE = {
  target: ['./index.ts', './src', './modules', './server/src'],
  from: ['./dev', './test'],
  message: 'Production code must not import from dev/ or test/.',
};

const BROWSER_GLOBALS = [
  'alert',
  'confirm',
  'crypto',
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Browser APIs do not exist on phones.' }));

const MISSING_HERMES_BUILT_INS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'playwright-report', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These parse every imported package to repeat checks that the type checker makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, PRODUCTION_ZONE] }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_BUILT_INS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes on iOS does not implement compact number notation.',
        },
      ],
    },
  },
  {
    files: ['src/{features,data,types}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|zustand)($|[-/])',
              message: 'features/, data/ and types/ must load under plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    // The data generator's dependencies are installed separately, and only to regenerate data.
    files: ['tools/data/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
