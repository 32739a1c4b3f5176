import { MAX_SWERVE, SWERVES, type Corridor } from './corridors';

const SWERVE_COST = 0.01;
export const TURN_COST = 0.15;
export const MAX_TURN = 3;
const OFF_CENTRE_COST = 0.3;
/** A path this far in debt is given up, so a crease that starts too late cannot be padded out to fit. */
const MOST_DEBT = 2;

export interface Path {
  score: number;
  /** The station of its first lane. */
  start: number;
  lanes: number[];
  /** What each step of the corridor earns. */
  gains: Float32Array;
}

/**
 * The smooth path that gathers the most evidence, by dynamic programming. It starts and ends where
 * the evidence does. `ceilings` caps what each node may count.
 */
export function bestPath(corridor: Corridor, evidence: Float32Array, ceilings: Float32Array): Path | null {
  const { lanes, stations, lastStart, firstEnd, breakEven } = corridor;
  const [swerves, maxSwerve] = [SWERVES, MAX_SWERVE];
  const scores = new Float32Array(evidence.length).fill(-Infinity);
  const gains = new Float32Array(evidence.length);
  const previous = new Int32Array(evidence.length);
  let score = -Infinity;
  let last = -1;

  for (let station = 1; station < stations.length; station++) {
    const fresh = station <= lastStart ? 0 : -Infinity;
    for (let lane = 0, node = station * lanes; lane < lanes; lane++, node++) {
      const offCentre = (2 * lane) / (lanes - 1) - 1;
      const cost = breakEven + OFF_CENTRE_COST * offCentre * offCentre;
      const widest = Math.min(maxSwerve, lane);
      for (let swerve = Math.max(-maxSwerve, lane - lanes + 1); swerve <= widest; swerve++) {
        const step = node * swerves + maxSwerve + swerve;
        const straight = step - (lanes + swerve) * swerves;
        let best = fresh;
        let from = -1;
        const sharpest = Math.min(MAX_TURN, maxSwerve - swerve);
        for (let turn = Math.max(-MAX_TURN, -maxSwerve - swerve); turn <= sharpest; turn++) {
          const carried = scores[straight + turn]! - TURN_COST * turn * turn;
          if (carried > best) {
            best = carried;
            from = straight + turn;
          }
        }
        gains[step] = Math.min(evidence[step]!, ceilings[node]!) - cost - SWERVE_COST * swerve * swerve;
        best += gains[step]!;
        if (best < -MOST_DEBT) continue;
        scores[step] = best;
        previous[step] = from;
        if (best > score && station >= firstEnd) {
          score = best;
          last = step;
        }
      }
    }
  }

  if (last < 0) return null;
  const steps: number[] = [];
  for (let step = last; step >= 0; step = previous[step]!) steps.unshift(step);
  const nodes = steps.map((step) => Math.floor(step / swerves));
  nodes.unshift(nodes[0]! - lanes - ((steps[0]! % swerves) - maxSwerve));
  const start = Math.floor(nodes[0]! / lanes);
  return { score, start, lanes: nodes.map((node) => node % lanes), gains };
}
