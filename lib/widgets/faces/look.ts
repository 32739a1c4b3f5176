import type { Face, HomeWidget, Line, Size } from '@/lib/services/widget-face';
import palette from '@/lib/theme/palette.json';

/** Each widget's size as designed. */
export const HOME_WIDGETS = {
  date: { width: 158, height: 158 },
  day: { width: 338, height: 158 },
  month: { width: 338, height: 336 },
} satisfies Record<HomeWidget, Size>;

export const HOME_WIDGET_NAMES = Object.keys(HOME_WIDGETS) as HomeWidget[];

export const FACE_RADIUS = 24;

export const COLOURS = {
  light: { ...palette.fixed, ...palette.light, ground: palette.light.card, dawn: palette.fixed.paper },
  dark: { ...palette.fixed, ...palette.dark, ground: palette.dark.page, dawn: palette.dark.page },
};

export const linesOf = ({ parts }: Face) => parts.filter((part) => part.kind === 'line');

export const fontOf = ({ bold }: Line) =>
  bold ? 'NotoSansDevanagari_700Bold' : 'NotoSansDevanagari_400Regular';
