const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const folders = [
  'app',
  'components',
  'lib',
  'device',
  'core',
  'almanac',
  'server',
  'dev',
  'test',
  'bench',
  'scripts',
];

/** What each shipping folder may import besides itself. */
const mayImport = {
  app: ['components', 'lib', 'core'],
  components: ['lib', 'core'],
  lib: ['core'],
  device: ['lib', 'core'],
  core: [],
  almanac: ['core'],
  server: ['almanac', 'core'],
};

const zones = [
  ...Object.entries(mayImport).map(([folder, allowed]) => ({
    target: `./${folder}`,
    from: folders
      .filter((other) => other !== folder && !allowed.includes(other))
      .map((other) => `./${other}`),
  })),
  { target: './server', from: './almanac', except: ['./sky'] },
  { target: ['./index.ts', './start.tsx', './routes.tsx'], from: ['./dev', './test'] },
];

const tests = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist', 'build', '**/.expo'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // These parse every imported library; the type check finds the same mistakes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo|@react|node:)', message: 'core/ is plain TypeScript.' }] },
      ],
    },
  },
  { files: ['public/*.js'], languageOptions: { globals: { self: 'readonly' } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
