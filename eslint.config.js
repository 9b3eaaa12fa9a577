const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import the layers after it, never those before it. */
const LAYERS = [
  ['./bootstrap'],
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/stores', './src/services', './src/theme', './src/locales'],
  ['./src/sync'],
  ['./src/db', './src/api'],
  ['./src/domain'],
  ['./packages'],
];
const RELEASE_CODE = [
  './index.ts',
  './app',
  './bootstrap',
  './src',
  './packages',
  './server/src',
  './extension',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['./server/src', './extension'], from: ['./app', './bootstrap', './src'] },
  { target: ['./app', './bootstrap', './src', './packages'], from: './server' },
  { target: RELEASE_CODE, from: ['./dev', './test', './e2e', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'public/sqlite', 'dev/public', 'test-results', '**/expo-env.d.ts']),
  // Expo's TypeScript settings do not cover .mts files.
  expoConfig.map((config) =>
    config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
  ),
  {
    settings: {
      'import/resolver': {
        typescript: { conditionNames: ['source', 'types', 'import', 'require', 'default'] },
      },
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // These layers also run under Node, in tests and benchmarks.
    files: ['src/{domain,sync,api,db}/**', 'packages/**'],
    ignores: ['src/db/drivers/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|zustand)' }] }],
    },
  },
]);
