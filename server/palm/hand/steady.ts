import { centroid } from '../geometry';
import { blur } from '../lines/blur';
import { exposure, resampleFinely, type Picture } from '../picture';
import { cropAround, type Crop } from './crop';
import type { Landmarks } from './joints';
import { sightHand } from './landmarker';
import type { HandModels } from './models';

/** How the crop of each look differs from the usual one. */
const LOOKS = [
  { turn: 0.08, zoom: 0.98, mirrored: false },
  { turn: -0.08, zoom: 0.98, mirrored: true },
  { turn: -0.08, zoom: 1.08, mirrored: false },
  { turn: 0.08, zoom: 1.08, mirrored: true },
];

/** The rough model's points are not trusted when it is less sure than this that it sees a hand. */
const SURE_PRESENCE = 0.8;

const snap = (value: number, step: number) => step * Math.round(value / step);
const snapRatio = (value: number, step: number) => Math.exp(snap(Math.log(value), step));

/**
 * A crop that shifts by part of a pixel moves the model's points more than a JPEG's noise does.
 * On a coarse grid, two copies of a photo nearly always get the very same crop.
 */
function onGrid({ centre, side, angle }: Crop, coarseness = 1): Crop {
  const snapped = snapRatio(side, 0.12 * coarseness);
  const cell = 0.06 * coarseness * snapped;
  return {
    centre: { x: snap(centre.x, cell), y: snap(centre.y, cell) },
    side: snapped,
    angle: snap(angle, (coarseness * Math.PI) / 16),
  };
}

/** Leaves out the finest detail, and more of it in colour, which is what a JPEG keeps worst. */
const resampleSoftly: typeof resampleFinely = (...view) => {
  const rgb = resampleFinely(...view);
  const light = new Float32Array(rgb.length / 3).map(
    (_, at) => 0.299 * rgb[3 * at]! + 0.587 * rgb[3 * at + 1]! + 0.114 * rgb[3 * at + 2]!,
  );
  const softLight = blur(light, 0.8);
  for (const channel of [0, 1, 2]) {
    const tint = light.map((value, at) => rgb[3 * at + channel]! - value);
    blur(tint, 2.5).forEach((value, at) => (rgb[3 * at + channel] = softLight[at]! + value));
  }
  return rgb;
};

/**
 * Copies of a photo that fall either side of a grid line get different measures, and the search's points are
 * noisy enough for that. A soft glance from a grid twice as coarse places the crop more steadily.
 */
async function steadyCrop(models: HandModels, picture: Picture, gain: number, found: Landmarks) {
  const rough = onGrid(cropAround(found), 2);
  const glance = await sightHand(models.roughLandmarks, picture, gain, rough, resampleSoftly);
  return onGrid(cropAround(glance.presence >= SURE_PRESENCE ? glance.landmarks : found));
}

/** The mean of several looks at a hand that has been found, which is steadier than any one of them. */
export async function steadyLandmarks(
  models: HandModels,
  picture: Picture,
  found: Landmarks,
): Promise<Landmarks> {
  const gain = snapRatio(255 * exposure(picture), 0.3) / 255;
  const { centre, side, angle } = await steadyCrop(models, picture, gain, found);
  const looks: Landmarks[] = [];
  for (const { turn, zoom, mirrored } of LOOKS) {
    const crop = { centre, side: side * zoom, angle: angle + turn, mirrored };
    looks.push((await sightHand(models.landmarks, picture, gain, crop, resampleSoftly)).landmarks);
  }
  return found.map((_, joint) => centroid(looks.map((look) => look[joint]!)));
}
