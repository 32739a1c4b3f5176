import { clamp, type Frame } from '../geometry';
import { halved, meansOver, type Plane, type Planes } from '../planes';
import { blur } from './blur';
import { CHART } from './chart';

const SIZE = CHART;
/** Skin is judged in cells of 2 × 2 chart pixels. */
const CELLS = SIZE / 2;
const CELL_SPREAD = 3.5;

/** Beyond these lie the creases of the fingers, the wrist and the thumb, which are not lines of the palm. */
const [FINGER_BASES, WRIST, THUMB] = [34, 230, 40];

/** The part of the chart that is palm on any hand, whatever shadows or marks it bears. */
const SURELY_PALM = new Uint8Array(CELLS * CELLS).map((_, cell) => {
  const [x, y] = [(cell % CELLS) * 2, Math.floor(cell / CELLS) * 2];
  return Number(x >= 72 && x <= 172 && y >= 50 && y <= 205);
});
const SAMPLE = [...SURELY_PALM.keys()].filter((cell) => SURELY_PALM[cell] && cell % 7 === 0);

/** From 0 at `none` to 1 at `full`. A sharp limit would let a JPEG's noise switch whole cells on and off. */
const ramp = (value: number, none: number, full: number) => clamp((value - none) / (full - none), 0, 1);

function cellsInPhoto({ width, height }: Plane, { origin, right, down }: Frame): Float32Array {
  const inside = new Float32Array(CELLS * CELLS);
  for (let row = 1, cell = 0; row < SIZE; row += 2) {
    for (let column = 1; column < SIZE; column += 2, cell++) {
      const x = origin.x + column * right.x + row * down.x;
      const y = origin.y + column * right.y + row * down.y;
      inside[cell] = ramp(Math.min(x, y, width - x, height - y), -2, 2);
    }
  }
  return inside;
}

/** How surely each pixel of the chart is skin, and clear of the outline, which would pass for a crease. */
export function findSkin(planes: Planes, chart: Frame): Float32Array {
  const light = meansOver(planes.light, halved(chart), CELLS, CELL_SPREAD);
  const redness = meansOver(planes.red, halved(chart), CELLS, CELL_SPREAD).map(
    (red, cell) => red / (light[cell]! + 1),
  );

  const inPhoto = cellsInPhoto(planes.light, chart);
  const sample = SAMPLE.filter((cell) => inPhoto[cell]);
  const typical = (values: Float32Array) =>
    new Float32Array(sample.map((cell) => values[cell]!)).sort()[sample.length >> 1] ?? 0;
  const [typicalRedness, typicalLight] = [typical(redness), typical(light) + 1];

  const cells = inPhoto.map((inside, cell) => {
    if (SURELY_PALM[cell]) return inside;
    // A black-and-white photo, or one in blue light, has no redness to go by.
    const red = typicalRedness > 0.03 ? ramp(redness[cell]! / typicalRedness, 0.2, 0.5) : 1;
    return inside * red * ramp(light[cell]! / typicalLight, 0.38, 0.52);
  });

  const inland = blur(cells, 1.25).map((share) => ramp(share, 0.9, 0.999));
  const skin = new Float32Array(SIZE * SIZE);
  for (let y = FINGER_BASES; y < WRIST; y++) {
    for (let x = THUMB; x < SIZE; x++) skin[y * SIZE + x] = inland[(y >> 1) * CELLS + (x >> 1)]!;
  }
  return skin;
}
