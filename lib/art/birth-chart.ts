import { point } from './drawing/paths';
import type { Drawing } from './drawing/shapes';

// The North-Indian chart. House 1 is the top petal, and the houses run anticlockwise.
// Places are in hundredths of the width and height.

export const CHART_SIZE = { width: 332, height: 250 };

const at = (x: number, y: number) =>
  point(1 + (x * (CHART_SIZE.width - 2)) / 100, 1 + (y * (CHART_SIZE.height - 2)) / 100);

/** The top petal, through a function that turns it to its side. */
const petal = (to: typeof at) =>
  `M${to(50, 50)}L${to(25, 25)}C${to(33.5, 12)} ${to(45.5, 13)} ${to(50, 0)}C${to(54.5, 13)} ${to(66.5, 12)} ${to(75, 25)}z`;

const OTHER_PETALS = [
  petal((x, y) => at(y, x)),
  petal((x, y) => at(x, 100 - y)),
  petal((x, y) => at(100 - y, x)),
].join('');
const FRAME = `M${at(0, 0)}L${at(100, 0)}L${at(100, 100)}L${at(0, 100)}z`;
const DIAGONALS = `M${at(0, 0)}L${at(100, 100)}M${at(100, 0)}L${at(0, 100)}`;

type ColourRole = 'card' | 'brand' | 'brand-wash' | 'saffron-wash' | 'gold';

export const chartDrawing = (colours: Record<ColourRole, string>): Drawing => ({
  ...CHART_SIZE,
  shapes: [
    { d: FRAME, fill: colours['saffron-wash'] },
    { d: petal(at), fill: colours['brand-wash'] },
    { d: OTHER_PETALS, fill: colours.card },
    { d: DIAGONALS + petal(at) + OTHER_PETALS, stroke: colours.gold, strokeWidth: 1.2 },
    { d: FRAME, stroke: colours.brand, strokeWidth: 1.5 },
  ],
});

const box = (x: number, y: number, width: number, height: number) =>
  ({
    left: `${x - width / 2}%`,
    top: `${y - height / 2}%`,
    width: `${width}%`,
    height: `${height}%`,
  }) as const;

/** `room` is how many names a house holds before they are cut to a syllable. */
const SHAPES = {
  petal: { width: 28, height: 30, room: 5 },
  flat: { width: 30, height: 16, room: 2 },
  upright: { width: 14, height: 34, room: 3 },
};

/** Each house's shape, the middle of its names, and the middle of its sign's number. */
const HOUSES = [
  ['petal', 50, 26, 50, 44],
  ['flat', 25, 9, 25, 20],
  ['upright', 8.5, 25, 19.5, 25.5],
  ['petal', 26, 50, 44, 50.5],
  ['upright', 8.5, 75, 19.5, 75.5],
  ['flat', 25, 92, 25, 81],
  ['petal', 50, 75, 50, 57],
  ['flat', 75, 92, 75, 81],
  ['upright', 91.5, 75, 80.5, 75.5],
  ['petal', 74, 50, 56, 50.5],
  ['upright', 91.5, 25, 80.5, 25.5],
  ['flat', 75, 9, 75, 20],
] as const;

export const HOUSE_BOXES = HOUSES.map(([shape, x, y, numberX, numberY]) => {
  const { width, height, room } = SHAPES[shape];
  return { namesBox: box(x, y, width, height), numberBox: box(numberX, numberY, 7, 9), room };
});
