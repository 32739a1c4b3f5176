import { INKS } from '../drawing/inks';
import { circle } from '../drawing/paths';
import { placed, type Shape } from '../drawing/shapes';

/** The motifs' few kinds of mark, in one ink and gold. */
export const pensIn = (ink: string) => ({
  line: (d: string, strokeWidth = 3): Shape => ({ d, stroke: ink, strokeWidth }),
  solid: (d: string): Shape => ({ d, fill: ink }),
  gold: (d: string): Shape => ({ d, fill: INKS.gold }),
  goldLine: (d: string): Shape => ({ d, stroke: INKS.gold, strokeWidth: 3 }),
  /** Gold with an outline. A path inside another is a hole. */
  gilded: (d: string): Shape => ({ d, fill: INKS.gold, fillRule: 'evenodd', stroke: ink, strokeWidth: 2.6 }),
});

/** A picture on a 96-point square. */
export type Figure = (pens: ReturnType<typeof pensIn>) => Shape[];

/** The left half of a picture, and its mirror image. */
export const bothSides = (...left: Shape[]) => [...left, ...placed(left, { x: 96, scale: -1, scaleY: 1 })];

export const dots = (radius: number, ...centres: [x: number, y: number][]) =>
  centres.map(([x, y]) => circle(x, y, radius)).join('');
