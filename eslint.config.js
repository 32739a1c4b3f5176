const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const zones = require('./scripts/lint/import-order');
const noCycle = require('./scripts/lint/no-cycle');

const tests = ['test/**', '**/*.test.{ts,tsx}'];

const onPhones = ['{app,components,lib,core,device}/**/*.{ts,tsx}', '{index,start,routes}.{ts,tsx}'];

/** What Chromium and Node have, and neither this React Native's Hermes nor Expo supplies. */
const missingOnPhones = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|getOrInsert(Computed)?|(to|from)(Base64|Hex))$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Promise"][property.name="try"]',
  'MemberExpression[object.name="RegExp"][property.name="escape"]',
  'MemberExpression[object.name="Intl"]:not([property.name=/^(DateTimeFormat|NumberFormat|Collator)$/])',
  'MemberExpression[property.name=/^(formatRange|throwIfAborted)$/]',
  // Iterator helpers, such as `map.keys().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Phones lack this.' }));

const browserGlobals = [
  'crypto',
  'document',
  'history',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'Notification',
  'sessionStorage',
  'Temporal',
  'window',
].map((name) => ({ name, message: 'Only browsers have this. See `withBrowserBranch` in eslint.config.js.' }));

/** The files that may name those globals, behind a check of `Platform.OS` or as a web twin. */
const withBrowserBranch = [
  'device/**',
  '**/*.web.tsx',
  'components/shell/Themed.tsx',
  'components/shell/use-fonts.ts',
  'components/shell/use-leave-guard.ts',
  'components/reminders/form/LeaveGuard.tsx',
];

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'bench/bare-app/build', '**/.expo'] },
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
    files: ['{core,lib}/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { ghadipala: { rules: { 'no-cycle': noCycle } } },
    rules: { 'ghadipala/no-cycle': 'error' },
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
  { files: onPhones, ignores: tests, rules: { 'no-restricted-syntax': ['error', ...missingOnPhones] } },
  {
    files: onPhones,
    ignores: [...tests, ...withBrowserBranch],
    rules: { 'no-restricted-globals': ['error', 'Buffer', ...browserGlobals] },
  },
  { files: ['public/*.js'], languageOptions: { globals: { self: 'readonly' } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
