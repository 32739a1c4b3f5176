import { Platform } from 'react-native';

/** A size for a text's style. A phone enlarges points with the user's text size; a browser needs rem. */
export function textSize(points: number, mostTimes?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  // React Native Web takes CSS lengths, which React Native's types do not know.
  return (mostTimes ? `min(${rem}, ${points * mostTimes}px)` : rem) as unknown as number;
}
