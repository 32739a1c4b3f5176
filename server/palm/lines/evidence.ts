import { MAX_SWERVE, PROBES, SWERVES, type Corridor } from './corridors';
import { DIRECTIONS, FLAT, type Relief } from './relief';

// The loops here are plain, since V8 would compile a callback afresh for every photo.

/** How much each step of a corridor looks like a piece of a crease: about 1 on bare skin, and 4 at most. */
export function valleysIn({ probes }: Corridor, { depths }: Relief): Float32Array {
  const each = PROBES;
  const evidence = new Float32Array(probes.length / each);
  for (let at = 0; at < probes.length; at++)
    evidence[(at / each) | 0]! += Math.sqrt(depths[probes[at]!]!) / each;
  return evidence;
}

/** The mean of a square of the chart along each step, or NaN for a step that runs the wrong way. */
function alongSteps({ probes }: Corridor, square: Float32Array): Float32Array {
  const [each, directions, flat] = [PROBES, DIRECTIONS, FLAT];
  const means = new Float32Array(probes.length / each);
  for (let at = 0; at < probes.length; at++) {
    const probe = probes[at]!;
    means[(at / each) | 0]! += probe === flat ? NaN : square[(probe / directions) | 0]! / each;
  }
  return means;
}

/** The height along each step and straight on past both its ends. Over that length the skin's specks cancel out. */
function levelsIn(corridor: Corridor, heights: Float32Array): Float32Array {
  const [{ lanes }, swerves, maxSwerve] = [corridor, SWERVES, MAX_SWERVE];
  const along = alongSteps(corridor, heights);
  const levels = new Float32Array(along.length).fill(NaN);
  for (let step = 0; step < along.length; step++) {
    const lane = Math.floor(step / swerves) % lanes;
    const swerve = (step % swerves) - maxSwerve;
    const ahead = (lanes + swerve) * swerves;
    const room = Math.min(lane, lanes - 1 - lane);
    if (Math.abs(swerve) > room || step < ahead || step + ahead >= along.length) continue;
    levels[step] = (along[step - ahead]! + 2 * along[step]! + along[step + ahead]!) / 4;
  }
  return levels;
}

/** The skin is level again this many lanes to each side of a crease. */
const BANK = 4;
/** The evidence of no furrow, and of the deepest. */
const [LEAST, MOST] = [0.4, 2.7];
/** A furrow of this many grains lies halfway between them. */
const HALFWAY = 1.6;

/**
 * As `valleysIn`, but of narrow valleys alone. A shadow's edge has only one bank, and the shade in a hollow
 * goes on lightening beyond its banks.
 */
export function furrowsIn(corridor: Corridor, { heights, skin, grain }: Relief): Float32Array {
  const [{ lanes }, swerves] = [corridor, SWERVES];
  const bank = BANK * swerves;
  const onSkin = alongSteps(corridor, skin);
  const levels = levelsIn(corridor, heights);
  const evidence = new Float32Array(levels.length).fill(LEAST);
  for (let step = 0; step < levels.length; step++) {
    const lane = Math.floor(step / swerves) % lanes;
    if (Math.min(lane, lanes - 1 - lane) < 2 * BANK) continue;
    const left = levels[step - bank]!;
    const right = levels[step + bank]!;
    const riseBeyond = (levels[step - 2 * bank]! - left + levels[step + 2 * bank]! - right) / 2;
    const depth = (onSkin[step]! * (Math.min(left, right) - levels[step]! - Math.max(0, riseBeyond))) / grain;
    if (depth > 0) evidence[step] = LEAST + ((MOST - LEAST) * depth) / (depth + HALFWAY);
  }
  return evidence;
}
