import { clamp, type Frame, type Point } from '../geometry';
import { resampleFinely, type Picture } from '../picture';
import { blur } from './blur';
import { CHART } from './chart';
import { findSkin } from './skin';

const SIZE = CHART;

/** The widths of crease looked for, as Gaussian sigmas in chart pixels. */
const SIGMAS = [1.2, 2.2];

/** Skin smoother than this is out of focus, and its specks must not be taken for creases. */
const LEAST_GRAIN = 0.0014;

/** Deeper than this counts no more, so that a short gash cannot outweigh a long, fine line. */
const MOST_DEPTH = 16;

const DIRECTIONS = 12;
const NORMAL_X = Float64Array.from(
  { length: DIRECTIONS },
  (_, way) => -Math.sin((way * Math.PI) / DIRECTIONS),
);
const NORMAL_Y = Float64Array.from({ length: DIRECTIONS }, (_, way) =>
  Math.cos((way * Math.PI) / DIRECTIONS),
);

/** An index at which every relief is flat. */
export const FLAT = 0;

/** Where a relief keeps the depth of the valley that runs through a point of the chart along `way`. */
export function reliefIndex({ x, y }: Point, way: Point): number {
  const inside = (value: number) => clamp(Math.floor(value), 0, SIZE - 1);
  const direction = Math.round((Math.atan2(way.y, way.x) / Math.PI + 1) * DIRECTIONS) % DIRECTIONS;
  return (inside(y) * SIZE + inside(x)) * DIRECTIONS + direction;
}

/** The usual curvature of this skin, against which a crease's is measured. */
function grainOf(height: Float32Array, sigma: number, skin: Uint8Array): number {
  const curvatures: number[] = [];
  for (let y = 60; y <= 200; y += 4) {
    for (let x = 70; x <= 185; x += 4) {
      const at = y * SIZE + x;
      if (!skin[at]) continue;
      const twice = 2 * height[at]!;
      curvatures.push(Math.abs(height[at - 1]! + height[at + 1]! - twice));
      curvatures.push(Math.abs(height[at - SIZE]! + height[at + SIZE]! - twice));
    }
  }
  const median = new Float32Array(curvatures).sort()[curvatures.length >> 1] ?? 0;
  return sigma * Math.max(LEAST_GRAIN, median * sigma);
}

/** Raises each depth to that of the valley found at one width, from the Hessian of the heights. */
function sound(depths: Float32Array, height: Float32Array, sigma: number, skin: Uint8Array) {
  const grain = grainOf(height, sigma, skin);
  const bend = (sigma * sigma) / grain;
  const slope = sigma / grain / 2;

  for (let at = SIZE + 1; at < SIZE * (SIZE - 1) - 1; at++) {
    if (!skin[at]) continue;
    const above = at - SIZE;
    const below = at + SIZE;
    const xx = bend * (height[at - 1]! + height[at + 1]! - 2 * height[at]!);
    const yy = bend * (height[above]! + height[below]! - 2 * height[at]!);
    if (xx + yy <= 0) continue;
    const xy =
      (bend / 4) * (height[below + 1]! - height[below - 1]! - height[above + 1]! + height[above - 1]!);
    const slopeX = slope * (height[at + 1]! - height[at - 1]!);
    const slopeY = slope * (height[below]! - height[above]!);

    for (let way = 0, index = at * DIRECTIONS; way < DIRECTIONS; way++, index++) {
      const x = NORMAL_X[way]!;
      const y = NORMAL_Y[way]!;
      const across = x * x * xx + 2 * x * y * xy + y * y * yy;
      // A spot also curves along the way, and a shadow's edge slopes across it. A crease does neither.
      const depth = across - 0.5 * Math.abs(xx + yy - across) - 0.3 * Math.abs(x * slopeX + y * slopeY);
      if (depth > depths[index]!) depths[index] = depth < MOST_DEPTH ? depth : MOST_DEPTH;
    }
  }
}

/** The skin is level again this many chart pixels to each side of a crease. */
const BANK = 3.5;

/** How far a point lies below both of its banks, beyond what the wider hollow around it explains. */
function narrowDepths(height: Float32Array, grain: number) {
  return (index: number): number => {
    const [at, way] = [Math.floor(index / DIRECTIONS), index % DIRECTIONS];
    const toBank = Math.round(BANK * NORMAL_Y[way]!) * SIZE + Math.round(BANK * NORMAL_X[way]!);
    const rise = (banks: number) => (height[at + banks * toBank] ?? height[at]!) - height[at]!;
    // A rounded hollow rises three times as much from one bank's distance to two as from none to one.
    const hollow = Math.max(0, (rise(2) - rise(1) + rise(-2) - rise(-1)) / 6);
    return Math.max(0, Math.min(rise(1), rise(-1)) - 2 * hollow) / grain;
  };
}

/** For each pixel and direction, the depth of the valley that runs that way, in grains of this skin. */
export interface Relief {
  depth(index: number): number;
  /** Of narrow valleys alone: a hollow's shade is too wide to count, and a shadow's edge has only one bank. */
  narrowDepth(index: number): number;
}

/** The charted palm as a landscape in which creases are valleys. */
export function reliefOf(picture: Picture, frame: Frame): Relief {
  const rgb = resampleFinely(picture, frame, { size: SIZE, gain: 1 / 255, outside: 'edge' });
  const skin = findSkin(rgb, picture, frame);

  // Creases show best in green, which blood absorbs. The logarithm makes them as deep in shade as in light.
  const logGreen = new Float32Array(SIZE * SIZE);
  for (let at = 0; at < logGreen.length; at++) logGreen[at] = Math.log(rgb[at * 3 + 1]! + 0.04);

  const depths = new Float32Array(SIZE * SIZE * DIRECTIONS);
  const heights = SIGMAS.map((sigma) => blur(logGreen, sigma));
  SIGMAS.forEach((sigma, at) => sound(depths, heights[at]!, sigma, skin));
  const narrow = narrowDepths(heights[0]!, grainOf(heights[0]!, SIGMAS[0]!, skin));
  return {
    depth: (index) => depths[index]!,
    narrowDepth: (index) => depths[index]! && Math.min(depths[index]!, 1.5 * narrow(index)),
  };
}
