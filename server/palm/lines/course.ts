import { sum, type Point } from '../geometry';
import { MAX_TURN, TURN_COST, type Path } from './best-path';
import { CORRIDORS, MAX_SWERVE, pointAt, SWERVES, type Corridor } from './corridors';
import type { TracedLine } from './trace';

/** Where a line passes one station of its corridor, by all the paths that are nearly as good as the best. */
export interface Waypoint extends Point {
  /** From 1, where the best path passes, towards 0, where only poor ones do. */
  presence: number;
}

/** A path that scores this much less than another counts 1/e as much. */
const SOFTNESS = 2;

/** The score of the best path through each node, from that of the best way to it and the best way on. */
function bestThrough({ lanes, firstEnd }: Corridor, { scores, gains }: Path): Float32Array {
  const onward = new Float32Array(scores.length).fill(-Infinity);
  const through = new Float32Array(scores.length / SWERVES).fill(-Infinity);
  for (let step = scores.length - 1; step >= 0; step--) {
    if (scores[step] === -Infinity) continue;
    const [node, swerve] = [Math.floor(step / SWERVES), (step % SWERVES) - MAX_SWERVE];
    const lane = node % lanes;
    let best = node >= firstEnd * lanes ? 0 : -Infinity;
    const widest = Math.min(swerve + MAX_TURN, MAX_SWERVE, lanes - 1 - lane);
    for (let next = Math.max(swerve - MAX_TURN, -MAX_SWERVE, -lane); next <= widest; next++) {
      const to = (node + lanes + next) * SWERVES + MAX_SWERVE + next;
      if (to < scores.length)
        best = Math.max(best, onward[to]! + gains[to]! - TURN_COST * (next - swerve) ** 2);
    }
    onward[step] = best;
    through[node] = Math.max(through[node]!, scores[step]! + best);
  }
  return through;
}

/**
 * The course on which a line is measured. The single best path jumps when a speck tips the balance between
 * two near equals; a weighted mean of all the good ones moves only a little.
 */
export function courseOf({ name, path }: TracedLine): Waypoint[] {
  const corridor = CORRIDORS[name];
  const { stations, lanes } = corridor;
  const through = bestThrough(corridor, path);
  const weigh = (score: number) => Math.exp((score - path.score) / SOFTNESS);

  return stations.flatMap((station, at) => {
    const weights = Array.from(through.subarray(at * lanes, (at + 1) * lanes), weigh);
    const total = sum(weights);
    if (total === 0) return [];
    const middle = sum(weights.map((weight, lane) => weight * lane)) / total;
    return {
      ...pointAt(station, middle),
      presence: Math.max(...weights),
    };
  });
}
