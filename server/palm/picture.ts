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
  // When shrinking, blend pixels that lie further apart, or a thin crease would fall between the samples.
  const gap = Math.min(Math.ceil(Math.hypot(rightX, rightY) / 2), width - 2, height - 2);
  const centring = (gap - 1) / 2;
  const [east, south] = [gap * 3, gap * width * 3];
  const [lastX, lastY] = [width - gap - 1, height - gap - 1];
  const blackOutside = outside === 'black';

  for (let row = 0.5, at = 0; row < size; row++) {
    for (let column = 0.5; column < size; column++, at += 3) {
      let x = originX + column * rightX + row * downX - gap / 2;
      let y = originY + column * rightY + row * downY - gap / 2;
      if (x < 0 || y < 0 || x > lastX || y > lastY) {
        if (blackOutside) continue;
        x = Math.min(Math.max(x, 0), lastX);
        y = Math.min(Math.max(y, 0), lastY);
      }
      const across = (x - (x | 0) + centring) / gap;
      const below = (y - (y | 0) + centring) / gap;
      const d = gain * across * below;
      const b = gain * across - d;
      const c = gain * below - d;
      const a = gain - b - c - d;
      for (let channel = 0, from = ((y | 0) * width + (x | 0)) * 3; channel < 3; channel++, from++) {
        const value =
          a * rgb[from]! + b * rgb[from + east]! + c * rgb[from + south]! + d * rgb[from + south + east]!;
        square[at + channel] = value < 1 ? value : 1;
      }
    }
  }
  return square;
}
