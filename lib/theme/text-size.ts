import { createContext, use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import type { Settings } from '@/lib/runtime/settings';
import typeScale from './type-scale.json';

export const TEXT_SCALES: Record<Settings['textSize'], number> = { normal: 1, large: 1.2, largest: 1.4 };

/** How much the app's own setting enlarges text, on top of the system's. */
export const TextScaleContext = createContext(1);

/** The app's setting and a phone's together, for a layout that must stack under large text. */
export const useFontScale = () => use(TextScaleContext) * useWindowDimensions().fontScale;

/** A size for a text's style. A phone enlarges points with the user's text size; a browser needs rem. */
export function textSize(points: number, mostTimes?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  // React Native Web takes CSS lengths, which React Native's types do not know.
  return (mostTimes ? `min(${rem}, ${points * mostTimes}px)` : rem) as unknown as number;
}

const TYPE_OF_CLASS = new Map(Object.entries(typeScale).map(([name, type]) => [`text-${name}`, type]));

type Sized = Pick<TextProps, 'className' | 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * A text's props with the app's text size applied. A browser needs none of this, since the size of its
 * rem changes; a phone has no such lever, so each text is given larger points.
 */
export function useEnlarged<Props extends Sized>(props: Props): Props {
  const wanted = use(TextScaleContext);
  if (wanted === 1 || Platform.OS === 'web' || props.allowFontScaling === false) return props;

  const { className = '', style, maxFontSizeMultiplier: most } = props;
  // A size that grows with the window is left to its class.
  if (className.includes(':text-')) return props;
  const type = className
    .split(' ')
    .map((name) => TYPE_OF_CLASS.get(name))
    .find(Boolean);
  const { fontSize = type?.size, lineHeight = type?.line } = StyleSheet.flatten(style) ?? {};
  const scale = Math.min(wanted, most || wanted);
  return {
    ...props,
    style: [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
    // The system may add only what is left of the limit.
    maxFontSizeMultiplier: most && most / scale,
  };
}
