import type { LineName } from '@/core/api/palm';
import { clamp, type Point } from '../geometry';
import { CORRIDORS, type Station } from './corridors';

/**
 * The side of each line, seen the way it runs, on which another lies on every hand: heart above head,
 * head above life, life nearer the thumb than fate. The fate line crosses the other two.
 */
const SIDES: Record<LineName, Partial<Record<LineName, 'left' | 'right'>>> = {
  heart: { head: 'left', life: 'left' },
  head: { heart: 'left', life: 'right' },
  life: { heart: 'left', head: 'left', fate: 'left' },
  fate: { life: 'left' },
};

/** How far, in chart pixels, a crease's evidence spreads to each side. */
const SPREAD = 3.5;
/** Head and life often leave the edge of the palm as one crease, for up to this many stations. */
const SHARED_START = 10;
const WEB_STATIONS = 7;
const WRONG_SIDE = -2;

/** The lanes of a station that a traced line covers, if it passes that station. */
function lanesUnder({ edge, across }: Station, line: readonly Point[]): [number, number] | null {
  for (let index = 1; index < line.length; index++) {
    const a = line[index - 1]!;
    const b = line[index]!;
    const aheadA = (a.x - edge.x) * across.y - (a.y - edge.y) * across.x;
    const aheadB = (b.x - edge.x) * across.y - (b.y - edge.y) * across.x;
    if (aheadA < 0 === aheadB < 0) continue;
    const share = aheadA / (aheadA - aheadB);
    const lane =
      (a.x + share * (b.x - a.x) - edge.x) * across.x + (a.y + share * (b.y - a.y) - edge.y) * across.y;
    const spread = (SPREAD * Math.hypot(b.x - a.x, b.y - a.y)) / Math.abs(aheadA - aheadB);
    return [Math.ceil(lane - spread), Math.ceil(lane + spread)];
  }
  return null;
}

/**
 * The most evidence that each node of a line's corridor may count, given the lines traced so far.
 * One crease cannot be two lines, and a line keeps to its own side of its neighbours.
 */
export function ceilingsBeside(name: LineName, others: readonly { name: LineName; points: Point[] }[]) {
  const { stations, lanes, breakEven } = CORRIDORS[name];
  const ceilings = new Float32Array(stations.length * lanes).fill(Infinity);
  const lower = (station: number, from: number, to: number, ceiling: number) => {
    const end = station * lanes + clamp(to, 0, lanes);
    for (let node = station * lanes + clamp(from, 0, lanes); node < end; node++) {
      ceilings[node] = Math.min(ceilings[node]!, ceiling);
    }
  };

  // Folds from the web of the thumb are often deeper than the start of the life line, and must not lure it.
  if (name === 'life') ceilings.fill(breakEven + 0.25, 0, WEB_STATIONS * lanes);

  for (const other of others) {
    const side = SIDES[name][other.name];
    const mayShare = [name, other.name].every((line) => line === 'head' || line === 'life');
    stations.forEach((station, index) => {
      const covered = lanesUnder(station, other.points);
      if (!covered) return;
      const shared = mayShare && index < SHARED_START;
      lower(index, ...covered, shared ? breakEven + 0.25 : side ? 0.8 : breakEven - 0.1);
      if (side === 'left') lower(index, 0, covered[0], WRONG_SIDE);
      if (side === 'right') lower(index, covered[1], lanes, WRONG_SIDE);
    });
  }
  return ceilings;
}
