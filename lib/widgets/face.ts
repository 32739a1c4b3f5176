import palette from '@/lib/theme/palette.json';

export interface Size {
  width: number;
  height: number;
}

/** Each widget's size as designed. */
export const HOME_WIDGETS = {
  date: { width: 158, height: 158 },
  day: { width: 338, height: 158 },
  month: { width: 338, height: 336 },
} satisfies Record<string, Size>;

export type HomeWidget = keyof typeof HOME_WIDGETS;
export const HOME_WIDGET_NAMES = Object.keys(HOME_WIDGETS) as HomeWidget[];

export const FACE_RADIUS = 24;

export const COLOURS = {
  light: { ...palette.fixed, ...palette.light, ground: palette.light.card, dawn: palette.fixed.paper },
  dark: { ...palette.fixed, ...palette.dark, ground: palette.dark.page, dawn: palette.dark.page },
};

export type Scheme = keyof typeof COLOURS;
export type Colour = keyof typeof COLOURS.light;

export interface Frame extends Size {
  x: number;
  y: number;
}

/** One line, centred between the top and foot of its frame. */
export interface Line extends Frame {
  kind: 'line';
  text: string;
  size: number;
  colour: Colour;
  bold: boolean;
  align: 'left' | 'center' | 'right';
}

export interface Box extends Frame {
  kind: 'box';
  colour: Colour;
  radius: number;
}

/** Names one of `PICTURES`. */
export interface Picture extends Frame {
  kind: 'picture';
  name: string;
}

export type Part = Line | Box | Picture;

/** A widget laid out as plain data, so that Android, iOS and the preview draw the same one. */
export interface Face extends Size {
  ground: Colour;
  /** Back to front. Whatever reaches past the edge is clipped. */
  parts: Part[];
  /** For a screen reader. */
  label: string;
  /** The route that a tap opens. */
  path: string;
}

/** The iOS lock screen takes words only, in its own ink. */
export interface LockWords {
  numeral: string;
  month: string;
  date: string;
  details: string[];
  path: string;
}

export const linesOf = ({ parts }: Face) => parts.filter((part) => part.kind === 'line');

export const fontOf = ({ bold }: Line) =>
  bold ? 'NotoSansDevanagari_700Bold' : 'NotoSansDevanagari_400Regular';
