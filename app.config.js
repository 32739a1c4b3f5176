const { version } = require('./package.json');

module.exports = {
  name: 'Ghadipala',
  slug: 'ghadipala',
  scheme: 'ghadipala',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};
