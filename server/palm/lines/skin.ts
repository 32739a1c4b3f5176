import { place, type Frame } from '../geometry';
import { contains, type Picture } from '../picture';
import { blur } from './blur';
import { CHART } from './chart';

const SIZE = CHART;
/** Skin is judged in cells of 2 × 2 chart pixels. */
const CELLS = SIZE / 2;

/** The part of the chart that is palm on any hand, whatever shadows or marks it bears. */
const isSurelyPalm = (x: number, y: number) => x >= 72 && x <= 172 && y >= 50 && y <= 205;

/** Tells whether a chart pixel is skin, and clear of the outline, which would pass for a crease. */
export function findSkin(rgb: Float32Array, picture: Picture, frame: Frame): (pixel: number) => boolean {
  const redness = new Float32Array(CELLS * CELLS);
  const light = new Float32Array(CELLS * CELLS);
  const inPicture: number[] = [];
  for (let cell = 0; cell < CELLS * CELLS; cell++) {
    const x = (cell % CELLS) * 2;
    const y = Math.floor(cell / CELLS) * 2;
    const at = (y * SIZE + x) * 3;
    redness[cell] = rgb[at]! / (rgb[at]! + rgb[at + 1]! + rgb[at + 2]! + 1e-3) - 1 / 3;
    light[cell] = rgb[at + 1]!;
    if (contains(picture, place(frame, { x, y }))) inPicture.push(cell);
  }

  const isPalmCell = (cell: number) => isSurelyPalm((cell % CELLS) * 2, Math.floor(cell / CELLS) * 2);
  const sample = inPicture.filter((cell) => cell % 7 === 0 && isPalmCell(cell));
  const typical = (values: Float32Array) =>
    Float32Array.from(sample, (cell) => values[cell]!).sort()[sample.length >> 1] ?? 0;
  // A black-and-white photo, or one in blue light, has no redness to go by.
  const leastRedness = typical(redness) > 0.01 ? 0.35 * typical(redness) : -1;
  const leastLight = 0.45 * typical(light);

  const [smoothRedness, smoothLight] = [blur(redness, 1), blur(light, 1)];
  const skin = new Float32Array(CELLS * CELLS);
  for (const cell of inPicture) {
    if (isPalmCell(cell) || (smoothRedness[cell]! > leastRedness && smoothLight[cell]! > leastLight)) {
      skin[cell] = 1;
    }
  }
  const share = blur(skin, 1.25);
  return (pixel) => share[Math.floor(pixel / SIZE / 2) * CELLS + ((pixel % SIZE) >> 1)]! > 0.97;
}
