import type { Box, Colour, Face, Frame, Line, Picture } from '@/lib/services/widget-face';

export type Layout = Pick<Face, 'ground' | 'parts'> & {
  /** What a screen reader says after the date. */
  spoken: (string | undefined)[];
};

/** iOS does not tell a widget its size, so grounds reach this far past the edge. */
export const BLEED = 16;

const LEAST_TYPE = 11;

/** In ems, a little on the wide side. A virama joins two letters into less than their sum. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/\u094d/, -0.25],
  [/[\u0901\u0902\u093c\u0941-\u0948\u200c\u200d]/, 0],
  [/[\u093e-\u094c\s·,.:'()ijl]/, 0.3],
  [/[frt]/, 0.44],
  [/[mwMW]/, 0.95],
  [/[\u0904-\u0939A-Z]/, 0.7],
];

const emsOf = (text: string) =>
  [...text].reduce((sum, letter) => sum + (LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 0.6), 0);

/** The first of some wordings that fits the width, or else the last. */
export const fitting = (wordings: string[], width: number) =>
  wordings.find((text) => emsOf(text) * LEAST_TYPE <= width) ?? wordings.at(-1)!;

interface LineStyle
  extends Partial<Pick<Line, 'bold' | 'align'>>, Pick<Line, 'x' | 'width' | 'size' | 'colour'> {
  /** The height of the line's middle. */
  middle: number;
}

/** A widget cannot measure text, so a line that looks too long for its width is set smaller. */
export function line(text: string, { middle, bold = true, align = 'center', ...style }: LineStyle): Line {
  const size = Math.max(LEAST_TYPE, Math.min(style.size, Math.floor(style.width / emsOf(text))));
  // Android pads Devanagari generously, and centres only a line that fits its frame.
  const height = size * 2.4;
  return { kind: 'line', ...style, text, size, bold, align, y: middle - height / 2, height };
}

export const box = (colour: Colour, frame: Frame, radius = 0): Box => ({
  kind: 'box',
  colour,
  radius,
  ...frame,
});

export const picture = (name: string, frame: Frame): Picture => ({ kind: 'picture', name, ...frame });

/** A frame around a centre. */
export const around = (x: number, y: number, width: number, height = width): Frame => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

/** The mountains along the foot of a panel. */
export const himalFoot = (width: number, height: number) => [
  box('night', { x: -BLEED, y: height - 2, width: width + 2 * BLEED, height: BLEED }),
  picture('himal', around(width / 2, height - 29, Math.max(240, width + 2 * BLEED), 58)),
];
