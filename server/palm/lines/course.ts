import { sum, type Point } from '../geometry';
import { MAX_TURN, TURN_COST } from './best-path';
import { CORRIDORS, MAX_SWERVE, pointAt, SWERVES, type Corridor } from './corridors';
import type { TracedLine } from './trace';

/** Where a line passes one station of its corridor. */
export interface Waypoint extends Point {
  /** Greater where more of the good paths pass, and small beyond the ends of the crease. */
  weight: number;
}

/** A path weighs e to the power of its score. Longer paths are also more in number, which a toll offsets. */
const STEP_TOLL = 0.5;
const TURN_WEIGHTS = Float64Array.from({ length: 2 * MAX_TURN + 1 }, (_, at) =>
  Math.exp(-STEP_TOLL - TURN_COST * (at - MAX_TURN) ** 2),
);

/**
 * One half of the forward-backward algorithm: for each step, the summed weight of the paths that end with it,
 * or of those that go on from it.
 */
function sweep({ lanes, lastStart, firstEnd }: Corridor, earned: Float64Array, forwards: boolean) {
  const [swerves, maxSwerve, maxTurn] = [SWERVES, MAX_SWERVE, MAX_TURN];
  const nodes = earned.length / swerves;
  const weights = new Float64Array(earned.length);
  if (!forwards) weights.fill(1, firstEnd * lanes * swerves);

  for (let done = 0; done < nodes - lanes; done++) {
    const node = forwards ? lanes + done : nodes - 1 - done;
    const lane = node % lanes;
    const widest = Math.min(maxSwerve, lane);
    for (let swerve = Math.max(-maxSwerve, lane - lanes + 1); swerve <= widest; swerve++) {
      const step = node * swerves + maxSwerve + swerve;
      const straight = step - (lanes + swerve) * swerves;
      if (forwards && node < (lastStart + 1) * lanes) weights[step] = earned[step]!;
      const sharpest = Math.min(maxTurn, maxSwerve - swerve);
      for (let turn = Math.max(-maxTurn, -maxSwerve - swerve); turn <= sharpest; turn++) {
        const link = TURN_WEIGHTS[turn + maxTurn]! * earned[step]!;
        if (forwards) weights[step]! += link * weights[straight + turn]!;
        else weights[straight + turn]! += link * weights[step]!;
      }
    }
  }
  return weights;
}

/** The summed weight of all the paths through each node. */
function weightsThrough(corridor: Corridor, gains: Float32Array): Float64Array {
  const swerves = SWERVES;
  const earned = new Float64Array(gains).map(Math.exp);
  const [arriving, leaving] = [sweep(corridor, earned, true), sweep(corridor, earned, false)];
  const through = new Float64Array(gains.length / swerves);
  for (let step = 0; step < gains.length; step++)
    through[(step / swerves) | 0]! += arriving[step]! * leaving[step]!;
  return through;
}

/**
 * The course on which a line is measured. The single best path jumps when a speck tips the balance between
 * two near equals; a weighted mean of all paths moves only a little.
 */
export function courseOf({ name, path }: TracedLine): Waypoint[] {
  const corridor = CORRIDORS[name];
  const { stations, lanes } = corridor;
  const through = weightsThrough(corridor, path.gains);

  return stations.flatMap((station, at) => {
    const weights = Array.from(through.subarray(at * lanes, (at + 1) * lanes));
    const weight = sum(weights);
    if (weight === 0) return [];
    return { ...pointAt(station, sum(weights.map((each, lane) => each * lane)) / weight), weight };
  });
}
