import { LINE_NAMES, type LineName } from '@/core/api/palm';
import { sum, type Frame, type Point } from '../geometry';
import type { Picture } from '../picture';
import { bestPath, type Path } from './best-path';
import { CORRIDORS, pointAt } from './corridors';
import { evidenceIn } from './evidence';
import { ceilingsBeside } from './neighbours';
import { reliefOf } from './relief';

export interface TracedLine {
  name: LineName;
  score: number;
  clarity: 'clear' | 'faint';
  /** On the chart. */
  points: Point[];
}

type Evidence = Record<LineName, Float32Array>;

const SEEN_SCORE = 6;
const CLEAR_SCORE = 15;

/** A line traced early takes the creases that it likes, so each gets a turn before its neighbours. */
const ORDERS: LineName[][] = [
  ['heart', 'head', 'life', 'fate'],
  ['heart', 'life', 'head', 'fate'],
  ['heart', 'head', 'fate', 'life'],
  ['life', 'head', 'heart', 'fate'],
];

function smooth(values: number[]): number[] {
  return values.map((value, at) => (2 * value + (values[at - 1] ?? value) + (values[at + 1] ?? value)) / 4);
}

function lineOf(name: LineName, { score, start, lanes }: Path): TracedLine {
  const points = smooth(smooth(lanes)).map((lane, at) =>
    pointAt(CORRIDORS[name].stations[start + at]!, lane),
  );
  return { name, score, points, clarity: score >= CLEAR_SCORE ? 'clear' : 'faint' };
}

function traceInOrder(order: LineName[], evidence: Evidence): TracedLine[] {
  const lines: TracedLine[] = [];
  for (const name of order) {
    const path = bestPath(CORRIDORS[name], evidence[name], ceilingsBeside(name, lines));
    if (path.score >= SEEN_SCORE) lines.push(lineOf(name, path));
  }
  return lines;
}

const worth = (lines: TracedLine[]) =>
  sum(lines.map(({ name, score }) => (name === 'fate' ? 0.6 : 1) * score));

/** The lines that the picture shows: of several ways to name its creases, the one that explains most. */
export function traceLines(picture: Picture, chart: Frame): TracedLine[] {
  const relief = reliefOf(picture, chart);
  const evidence = Object.fromEntries(
    LINE_NAMES.map((name) => [name, evidenceIn(CORRIDORS[name], relief)]),
  ) as Evidence;
  return ORDERS.map((order) => traceInOrder(order, evidence)).reduce((a, b) => (worth(b) > worth(a) ? b : a));
}
