import type { Frame } from '../geometry';
import { resample, type Picture } from '../picture';
import { blur } from './blur';
import { CHART } from './chart';
import { findSkin } from './skin';

const SIZE = CHART;

/** The widths of crease looked for, as Gaussian sigmas in chart pixels. */
const SIGMAS = [1.2, 2.2];

/** Skin smoother than this is out of focus, and its specks must not be taken for creases. */
const LEAST_GRAIN = 0.002;

export interface ReliefLayer {
  sigma: number;
  /** The logarithm of brightness, so that a crease is as deep in shade as in light. */
  height: Float32Array;
  /** The usual curvature of this skin, against which a crease's is measured. */
  grain: number;
}

/** The charted palm as a landscape, in which creases are valleys. */
export interface Relief {
  layers: ReliefLayer[];
  isSkin(pixel: number): boolean;
}

function grainOf(height: Float32Array, sigma: number, isSkin: Relief['isSkin']): number {
  const curvatures: number[] = [];
  for (let y = 60; y <= 200; y += 4) {
    for (let x = 70; x <= 185; x += 4) {
      const at = y * SIZE + x;
      if (!isSkin(at)) continue;
      const twice = 2 * height[at]!;
      curvatures.push(Math.abs(height[at - 1]! + height[at + 1]! - twice));
      curvatures.push(Math.abs(height[at - SIZE]! + height[at + SIZE]! - twice));
    }
  }
  const median = new Float32Array(curvatures).sort()[curvatures.length >> 1] ?? 0;
  return Math.max(LEAST_GRAIN, median * sigma * sigma);
}

export function reliefOf(picture: Picture, frame: Frame): Relief {
  const rgb = resample(picture, frame, { size: SIZE, gain: 1 / 255, outside: 'edge' });
  const isSkin = findSkin(rgb, picture, frame);

  // Creases show best in green, which blood absorbs.
  const logGreen = new Float32Array(SIZE * SIZE);
  for (let at = 0; at < logGreen.length; at++) logGreen[at] = Math.log(rgb[at * 3 + 1]! + 0.04);

  const layers = SIGMAS.map((sigma) => {
    const height = blur(logGreen, sigma);
    return { sigma, height, grain: grainOf(height, sigma, isSkin) };
  });
  return { layers, isSkin };
}
