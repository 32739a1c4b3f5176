import { clamp, type Frame, type Point } from '../geometry';
import { meansOver, type Planes } from '../planes';
import { blur } from './blur';
import { CHART } from './chart';
import { findSkin } from './skin';

const SIZE = CHART;

/** The widths of crease looked for, as Gaussian sigmas in chart pixels. */
const [FINE, BROAD] = [1.5, 2.4];

/** Skin smoother than this is out of focus, and its specks must not be taken for creases. */
const LEAST_GRAIN = 0.0014;

/** Deeper than this counts no more, so that a short gash cannot outweigh a long, fine line. */
const MOST_DEPTH = 16;

export const DIRECTIONS = 12;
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

/** The usual curvature of this skin, against which a crease's is measured. Roots keep creases from swaying it. */
function grainOf(height: Float32Array, sigma: number, skin: Float32Array): number {
  let [roots, count] = [0, 1];
  for (let y = 60; y <= 200; y++) {
    for (let at = y * SIZE + 70; at <= y * SIZE + 185; at++) {
      const twice = 2 * height[at]!;
      const across = Math.abs(height[at - 1]! + height[at + 1]! - twice);
      const along = Math.abs(height[at - SIZE]! + height[at + SIZE]! - twice);
      roots += skin[at]! * (Math.sqrt(across) + Math.sqrt(along));
      count += 2 * skin[at]!;
    }
  }
  return sigma * Math.max(LEAST_GRAIN, 0.8 * (roots / count) ** 2 * sigma);
}

/** Raises each depth to that of the valley found at one width, from the Hessian of the heights. */
function sound(depths: Float32Array, height: Float32Array, sigma: number, grain: number, skin: Float32Array) {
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
      const counted = skin[at]! * (depth < MOST_DEPTH ? depth : MOST_DEPTH);
      if (counted > depths[index]!) depths[index] = counted;
    }
  }
}

/** The charted palm as a landscape in which creases are valleys. */
export interface Relief {
  heights: Float32Array;
  /** For each pixel and direction, the depth of the valley that runs that way, in grains. */
  depths: Float32Array;
  grain: number;
  skin: Float32Array;
}

export function reliefOf(planes: Planes, chart: Frame): Relief {
  const skin = findSkin(planes, chart);
  // The logarithm makes a crease as deep in shade as in light.
  const logLight = meansOver(planes.light, chart, SIZE, 1);
  for (let at = 0; at < logLight.length; at++) logLight[at] = Math.log(logLight[at]! + 10);
  const [fine, broad] = [blur(logLight, FINE), blur(logLight, BROAD)];
  const grain = grainOf(broad, BROAD, skin);

  const depths = new Float32Array(SIZE * SIZE * DIRECTIONS);
  sound(depths, fine, FINE, grainOf(fine, FINE, skin), skin);
  sound(depths, broad, BROAD, grain, skin);
  return { heights: fine, depths, grain, skin };
}
