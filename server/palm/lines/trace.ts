import { LINE_NAMES, type LineName } from '@/core/api/palm';
import { distance, sum, type Frame, type Point } from '../geometry';
import type { Picture } from '../picture';
import { bestPath, type Path } from './best-path';
import { CORRIDORS, evidenceIn, pointAt } from './corridors';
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
/** A long, shallow path that earns less is the shade in the hollow of the hand. */
const SEEN_SCORE_PER_STEP = 0.25;
/** The fate line is finer than the others, and only its narrow part is scored. */
const CLEAR_SCORES: Record<LineName, number> = { heart: 8, head: 8, life: 8, fate: 5 };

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

/** The lines so far, and this one if it is seen beside them. */
function withLine(lines: TracedLine[], name: LineName, evidence: Float32Array): TracedLine[] {
  const corridor = CORRIDORS[name];
  const path = bestPath(corridor, evidence, ceilingsBeside(name, lines));
  if (!path) return lines;
  const { score, start, lanes } = path;
  if (score < Math.max(SEEN_SCORE, SEEN_SCORE_PER_STEP * lanes.length)) return lines;
  const points = smooth(lanes).map((lane, at) => pointAt(corridor.stations[start + at]!, lane));
  return [...lines, { name, score, points, path, clarity: score >= CLEAR_SCORES[name] ? 'clear' : 'faint' }];
}

function worth(lines: TracedLine[]): number {
  const endOf = (name: LineName) => lines.find((line) => line.name === name)?.points.at(-1);
  const [life, fate] = [endOf('life'), endOf('fate')];
  // The two run towards each other, so if they meet end to end they are one crease cut in two.
  const fateWeight = life && fate && distance(life, fate) < 12 ? 0 : FATE_WEIGHT;
  return sum(lines.map(({ name, score }) => (name === 'fate' ? fateWeight * score : score)));
}

/** The lines that the picture shows: of several ways to name its creases, the one that explains most. */
export function traceLines(picture: Picture, chart: Frame): TracedLine[] {
  const relief = reliefOf(picture, chart);
  // The fate line runs up the hollow of the hand, where shade lies too.
  const depthFor = (name: LineName) => (name === 'fate' ? relief.narrowDepth : relief.depth);
  const evidence = new Map(LINE_NAMES.map((name) => [name, evidenceIn(CORRIDORS[name], depthFor(name))]));

  // Orders that begin alike share that work.
  const traced = new Map<string, TracedLine[]>([['', []]]);
  function inOrder(order: LineName[]): TracedLine[] {
    const last = order.at(-1)!;
    const lines =
      traced.get(order.join()) ?? withLine(inOrder(order.slice(0, -1)), last, evidence.get(last)!);
    traced.set(order.join(), lines);
    return lines;
  }

  const named = ORDERS.map(inOrder).reduce((best, lines) => (worth(lines) > worth(best) ? lines : best));
  // Every hand has the main lines, but a faint fate line may be only a JPEG's noise.
  return named.filter(({ name, clarity }) => name !== 'fate' || clarity === 'clear');
}
