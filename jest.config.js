const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build', '<rootDir>/dist'];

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
  testTimeout: 120_000,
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
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!@noble)'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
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
