const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build', '<rootDir>/dist'];

/** Jest runs CommonJS, so `import` in both its forms becomes `require`. */
const plugins = ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'];

/** Libraries that ship JSX, Flow or ES modules, which Babel has to compile for Jest. */
const uncompiled = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@noble',
];

module.exports = {
  // With a cold cache, a file's first test waits for Babel to compile the whole app.
  testTimeout: 360_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,almanac,server,test/node}/**/*.test.ts'],
      moduleNameMapper: alias,
      modulePathIgnorePatterns,
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins,
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!@noble)'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios' }, plugins: [plugins[0]] },
        ],
      },
      testMatch: ['<rootDir>/{components,lib,device,test/screens}/**/*.test.{ts,tsx}'],
      moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty.js', ...alias },
      modulePathIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/library-shims.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!${uncompiled.join('|')})`,
        '/react-native-reanimated/plugin/',
      ],
    },
  ],
};
