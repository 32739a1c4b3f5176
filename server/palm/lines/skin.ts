import type { Frame } from '../geometry';
import type { Picture } from '../picture';
import { blur } from './blur';
import { CHART } from './chart';

const SIZE = CHART;
/** Skin is judged in cells of 2 × 2 chart pixels. */
const CELLS = SIZE / 2;

/** Beyond these lie the creases of the fingers, the wrist and the thumb, which are not lines of the palm. */
const [FINGER_BASES, WRIST, THUMB] = [34, 230, 40];

/** The part of the chart that is palm on any hand, whatever shadows or marks it bears. */
const SURELY_PALM = new Uint8Array(CELLS * CELLS).map((_, cell) => {
  const [x, y] = [(cell % CELLS) * 2, Math.floor(cell / CELLS) * 2];
  return Number(x >= 72 && x <= 172 && y >= 50 && y <= 205);
});
const SAMPLE = [...SURELY_PALM.keys()].filter((cell) => SURELY_PALM[cell] && cell % 7 === 0);

function cellsInPicture({ width, height }: Picture, { origin, right, down }: Frame): Uint8Array {
  const inside = new Uint8Array(CELLS * CELLS);
  for (let row = 0, cell = 0; row < SIZE; row += 2) {
    for (let column = 0; column < SIZE; column += 2, cell++) {
      const x = origin.x + column * right.x + row * down.x;
      const y = origin.y + column * right.y + row * down.y;
      if (x >= 0 && y >= 0 && x <= width && y <= height) inside[cell] = 1;
    }
  }
  return inside;
}

/** Marks the chart's pixels that are skin, and clear of the outline, which would pass for a crease. */
export function findSkin(rgb: Float32Array, picture: Picture, frame: Frame): Uint8Array {
  const redness = new Float32Array(CELLS * CELLS);
  const light = new Float32Array(CELLS * CELLS);
  for (let cell = 0; cell < CELLS * CELLS; cell++) {
    const at = (Math.floor(cell / CELLS) * SIZE + (cell % CELLS)) * 6;
    redness[cell] = rgb[at]! / (rgb[at]! + rgb[at + 1]! + rgb[at + 2]! + 1e-3) - 1 / 3;
    light[cell] = rgb[at + 1]!;
  }

  const inPicture = cellsInPicture(picture, frame);
  const sample = SAMPLE.filter((cell) => inPicture[cell]);
  const typical = (values: Float32Array) =>
    new Float32Array(sample.map((cell) => values[cell]!)).sort()[sample.length >> 1] ?? 0;
  const typicalRedness = typical(redness);
  // A black-and-white photo, or one in blue light, has no redness to go by.
  const leastRedness = typicalRedness > 0.01 ? 0.35 * typicalRedness : -1;
  const leastLight = 0.45 * typical(light);

  const smoothRedness = blur(redness, 1);
  const smoothLight = blur(light, 1);
  const cells = new Float32Array(CELLS * CELLS);
  for (let cell = 0; cell < cells.length; cell++) {
    const likeSkin = smoothRedness[cell]! > leastRedness && smoothLight[cell]! > leastLight;
    if (inPicture[cell] && (likeSkin || SURELY_PALM[cell])) cells[cell] = 1;
  }

  const share = blur(cells, 1.25);
  const skin = new Uint8Array(SIZE * SIZE);
  for (let y = FINGER_BASES; y < WRIST; y++) {
    for (let x = THUMB; x < SIZE; x++) if (share[(y >> 1) * CELLS + (x >> 1)]! > 0.97) skin[y * SIZE + x] = 1;
  }
  return skin;
}
