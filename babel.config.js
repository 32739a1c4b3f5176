const isLibrary = (file = '') => file.includes('node_modules');

/**
 * Metro delays only named imports. These two would still run whole at start-up: the components of
 * React Native Web, and Zod's messages in sixty languages.
 */
const lazyImports = (name) => /\/(exports|locales)\//.test(name);

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { lazyImports }]],
    // No library has classes. NativeWind would still wrap each of their views, React Native's own included.
    overrides: [
      {
        exclude: isLibrary,
        presets: [['babel-preset-expo', { lazyImports, jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
  };
};
