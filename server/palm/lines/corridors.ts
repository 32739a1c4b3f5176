import type { LineName } from '@/core/api/palm';
import { distance, minus, type Point } from '../geometry';
import { FLAT, reliefIndex } from './relief';

/** Chart pixels from one station to the next. */
const STRIDE = 6;
/** The most lanes that a path may move sideways in one step. */
export const MAX_SWERVE = 6;
export const SWERVES = 2 * MAX_SWERVE + 1;
/** How many points of each step are looked up in the relief. */
export const PROBES = 4;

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
  /** The evidence at which a step neither earns nor costs. */
  breakEven: number;
  /** Each step's places in the relief. */
  probes: Int32Array;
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

interface Course {
  /** The Bézier curve along the corridor's middle. */
  xs: Cubic;
  ys: Cubic;
  halfWidth: number;
  /** The ways that the line may run, in degrees clockwise from the chart's x axis. */
  headings: [least: number, most: number];
  /** `lastStart` and `firstEnd`, as shares of the corridor's length. */
  span: [number, number];
  breakEven?: number;
}

function corridor({ xs, ys, halfWidth, headings, span, breakEven = 1.4 }: Course): Corridor {
  const stations = stationsAlong(xs, ys, halfWidth);
  const lanes = 2 * halfWidth + 1;
  const probes = new Int32Array(stations.length * lanes * SWERVES * PROBES);

  for (let node = lanes, at = lanes * SWERVES * PROBES; node < stations.length * lanes; node++) {
    const [station, lane] = [Math.floor(node / lanes), node % lanes];
    const to = pointAt(stations[station]!, lane);
    for (let swerve = -MAX_SWERVE; swerve <= MAX_SWERVE; swerve++) {
      const step = minus(to, pointAt(stations[station - 1]!, lane - swerve));
      const heading = (Math.atan2(step.y, step.x) * 180) / Math.PI;
      const allowed = (heading - headings[0] + 720) % 360 <= headings[1] - headings[0];
      for (let back = 0.5 / PROBES; back < 1; back += 1 / PROBES) {
        probes[at++] = allowed
          ? reliefIndex({ x: to.x - back * step.x, y: to.y - back * step.y }, step)
          : FLAT;
      }
    }
  }
  const stationAt = (share: number) => Math.round(share * (stations.length - 1));
  return { stations, lanes, probes, breakEven, lastStart: stationAt(span[0]), firstEnd: stationAt(span[1]) };
}

/** Each runs the way in which palmists read it. Lanes count from the left of that way to its right. */
export const CORRIDORS: Record<LineName, Corridor> = {
  heart: corridor({
    xs: [220, 167, 127, 78],
    ys: [108, 98, 80, 40],
    halfWidth: 32,
    headings: [160, 250],
    span: [0.24, 0.42],
  }),
  head: corridor({
    xs: [46, 100, 147, 198],
    ys: [68, 80, 112, 162],
    halfWidth: 32,
    headings: [-10, 68],
    span: [0.3, 0.48],
  }),
  life: corridor({
    xs: [46, 110, 142, 104],
    ys: [72, 78, 186, 226],
    halfWidth: 30,
    headings: [-15, 145],
    span: [0.29, 0.45],
  }),
  // The fate line is finer than the others on most hands.
  fate: corridor({
    xs: [140, 136, 128, 120],
    ys: [218, 170, 120, 54],
    halfWidth: 30,
    headings: [240, 300],
    span: [0.55, 0.4],
    breakEven: 1.15,
  }),
};
