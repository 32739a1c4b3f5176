const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const appConfig = require('./app.config');

// Expo's switch for an app without native tabs. It leaves their 1 MB icon font out of the Android build.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Every screen needs these, so a file asks for them once, and not at each of thousands of uses. */
const ALWAYS_LOADED = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
  '@/components/ui/Text',
  '@/components/ui/View',
  '@/core/dates/types',
  '@/lib/i18n/use-i18n',
];

/** The bundler's settings, the same for the production project and the one in dev/. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // These are written into compiled modules, so a build must not reuse another's. The web's expo-constants
  // holds the app's config, of which only the last three are ever read.
  config.cacheVersion = JSON.stringify([
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_PACK_KEYS,
    appConfig.version,
    appConfig.scheme,
    appConfig.plugins.find((plugin) => plugin[0] === 'expo-router'),
  ]);
  // A Devanagari letter takes three bytes as itself, and six as an escape.
  config.transformer.minifierConfig.output.ascii_only = false;
  // A module runs when it is first used, so start-up pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    // Babel turns imports into less code than Expo's own step, which gives every export a getter.
    transform: { experimentalImportSupport: false, inlineRequires: true, nonInlinedRequires: ALWAYS_LOADED },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // Themed sets rem from the phone's text size.
    inlineRem: false,
    disableTypeScriptGeneration: true,
  });
};
