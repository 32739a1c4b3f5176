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

/** The summed weight of all the paths through each node, by the forward-backward algorithm. */
function weightsThrough({ lanes, lastStart, firstEnd }: Corridor, gains: Float32Array): Float64Array {
  const [swerves, maxSwerve, maxTurn] = [SWERVES, MAX_SWERVE, MAX_TURN];
  const nodes = gains.length / swerves;
  // The paths that end with each step, and those that go on from it.
  const arriving = new Float64Array(gains.length);
  const leaving = new Float64Array(gains.length).fill(1, firstEnd * lanes * swerves);
  const through = new Float64Array(nodes);

  function visit(node: number, forwards: boolean) {
    const lane = node % lanes;
    const widest = Math.min(maxSwerve, lane);
    for (let swerve = Math.max(-maxSwerve, lane - lanes + 1); swerve <= widest; swerve++) {
      const step = node * swerves + maxSwerve + swerve;
      const straight = step - (lanes + swerve) * swerves;
      const earned = Math.exp(gains[step]!);
      if (forwards && node < (lastStart + 1) * lanes) arriving[step] = earned;
      const sharpest = Math.min(maxTurn, maxSwerve - swerve);
      for (let turn = Math.max(-maxTurn, -maxSwerve - swerve); turn <= sharpest; turn++) {
        const link = TURN_WEIGHTS[turn + maxTurn]! * earned;
        if (forwards) arriving[step]! += link * arriving[straight + turn]!;
        else leaving[straight + turn]! += link * leaving[step]!;
      }
      if (!forwards) through[node]! += arriving[step]! * leaving[step]!;
    }
  }

  for (let node = lanes; node < nodes; node++) visit(node, true);
  for (let node = nodes - 1; node >= lanes; node--) visit(node, false);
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
