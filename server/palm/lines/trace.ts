import type { LineName } from '@/core/api/palm';
import { distance, sum, type Frame, type Point } from '../geometry';
import type { Planes } from '../planes';
import { bestPath, type Path } from './best-path';
import { CORRIDORS, pointAt } from './corridors';
import { furrowsIn, valleysIn } from './evidence';
import { ceilingsBeside } from './neighbours';
import { reliefOf } from './relief';

export interface TracedLine {
  name: LineName;
  score: number;
  clarity: 'clear' | 'faint';
  /** On the chart. */
  points: Point[];
  path: Path;
}

/** The best path through noise alone scores about half of this. */
const SEEN_SCORE = 3;
/** A long, shallow path that earns less is shade. */
const SEEN_SCORE_PER_STEP = 0.25;
const CLEAR_SCORE = 6;
/** Every hand has the main lines, but a faint fate line may be only the skin's grain, so it is clear or unseen. */
const FATE_SCORE = 4;

/** Many hands have no fate line, so a main line has the better claim to a crease. */
const FATE_WEIGHT = 0.6;

/** A line traced early takes the creases that it likes, so each gets a turn before its neighbours. */
const ORDERS: LineName[][] = [
  ['heart', 'head', 'life', 'fate'],
  ['heart', 'head', 'fate', 'life'],
  ['heart', 'life', 'head', 'fate'],
  ['life', 'head', 'heart', 'fate'],
];

function smooth(values: number[]): number[] {
  return values.map((value, at) =>
    at === 0 || at === values.length - 1 ? value : (values[at - 1]! + 2 * value + values[at + 1]!) / 4,
  );
}

function clarityOf(name: LineName, { score, lanes }: Path): TracedLine['clarity'] | null {
  if (name === 'fate') return score >= FATE_SCORE ? 'clear' : null;
  if (score >= CLEAR_SCORE) return 'clear';
  return score >= Math.max(SEEN_SCORE, SEEN_SCORE_PER_STEP * lanes.length) ? 'faint' : null;
}

/** The lines so far, and this one if it is seen beside them. */
function withLine(lines: TracedLine[], name: LineName, evidence: Float32Array): TracedLine[] {
  const corridor = CORRIDORS[name];
  const path = bestPath(corridor, evidence, ceilingsBeside(name, lines));
  const clarity = path && clarityOf(name, path);
  if (!clarity) return lines;
  const { score, start, lanes } = path;
  const points = smooth(lanes).map((lane, at) => pointAt(corridor.stations[start + at]!, lane));
  return [...lines, { name, score, points, path, clarity }];
}

/** A head line that earns nothing once it leaves the life line is only that line's start. */
function headStandsAlone(lines: TracedLine[], evidence: Float32Array): boolean {
  const others = lines.filter(({ name }) => name !== 'head');
  if (others.length === lines.length) return true;
  return (bestPath(CORRIDORS.head, evidence, ceilingsBeside('head', others))?.score ?? 0) >= SEEN_SCORE;
}

function worth(lines: TracedLine[]): number {
  const endOf = (name: LineName) => lines.find((line) => line.name === name)?.points.at(-1);
  const [life, fate] = [endOf('life'), endOf('fate')];
  // The two run towards each other, so if they meet end to end they are one crease cut in two.
  const fateWeight = life && fate && distance(life, fate) < 12 ? 0 : FATE_WEIGHT;
  return sum(lines.map(({ name, score }) => (name === 'fate' ? fateWeight * score : score)));
}

/** The lines that the picture shows: of several ways to name its creases, the one that explains most. */
export function traceLines(planes: Planes, chart: Frame): TracedLine[] {
  const relief = reliefOf(planes, chart);
  const evidence: Record<LineName, Float32Array> = {
    heart: valleysIn(CORRIDORS.heart, relief),
    head: valleysIn(CORRIDORS.head, relief),
    life: valleysIn(CORRIDORS.life, relief),
    // The fate line runs up the hollow of the hand, where shade lies too.
    fate: furrowsIn(CORRIDORS.fate, relief),
  };

  // Orders that begin alike share that work.
  const traced = new Map<string, TracedLine[]>([['', []]]);
  function inOrder(order: LineName[]): TracedLine[] {
    const last = order.at(-1)!;
    const lines = traced.get(order.join()) ?? withLine(inOrder(order.slice(0, -1)), last, evidence[last]);
    traced.set(order.join(), lines);
    return lines;
  }

  const bestFirst = ORDERS.map(inOrder).sort((a, b) => worth(b) - worth(a));
  return bestFirst.find((lines) => headStandsAlone(lines, evidence.head)) ?? [];
}
