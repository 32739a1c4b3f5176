import type { Frame, Point } from './geometry';

/** An upright photo as rows of red, green and blue bytes. Pixel (0, 0) covers 0 to 1 on both axes. */
export interface Picture {
  width: number;
  height: number;
  rgb: Uint8Array;
}

export function contains({ width, height }: Picture, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** The factor that takes a byte to 0–1, raised for a dim photo, in which the models miss hands. */
export function exposure({ rgb }: Picture): number {
  const stride = 3 * Math.floor(rgb.length / 30_000) + 1;
  const sample = new Uint8Array(Math.floor(rgb.length / stride)).map((_, index) => rgb[index * stride]!);
  const highlight = sample.sort()[Math.floor(sample.length * 0.99)]!;
  return Math.min(5, Math.max(1, 230 / highlight)) / 255;
}

interface Sampling {
  /** The side of the square to make. */
  size: number;
  gain: number;
  outside: 'black' | 'edge';
}

/** A square of RGB from 0 to 1, whose point p shows the picture at `place(frame, p)`. */
export function resample({ width, height, rgb }: Picture, frame: Frame, { size, gain, outside }: Sampling) {
  const square = new Float32Array(size * size * 3);
  const { x: originX, y: originY } = frame.origin;
  const { x: rightX, y: rightY } = frame.right;
  const { x: downX, y: downY } = frame.down;
  // Bilinear sampling alone skips pixels when it shrinks much, and a thin crease would come out dotted.
  const taps = Math.hypot(rightX, rightY) > 1.8 ? 2 : 1;
  const weight = gain / (taps * taps);
  const blackOutside = outside === 'black';

  for (let row = 0, at = 0; row < size; row++) {
    for (let column = 0; column < size; column++, at += 3) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let tap = 0; tap < taps * taps; tap++) {
        const u = column + ((tap & 1) + 0.5) / taps;
        const v = row + ((tap >> 1) + 0.5) / taps;
        let x = originX + u * rightX + v * downX - 0.5;
        let y = originY + u * rightY + v * downY - 0.5;
        if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
          if (blackOutside) continue;
          x = Math.min(Math.max(x, 0), width - 1.001);
          y = Math.min(Math.max(y, 0), height - 1.001);
        }
        const across = x - (x | 0);
        const below = y - (y | 0);
        const top = ((y | 0) * width + (x | 0)) * 3;
        const bottom = top + width * 3;
        const d = across * below;
        const b = across - d;
        const c = below - d;
        const a = 1 - across - c;
        red += a * rgb[top]! + b * rgb[top + 3]! + c * rgb[bottom]! + d * rgb[bottom + 3]!;
        green += a * rgb[top + 1]! + b * rgb[top + 4]! + c * rgb[bottom + 1]! + d * rgb[bottom + 4]!;
        blue += a * rgb[top + 2]! + b * rgb[top + 5]! + c * rgb[bottom + 2]! + d * rgb[bottom + 5]!;
      }
      square[at] = Math.min(1, red * weight);
      square[at + 1] = Math.min(1, green * weight);
      square[at + 2] = Math.min(1, blue * weight);
    }
  }
  return square;
}
