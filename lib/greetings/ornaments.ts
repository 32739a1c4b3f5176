import { INKS } from '@/lib/art/drawing/inks';
import { circle, point, rosette, sparkle } from '@/lib/art/drawing/paths';
import { placed, type Shape } from '@/lib/art/drawing/shapes';
import { halo, kite } from '@/lib/art/festive';
import { himal } from '@/lib/art/himal';
import { ping } from '@/lib/art/ping';

/** A card is drawn on a square of this side. */
export const SIDE = 540;

const onBothSides = (left: readonly Shape[]) => [...left, ...placed(left, { x: SIDE, scale: -1, scaleY: 1 })];

const range = (width: number) => himal(width, 108, { snow: INKS.mist, shade: INKS.teal }).shapes;

export const mountains = () => placed(range(SIDE), { y: SIDE - 108 });

export const snowAtNight = () => placed(himal(SIDE, 100).shapes, { y: SIDE - 100 });

export const kitesAndSwing = (): Shape[] => [
  ...kite({ x: 72, y: 128, turn: -18, scale: 1.85 }, { body: INKS.gold, string: INKS.rust }),
  ...kite(
    { x: 470, y: 104, turn: 18, scale: 1.35 },
    { body: INKS.gold, checks: INKS.teal, string: INKS.rust },
  ),
  ...kite({ x: 492, y: 198, turn: 10, scale: 0.92 }, { string: INKS.rust }),
  ...placed(ping(INKS.night).shapes, { x: 428, y: 398, scale: 0.84 }),
  ...mountains(),
];

const hanging = (x: number, y: number): Shape[] => [
  { d: `M${x} 34V${y - 14}`, stroke: INKS.gold, strokeWidth: 2.4, strokeDasharray: '0.01 8' },
  { d: sparkle(x, y, 11), fill: INKS.marigold },
];

export const hangingStars = () => onBothSides([...hanging(54, 184), ...hanging(108, 124)]);

/** Copies of one figure that do not touch, as a path for each of its parts. A phone pays for every path. */
const together = (copies: readonly Shape[][]): Shape[] =>
  copies[0]!.map((part, place) => ({ ...part, d: copies.map((copy) => copy[place]!.d).join('') }));

const lamp = (x: number, y: number): Shape[] => [
  ...halo(x, y - 14, 12),
  { d: `M${point(x, y - 25)}q12 17 0 21q-12-4 0-21z`, fill: INKS.marigold },
  { d: `M${point(x, y - 15)}q5 9 0 11q-5-2 0-11z`, fill: INKS.white },
  { d: `M${point(x - 21, y - 2)}q21 4 42 0q-3 15-21 15t-21-15z`, fill: INKS.gold },
];

export const lamps = () =>
  together([-3, -2, -1, 0, 1, 2, 3].map((place) => lamp(SIDE / 2 + place * 72, 484 - 2.2 * place ** 2)));

const flowers = (fill: string, ...places: [x: number, y: number, radius: number][]) =>
  together(
    places.map(([x, y, radius]) => [
      { d: rosette(x, y, radius, 10, radius * 0.34), fill },
      { d: rosette(x, y, radius * 0.55, 8, radius * 0.24), fill: INKS.rust, opacity: 0.25 },
      { d: circle(x, y, radius * 0.24), fill: INKS.rust },
    ]),
  );

export const marigolds = () =>
  onBothSides([
    { d: 'M54 26V196M108 38V124', stroke: INKS.darkLeaf, strokeWidth: 1 },
    ...flowers(INKS.marigold, [54, 64, 7], [54, 128, 7], [54, 198, 12], [108, 92, 7]),
    ...flowers(INKS.gold, [54, 96, 7], [54, 160, 7], [108, 64, 7], [108, 126, 10]),
  ]);

const splash = (x: number, y: number, radius: number, fill: string): Shape[] => [
  { d: rosette(x, y, radius * 1.4, 7, radius * 0.7), fill, opacity: 0.16 },
  { d: rosette(x, y, radius, 9, radius * 0.36), fill, opacity: 0.85 },
  {
    d: circle(x + radius * 1.5, y - radius * 1.3, 3.5) + circle(x - radius * 1.2, y + radius * 1.7, 2.5),
    fill,
  },
];

export const colours = () => [
  ...splash(66, 108, 23, INKS.red),
  ...splash(104, 190, 13, INKS.gold),
  ...splash(52, 246, 16, INKS.teal),
  ...splash(462, 96, 17, INKS.darkLeaf),
  ...splash(488, 180, 22, INKS.marigold),
  ...splash(436, 250, 13, INKS.red),
];

const waves = (y: number, swell: number) => `M0 ${y}q33.75 ${swell} 67.5 0${'t67.5 0'.repeat(7)}V${SIDE}H0z`;

export const sunOnRiver = (): Shape[] => [
  ...halo(SIDE / 2, 484, 32),
  { d: circle(SIDE / 2, 484, 34), fill: INKS.marigold },
  { d: waves(480, -10), fill: INKS.mist },
  { d: waves(492, 10), fill: INKS.teal },
  { d: waves(504, -8), fill: INKS.night },
];
