import type { LineName } from '@/core/api/palm';
import { clamp, distance, minus, type Point } from '../geometry';
import { CHART } from './chart';

/** Chart pixels from one station to the next. */
export const STRIDE = 3;
/** The most lanes that a path may move sideways in one step. */
export const MAX_SWERVE = 3;
export const SWERVES = 2 * MAX_SWERVE + 1;

export interface Station {
  /** Where lane 0 is. */
  edge: Point;
  /** One lane across, which is one chart pixel. */
  across: Point;
}

/**
 * The band of the chart in which a line is sought, cut into stations along it and lanes across it.
 * A node is `station * lanes + lane`. A step, which arrives at a node by a swerve, is
 * `node * SWERVES + MAX_SWERVE + swerve`.
 */
export interface Corridor {
  stations: Station[];
  lanes: number;
  /** A path starts at or before the one station, and ends at or after the other. */
  lastStart: number;
  firstEnd: number;
  /** Each node's chart pixel. */
  pixels: Int32Array;
  /** Each step's unit normal, as x and y. */
  normals: Float32Array;
}

export function pointAt({ edge, across }: Station, lane: number): Point {
  return { x: edge.x + lane * across.x, y: edge.y + lane * across.y };
}

type Cubic = [number, number, number, number];

function stationsAlong(xs: Cubic, ys: Cubic, halfWidth: number): Station[] {
  const cubic = ([a, b, c, d]: Cubic, t: number) =>
    (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t * t * c + t ** 3 * d;
  const curve = (t: number) => ({ x: cubic(xs, t), y: cubic(ys, t) });
  const stations: Station[] = [];
  for (let t = 0, travelled = 0; t <= 1; t += 0.001) {
    const [here, next] = [curve(t), curve(t + 0.001)];
    const length = distance(here, next);
    if (travelled >= stations.length * STRIDE) {
      const across = { x: (here.y - next.y) / length, y: (next.x - here.x) / length };
      stations.push({ edge: pointAt({ edge: here, across }, -halfWidth), across });
    }
    travelled += length;
  }
  return stations;
}

/** `xs` and `ys` are the Bézier curve of its middle. `lastStart` and `firstEnd` are shares of its length. */
function corridor(xs: Cubic, ys: Cubic, halfWidth: number, lastStart: number, firstEnd: number): Corridor {
  const stations = stationsAlong(xs, ys, halfWidth);
  const lanes = 2 * halfWidth + 1;
  const pixels = new Int32Array(stations.length * lanes);
  const normals = new Float32Array(pixels.length * SWERVES * 2);
  const inside = (value: number) => clamp(Math.floor(value), 1, CHART - 2);

  for (let node = 0, at = 0; node < pixels.length; node++) {
    const [station, lane] = [Math.floor(node / lanes), node % lanes];
    const { x, y } = pointAt(stations[station]!, lane);
    pixels[node] = inside(y) * CHART + inside(x);
    const arrival = Math.max(station, 1);
    for (let swerve = -MAX_SWERVE; swerve <= MAX_SWERVE; swerve++) {
      const step = minus(pointAt(stations[arrival]!, lane), pointAt(stations[arrival - 1]!, lane - swerve));
      const length = Math.hypot(step.x, step.y);
      normals[at++] = -step.y / length;
      normals[at++] = step.x / length;
    }
  }
  const stationAt = (share: number) => Math.round(share * (stations.length - 1));
  return { stations, lanes, pixels, normals, lastStart: stationAt(lastStart), firstEnd: stationAt(firstEnd) };
}

/** Each runs the way in which palmists read it. Lanes count from the left of that way to its right. */
export const CORRIDORS: Record<LineName, Corridor> = {
  heart: corridor([216, 165, 125, 76], [112, 102, 84, 42], 26, 0.22, 0.42),
  head: corridor([46, 100, 145, 196], [70, 82, 114, 164], 28, 0.3, 0.48),
  life: corridor([46, 108, 140, 102], [74, 80, 186, 226], 26, 0.3, 0.45),
  fate: corridor([138, 134, 126, 120], [218, 170, 120, 54], 24, 0.55, 0.4),
};
