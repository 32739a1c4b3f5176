import type { Frame } from './geometry';
import type { Picture } from './picture';

/** One channel as a summed-area table: each corner of a pixel holds the total above it and to its left. */
export interface Plane {
  width: number;
  height: number;
  totals: Int32Array;
}

/** A photo split as a JPEG stores it: light, which it keeps well, and two tints, which it keeps badly. */
export type Planes = Record<'light' | 'red' | 'blue', Plane>;

/** The share of each colour in a JPEG's light. */
const [RED, GREEN, BLUE] = [0.299, 0.587, 0.114];

export function planesOf({ width, height, rgb }: Picture): Planes {
  const stride = width + 1;
  const table = () => new Int32Array(stride * (height + 1));
  const [light, red, blue] = [table(), table(), table()];
  for (let row = 1, from = 0; row <= height; row++) {
    let [rowLight, rowRed, rowBlue] = [0, 0, 0];
    for (let at = row * stride + 1; at < (row + 1) * stride; at++, from += 3) {
      const level = (RED * rgb[from]! + GREEN * rgb[from + 1]! + BLUE * rgb[from + 2]! + 0.5) | 0;
      light[at] = light[at - stride]! + (rowLight += level);
      red[at] = red[at - stride]! + (rowRed += rgb[from]! - level);
      blue[at] = blue[at - stride]! + (rowBlue += rgb[from + 2]! - level);
    }
  }
  const plane = (totals: Int32Array) => ({ width, height, totals });
  return { light: plane(light), red: plane(red), blue: plane(blue) };
}

function totalUpTo(totals: Int32Array, stride: number, x: number, y: number): number {
  const at = (y | 0) * stride + (x | 0);
  const across = x - (x | 0);
  const above = totals[at]! + across * (totals[at + 1]! - totals[at]!);
  const below = totals[at + stride]! + across * (totals[at + stride + 1]! - totals[at + stride]!);
  return above + (y - (y | 0)) * (below - above);
}

/**
 * A square whose point p is the plane's mean around `place(frame, p)`, over a patch `spread` of the square's
 * pixels wide. Every pixel of the photo counts, so a JPEG's noise cancels out. The photo's edge is repeated.
 */
export function meansOver({ width, height, totals }: Plane, frame: Frame, size: number, spread: number) {
  const { origin, right, down } = frame;
  const pixel = Math.sqrt(Math.abs(right.x * down.y - right.y * down.x));
  const patch = Math.min(Math.max(1, spread * pixel), width - 1, height - 1);
  const [lastX, lastY] = [width - patch - 1e-6, height - patch - 1e-6];
  const stride = width + 1;
  const square = new Float32Array(size * size);
  for (let row = 0.5, at = 0; row < size; row++) {
    const rowX = origin.x + row * down.x - patch / 2;
    const rowY = origin.y + row * down.y - patch / 2;
    for (let column = 0.5; column < size; column++, at++) {
      const x = Math.min(Math.max(rowX + column * right.x, 0), lastX);
      const y = Math.min(Math.max(rowY + column * right.y, 0), lastY);
      const toBottom =
        totalUpTo(totals, stride, x + patch, y + patch) - totalUpTo(totals, stride, x, y + patch);
      const toTop = totalUpTo(totals, stride, x + patch, y) - totalUpTo(totals, stride, x, y);
      square[at] = (toBottom - toTop) / (patch * patch);
    }
  }
  return square;
}

/** A frame whose pixels each cover two by two of this one's. */
export function halved({ origin, right, down }: Frame): Frame {
  return { origin, right: { x: 2 * right.x, y: 2 * right.y }, down: { x: 2 * down.x, y: 2 * down.y } };
}

/** How many pixels wide a soft view's blur is. */
const [LIGHT_SPREAD, TINT_SPREAD] = [4.5, 12];

/** A square of RGB from 0 to 1, without the finest detail, which differs most between two copies of a photo. */
export function softView(planes: Planes, frame: Frame, size: number, gain: number) {
  const light = meansOver(planes.light, frame, size, LIGHT_SPREAD);
  const tint = (plane: Plane) => meansOver(plane, halved(frame), size / 2, TINT_SPREAD / 2);
  const [red, blue] = [tint(planes.red), tint(planes.blue)];
  const rgb = new Float32Array(3 * light.length);
  for (let row = 0, at = 0; row < size; row++) {
    for (let column = 0; column < size; column++, at++) {
      const cell = (row >> 1) * (size >> 1) + (column >> 1);
      const green = -(RED * red[cell]! + BLUE * blue[cell]!) / GREEN;
      rgb[3 * at] = Math.min(1, gain * (light[at]! + red[cell]!));
      rgb[3 * at + 1] = Math.min(1, gain * (light[at]! + green));
      rgb[3 * at + 2] = Math.min(1, gain * (light[at]! + blue[cell]!));
    }
  }
  return rgb;
}
