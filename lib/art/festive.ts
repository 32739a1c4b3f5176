import { placed, type Drawing, type Placement, type Shape } from './drawing/shapes';
import { himal } from './himal';
import { INKS } from './drawing/inks';
import { circle, point, rosette } from './drawing/paths';
import { ping } from './ping';
import { glow } from './sky';

const SWAG = 72;
const FLOWERS_IN_SWAG = 8;

/** A garland of marigolds and mango leaves, in whole swags across any width. */
export function toran(width: number, leaf = INKS.leaf): Drawing {
  const swags = Math.max(1, Math.round(width / SWAG));
  const count = swags * FLOWERS_IN_SWAG;
  const paths = { leaves: '', gold: '', orange: '', hearts: '' };
  for (let index = 0; index <= count; index++) {
    const along = (index % FLOWERS_IN_SWAG) / FLOWERS_IN_SWAG;
    const [x, y] = [(width * index) / count, 3 + 60 * along * (1 - along)];
    if (along === 0) paths.leaves += `M${point(x, 2)}q7.8 11.7 0 25.7q-7.8-14 0-25.7z`;
    paths[index % 2 ? 'gold' : 'orange'] += rosette(x, y, 3.6, 8, 1.5);
    paths.hearts += circle(x, y, 1.2);
  }
  return {
    width,
    height: 32,
    shapes: [
      { d: paths.leaves, fill: leaf },
      { d: paths.gold, fill: INKS.gold },
      { d: paths.orange, fill: INKS.marigold },
      { d: paths.hearts, fill: INKS.rust, opacity: 0.55 },
    ],
  };
}

/** A kite centred on its place. Its string trails to the side that it leans away from. */
export function kite(
  place: Placement,
  { body = INKS.marigold, checks = INKS.red, string = INKS.cream } = {},
): Shape[] {
  const { turn = 0, scale = 1 } = place;
  return placed(
    [
      {
        d: turn > 0 ? 'M0 4Q4 40-16 74' : 'M0 4Q-4 40 16 74',
        stroke: string,
        strokeWidth: 0.6 / scale,
        opacity: 0.45,
      },
      { d: 'M0-12L12 0L0 12L-12 0z', fill: body },
      { d: 'M0-12L12 0H0zM0 12L-12 0H0zM0 11l4 6h-8z', fill: checks },
    ],
    place,
  );
}

const paleKite = (place: Placement) => kite(place, { body: INKS.cream, checks: INKS.gold });

/** Dashain's kites, on either side of a medallion in the middle. */
export function kites(width: number): Drawing {
  return {
    width,
    height: 180,
    shapes: [
      ...kite({ x: width * 0.134, y: 78, turn: -18, scale: 1.25 }),
      ...paleKite({ x: width * 0.86, y: 68, turn: 20 }),
      ...kite({ x: width * 0.91, y: 126, turn: 12, scale: 0.65 }),
    ],
  };
}

/** Rings of light round a medallion of that radius. They reach 1.75 times as far. */
export const halo = (x: number, y: number, radius: number): Shape[] => [
  { d: circle(x, y, radius * 1.75), fill: INKS.gold, opacity: 0.035 },
  { d: circle(x, y, radius * 1.45), fill: INKS.gold, opacity: 0.05 },
  { d: circle(x, y, radius * 1.2), fill: INKS.gold, opacity: 0.08 },
];

/** The Himal on the left and a bare hill on the right, for the foot of a season's sky. */
export function hillside(width: number): Drawing {
  const hill = `M${width - 260} 256c60-20 90-40 150-42s80 0 110 3V256z`;
  return {
    width,
    height: 232,
    shapes: [
      glow((width - 130) / 2, 228),
      ...placed(himal(width - 90, 76).shapes, { x: -26, y: 180 }),
      { d: hill, fill: INKS.night },
    ],
  };
}

/** The hillside with Dashain's swing and kites. */
export function dashainHillside(width: number): Drawing {
  const land = hillside(width);
  return {
    ...land,
    shapes: [
      ...kite({ x: width - 152, y: 44, turn: -18, scale: 1.05 }),
      ...paleKite({ x: width - 96, y: 26, turn: 16, scale: 0.7 }),
      ...land.shapes,
      ...placed(ping().shapes, { x: width - 148, y: 80, scale: 1.14 }),
    ],
  };
}
