import { MAX_SWERVE, SWERVES, type Corridor } from './corridors';

/** The evidence at which a step neither earns nor costs. */
export const BREAK_EVEN = 1.5;
const SWERVE_COST = 0.03;
const TURN_COST = 0.25;
const OFF_CENTRE_COST = 0.3;

export interface Path {
  score: number;
  /** The station of its first lane. */
  start: number;
  lanes: number[];
  /** The evidence of each step. */
  evidence: number[];
}

/**
 * The smooth path that gathers the most evidence, by dynamic programming. It starts and ends where
 * the evidence does. `ceilings` caps what each node may count.
 */
export function bestPath(corridor: Corridor, evidence: Float32Array, ceilings: Float32Array): Path {
  const { lanes, stations, lastStart, firstEnd } = corridor;
  const [swerves, maxSwerve] = [SWERVES, MAX_SWERVE];
  const scores = new Float32Array(evidence.length).fill(-Infinity);
  const previous = new Int32Array(evidence.length);
  let score = -Infinity;
  let last = -1;

  for (let station = 1; station < stations.length; station++) {
    const fresh = station <= lastStart ? 0 : -Infinity;
    for (let lane = 0, node = station * lanes; lane < lanes; lane++, node++) {
      const offCentre = (2 * lane) / (lanes - 1) - 1;
      const cost = BREAK_EVEN + OFF_CENTRE_COST * offCentre * offCentre;
      const widest = Math.min(maxSwerve, lane);
      for (let swerve = Math.max(-maxSwerve, lane - lanes + 1); swerve <= widest; swerve++) {
        const step = node * swerves + maxSwerve + swerve;
        const straight = step - (lanes + swerve) * swerves;
        let best = scores[straight]!;
        let from = straight;
        if (swerve > -maxSwerve && scores[straight - 1]! - TURN_COST > best) {
          from = straight - 1;
          best = scores[from]! - TURN_COST;
        }
        if (swerve < maxSwerve && scores[straight + 1]! - TURN_COST > best) {
          from = straight + 1;
          best = scores[from]! - TURN_COST;
        }
        if (fresh > best) {
          from = -1;
          best = fresh;
        }
        best += Math.min(evidence[step]!, ceilings[node]!) - cost - SWERVE_COST * swerve * swerve;
        scores[step] = best;
        previous[step] = from;
        if (best > score && station >= firstEnd) {
          score = best;
          last = step;
        }
      }
    }
  }

  const steps: number[] = [];
  for (let step = last; step >= 0; step = previous[step]!) steps.unshift(step);
  return {
    score,
    start: Math.floor(steps[0]! / swerves / lanes),
    lanes: steps.map((step) => Math.floor(step / swerves) % lanes),
    evidence: steps.map((step) => evidence[step]!),
  };
}
