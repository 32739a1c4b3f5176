// A month is some two hundred views, and NativeWind's work on each was a quarter of a change of month.
// So the files that draw them opt out, with a `@jsxImportSource react` comment, and take plain styles.
import { Platform, type PressableStateCallbackType, type ViewStyle } from 'react-native';
import { FONTS } from '@/lib/theme/fonts';
import { textSize } from '@/lib/theme/text-size';

/** Points and type that grow with the user's text size: by `scale` on a phone, and by the rem in a browser. */
export function growing(scale: number, mostTimes?: number) {
  const points = (size: number) =>
    Platform.OS === 'web' ? textSize(size, mostTimes) : size * Math.min(scale, mostTimes ?? scale);
  const type = ({ size, line }: { size: number; line: number }, weight: keyof typeof FONTS = 'normal') => ({
    fontFamily: FONTS[weight],
    fontSize: points(size),
    lineHeight: points(line),
  });
  return { points, type };
}

const DIMMED = { opacity: 0.6 };

/** A Pressable's style, which dims under the finger. */
export const pressable = (style: ViewStyle) => (state: PressableStateCallbackType) =>
  state.pressed ? [style, DIMMED] : style;

/** The width of so many of a week's seven columns. */
export const columns = (count: number) => `${count * 14.285}%` as const;

/** A ribbon with a notch, made of borders so that it is one view. */
export const bookmark = (colour: string): ViewStyle => ({
  width: 8,
  height: 11,
  borderLeftWidth: 4,
  borderRightWidth: 4,
  borderBottomWidth: 3,
  borderLeftColor: colour,
  borderRightColor: colour,
  borderBottomColor: 'transparent',
});
