export type HomeWidget = 'date' | 'day' | 'month';
export type Scheme = 'light' | 'dark';

/** A role in the palette, or one of the widgets' two grounds. */
export type Colour =
  | 'ground'
  | 'dawn'
  | 'ink'
  | 'soft'
  | 'brand'
  | 'on-brand'
  | 'saffron'
  | 'red'
  | 'red-wash'
  | 'hairline'
  | 'night'
  | 'gold'
  | 'white'
  | 'hero-soft';

export interface Size {
  width: number;
  height: number;
}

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
