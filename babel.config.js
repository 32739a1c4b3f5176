const isLibrary = (file = '') => file.includes('node_modules');

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // No library has classes. NativeWind would still wrap each of their views, React Native's own included.
    overrides: [
      {
        exclude: isLibrary,
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
  };
};
