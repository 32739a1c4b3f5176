import { centroid } from '../geometry';
import { softView, type Planes } from '../planes';
import { cropAround, type Crop } from './crop';
import type { Landmarks } from './joints';
import { sightHand, type View } from './landmarker';
import type { HandModels } from './models';

/** How the crop of each look differs from the usual one. */
const LOOKS = [
  { turn: 0.25, zoom: 0.95, mirrored: false },
  { turn: 0, zoom: 1, mirrored: true },
  { turn: -0.25, zoom: 1.05, mirrored: false },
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

/**
 * Copies of a photo that fall either side of a grid line get different measures, and the search's points are
 * noisy enough for that. A soft glance from a grid twice as coarse places the crop more steadily.
 */
async function steadyCrop(models: HandModels, view: View, found: Landmarks) {
  const rough = onGrid(cropAround(found), 2);
  const glance = await sightHand(models.roughLandmarks, view, rough);
  return onGrid(cropAround(glance.presence >= SURE_PRESENCE ? glance.landmarks : found));
}

/** The mean of several looks at a hand that has been found, which is steadier than any one of them. */
export async function steadyLandmarks(
  models: HandModels,
  planes: Planes,
  gain: number,
  found: Landmarks,
): Promise<Landmarks> {
  const view: View = (frame, size) => softView(planes, frame, size, gain);
  const { centre, side, angle } = await steadyCrop(models, view, found);
  const looks: Landmarks[] = [];
  for (const { turn, zoom, mirrored } of LOOKS) {
    const crop = { centre, side: side * zoom, angle: angle + turn, mirrored };
    looks.push((await sightHand(models.landmarks, view, crop)).landmarks);
  }
  return found.map((_, joint) => centroid(looks.map((look) => look[joint]!)));
}
