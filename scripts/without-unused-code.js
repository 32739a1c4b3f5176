/** Libraries that others import for features which the app does not use. A test keeps those features out. */
const UNUSED = [
  // Optional for Gesture Handler. NativeWind needs it only for animation and transition classes.
  'react-native-reanimated',
  // The router draws `Stack.Toolbar` with these on Android. Our screens have their own header.
  '@expo/ui/jetpack-compose',
  '@expo/ui/jetpack-compose/modifiers',
];

/** Makes a Metro config leave those out, and Zod's messages in sixty languages: the app words its own errors. */
module.exports = function withoutUnusedCode(config) {
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) => {
    if (UNUSED.includes(name)) return { type: 'empty' };
    const found = resolveRequest(context, name, platform);
    const isZodMessages =
      name.includes('locales') &&
      found.filePath === resolveRequest(context, 'zod/v4/locales', platform).filePath;
    return isZodMessages ? { type: 'empty' } : found;
  };
  return config;
};
