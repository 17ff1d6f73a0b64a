const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**'];

const ban = (regex, message) => ({ regex, message });
const above = (...folders) =>
  ban(`^@/(${folders.join('|')})(/|$)`, 'Imports point one way: see docs/architecture.md.');

const devCode = ban('^@dev/|^[./]+/(dev|test)/', 'Shipped code never imports dev/ or test/.');
const parentPaths = ban('^\\.\\./(?!.*(assets|modules)/|.*\\.json$)', 'Use an @/ import.');
const frameworks = ban(
  '^(react|expo|nativewind|@expo|@react)|^zustand$',
  'This folder is plain TypeScript.',
);
const deviceApis = ban(
  '^expo(-(?!font$|status-bar$)|$)|^@react-native-async-storage|/modules/|^@/platform/(?!services$)',
  'Only src/platform touches the device; take it from Services.',
);

const UI = ['components', 'hooks', 'navigation', 'screens', 'platform', 'runtime', 'theme'];
const JOBS = ['flashing', 'console', 'storage'];
const FORMATS = ['esp', 'firmware', 'usb'];

const restrict = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [devCode, ...patterns] }] },
});
const inside = (folders) => folders.map((folder) => `src/${folder}/**`);

module.exports = defineConfig([
  globalIgnores(['android/', '**/dist/', '**/.expo/', 'test-results/']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // A chip's stub is loaded on first use, without the wait that import() adds.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^esptool-js/.*[.]json$'] }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  restrict(['index.ts', 'modules/**', 'plugins/**']),
  restrict(['App.tsx', 'src/**'], parentPaths, deviceApis),
  restrict(
    inside(['platform']),
    parentPaths,
    above('components', 'hooks', 'navigation', 'screens'),
  ),
  restrict(inside(['components', 'hooks']), parentPaths, deviceApis, above('screens')),
  restrict(inside(JOBS), parentPaths, frameworks, above(...UI)),
  restrict(inside(FORMATS), parentPaths, frameworks, above(...UI, ...JOBS)),
  restrict(inside(['base']), parentPaths, frameworks, above(...UI, ...JOBS, ...FORMATS)),
]);
