import { INKS } from '@/lib/art/drawing/inks';
import { circle } from '@/lib/art/drawing/paths';
import { placed, type Drawing } from '@/lib/art/drawing/shapes';
import { toran } from '@/lib/art/festive';
import { himal } from '@/lib/art/himal';
import { moon, phaseOfTithi } from '@/lib/art/moon';
import { isAlwaysRed, motif, MOTIF_NAMES, type MotifName } from '@/lib/art/motif';
import { sky } from '@/lib/art/sky';
import type { Scheme } from '@/lib/services/widget-face';

type Draw = (scheme: Scheme) => Drawing;

function themedMotif(name: MotifName, scheme: Scheme): Drawing {
  if (scheme === 'light') return motif(name);
  const drawing = motif(name, { line: INKS.cream });
  if (!isAlwaysRed(name)) return drawing;
  const paper = { d: circle(48, 48, 48), fill: INKS.paper };
  return { ...drawing, shapes: [paper, ...placed(drawing.shapes, { x: 12, y: 11, scale: 0.75 })] };
}

/** Every picture that a widget can hold. After a change, `npm run icons` draws them again for iOS. */
export const PICTURES: Record<string, Draw> = Object.fromEntries<Draw>([
  ['sky', () => sky('day', 8, 32)],
  ['himal', () => himal(240, 58, { snow: INKS.white })],
  ['toran', () => toran(170)],
  ...MOTIF_NAMES.map((name): [string, Draw] => [name, (scheme) => themedMotif(name, scheme)]),
  ...Array.from({ length: 30 }, (_, index): [string, Draw] => [
    `moon-${index + 1}`,
    () => moon(phaseOfTithi(index + 1)),
  ]),
]);

/** The picture stretched to fill a frame. */
export function pictureAt(name: string, scheme: Scheme, width: number, height: number): Drawing {
  const drawing = PICTURES[name]!(scheme);
  const stretch = { scale: width / drawing.width, scaleY: height / drawing.height };
  return { width, height, shapes: placed(drawing.shapes, stretch) };
}

/** Its file in assets/widgets/ios. Only a motif differs between the themes. */
export const pictureFile = (name: string, scheme: Scheme) =>
  MOTIF_NAMES.includes(name as MotifName) ? `${name}-${scheme}.png` : `${name}.png`;
