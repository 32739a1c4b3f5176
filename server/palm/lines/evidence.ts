import { CHART } from './chart';
import { MAX_SWERVE, SWERVES, type Corridor } from './corridors';
import type { Relief, ReliefLayer } from './relief';

const SIZE = CHART;

/** Deeper than this counts no more, so that a short gash cannot outweigh a long, fine line. */
const MOST_DEPTH = 16;

/** Raises each step's depth to that of the valley that runs its way in this layer, in skin grains. */
function soundLayer(depths: Float32Array, corridor: Corridor, relief: Relief, layer: ReliefLayer) {
  const { pixels, normals } = corridor;
  const { height, sigma, grain } = layer;
  const [bend, slope, swerves] = [(sigma * sigma) / grain, sigma / grain / 2, SWERVES];

  for (let node = 0; node < pixels.length; node++) {
    const at = pixels[node]!;
    if (!relief.isSkin(at)) continue;
    const above = at - SIZE;
    const below = at + SIZE;
    const xx = bend * (height[at - 1]! + height[at + 1]! - 2 * height[at]!);
    const yy = bend * (height[above]! + height[below]! - 2 * height[at]!);
    const xy =
      (bend / 4) * (height[below + 1]! - height[below - 1]! - height[above + 1]! + height[above - 1]!);
    const slopeX = slope * (height[at + 1]! - height[at - 1]!);
    const slopeY = slope * (height[below]! - height[above]!);

    for (let step = node * swerves; step < (node + 1) * swerves; step++) {
      const x = normals[step * 2]!;
      const y = normals[step * 2 + 1]!;
      const across = x * x * xx + 2 * x * y * xy + y * y * yy;
      // A spot also curves along the step, and a shadow's edge slopes across it. A crease does neither.
      const depth = across - 0.5 * Math.abs(xx + yy - across) - 0.3 * Math.abs(x * slopeX + y * slopeY);
      depths[step] = Math.max(depths[step]!, Math.min(depth, MOST_DEPTH));
    }
  }
}

/** How much each step of a corridor looks like a piece of a crease: about 1 on bare skin, and 4 at most. */
export function evidenceIn(corridor: Corridor, relief: Relief): Float32Array {
  const { lanes, pixels } = corridor;
  const [swerves, maxSwerve] = [SWERVES, MAX_SWERVE];
  const depths = new Float32Array(pixels.length * swerves);
  for (const layer of relief.layers) soundLayer(depths, corridor, relief, layer);

  const evidence = new Float32Array(depths.length);
  for (let node = lanes + maxSwerve; node < pixels.length; node++) {
    for (let swerve = -maxSwerve, step = node * swerves; swerve <= maxSwerve; swerve++, step++) {
      evidence[step] = Math.sqrt((depths[step]! + depths[step - (lanes + swerve) * swerves]!) / 2);
    }
  }
  return evidence;
}
