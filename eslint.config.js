import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP = 'apps/mobile/src';
const SUBJECTS = ['timeline', 'speakers', 'keywords', 'meeting', 'archive', 'summary', 'settings'];
const SHARED = ['components', 'theme', 'i18n', 'store', 'services', 'hooks'];
const TESTS = ['**/test/**', 'e2e/**', 'bench/**'];

const under = (folders) => folders.map((folder) => `${APP}/${folder}/**`);
const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const folderImports = (folders) => folders.map((folder) => `@/${folder}/*`);
const NOT_ON_PHONES = ['node:*', '@parliament/server*', '@parliament/minutes/testing*'];

// Jest and Chromium run V8, so nothing else notices these.
const HERMES_LACKS = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this.' }));

export default defineConfig([
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'test-results/', 'apps/mobile/{android,ios}/'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: ['apps/mobile/tsconfig.json'] } },
      react: { version: '19.2' },
    },
    rules: {
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`${APP}/**`, 'packages/minutes/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name="getExpoPushTokenAsync"]', message: 'This contacts Expo.' },
      ],
    },
  },
  {
    files: ['packages/minutes/src/**'],
    rules: forbid([...NOT_ON_PHONES, 'react*', 'expo*', '@/*', '**/apps/**'], 'Keep this package plain.'),
  },
  {
    files: ['apps/server/src/**'],
    rules: forbid(['react*', 'expo*', '@/*', '**/mobile/**'], 'The server shares only packages/minutes.'),
  },
  {
    files: under(SHARED),
    rules: forbid(
      [...NOT_ON_PHONES, '../*', ...folderImports([...SUBJECTS, 'navigation'])],
      'Shared folders import neither subjects nor navigation. Leave a folder through @/.',
    ),
  },
  ...SUBJECTS.map((subject) => ({
    files: under([subject]),
    rules: forbid(
      [
        ...NOT_ON_PHONES,
        '../../*',
        ...folderImports(['navigation', ...SUBJECTS.filter((s) => s !== subject)]),
      ],
      'A subject imports only itself and the shared folders.',
    ),
  })),
  {
    files: [...TESTS, 'scripts/**', '**/*.config.js', '**/plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
]);
