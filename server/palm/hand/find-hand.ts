import type { Hand, NoHandReason } from '@/core/api/palm';
import { distance, mean } from '../geometry';
import { exposure, resample, type Picture } from '../picture';
import { cropAround, type Crop } from './crop';
import { detectHands } from './detector';
import { FINGERS, handIfPalm, jointsOf, palmLength, WRIST, type Landmarks } from './joints';
import { sightHand, type Sighting, type View } from './landmarker';
import type { HandModels } from './models';

/** The detector's views, as zoom and angle. It misses a palm that fills its input, hence the wide ones. */
const VIEWS = [
  [1, 0],
  [1.7, 0],
  [1.3, Math.PI],
  [2.6, 0],
] as const;

export interface OpenPalm {
  hand: Hand;
  landmarks: Landmarks;
}

/** A glance uses the rough landmark model, and a look the full one. */
type Landmarkers = Record<'glance' | 'look', (crop: Crop) => Promise<Sighting>>;

/** How far the landmarks moved between two looks, in palm lengths. */
function drift(before: Sighting, after: Sighting): number {
  const moves = after.landmarks.map((point, index) => distance(point, before.landmarks[index]!));
  return mean(moves) / palmLength(after.landmarks);
}

/** Glances until the hand stands about upright in its crop, or is lost. */
async function aim({ glance }: Landmarkers, crop: Crop): Promise<Sighting> {
  for (let round = 1; ; round++) {
    const sighting = await glance(crop);
    const next = cropAround(sighting.landmarks);
    const aimed = sighting.presence >= 0.9 && Math.cos(next.angle - crop.angle) > 0.7;
    if (aimed || sighting.presence < 0.4 || round === 3) return sighting;
    crop = next;
  }
}

/** Crops around what was last seen, and looks again: a real hand stays put, and a false one wanders. */
async function settle(landmarkers: Landmarkers, crop: Crop): Promise<Sighting | null> {
  const rough = await aim(landmarkers, crop);
  for (let round = 0, last = rough; round < 3 && last.presence >= 0.5; round++) {
    const next = await landmarkers.look(cropAround(last.landmarks));
    if (next.presence >= 0.8 && drift(last, next) <= 0.08) {
      const plainlyPalm = Math.min(rough.palmChance, next.palmChance) > 0.7;
      return plainlyPalm ? next : withSecondOpinions(landmarkers, next);
    }
    last = next;
  }
  return null;
}

/** Either model alone sometimes takes a back for a palm, and the veins of a back trace well as lines. */
async function withSecondOpinions({ glance, look }: Landmarkers, sighting: Sighting): Promise<Sighting> {
  const crop = cropAround(sighting.landmarks);
  const mirror = { ...crop, mirrored: true };
  const opinions = [sighting, await look(mirror), await glance(crop), await glance(mirror)];
  return { ...sighting, palmChance: mean(opinions.map(({ palmChance }) => palmChance)) };
}

function judge({ landmarks, palmChance }: Sighting): OpenPalm | NoHandReason {
  const wrist = landmarks[WRIST]!;
  const curled = FINGERS.some((finger) => {
    const [, middleJoint, , tip] = jointsOf(landmarks, finger);
    return distance(tip, wrist) < 1.1 * distance(middleJoint, wrist);
  });
  if (curled) return 'closed-hand';
  return palmChance > 0.5 ? { hand: handIfPalm(landmarks), landmarks } : 'back-of-hand';
}

/** The first open palm in the picture, or why there is none. */
export async function findPalm(models: HandModels, picture: Picture): Promise<OpenPalm | NoHandReason> {
  const gain = exposure(picture);
  const centre = { x: picture.width / 2, y: picture.height / 2 };
  const side = Math.max(picture.width, picture.height);
  const sharpView: View = (frame, size) => resample(picture, frame, { size, gain, outside: 'edge' });
  const landmarkers: Landmarkers = {
    glance: (crop) => sightHand(models.roughLandmarks, sharpView, crop),
    look: (crop) => sightHand(models.landmarks, sharpView, crop),
  };
  let refusal: NoHandReason | undefined;

  async function palmAmong(crops: Crop[]) {
    for (const crop of crops) {
      const sighting = await settle(landmarkers, crop);
      const verdict = sighting && judge(sighting);
      if (typeof verdict === 'string') refusal ??= verdict;
      else if (verdict) return verdict;
    }
    return null;
  }

  // A photo of a palm is mostly hand, so it usually serves as its own crop and spares the detector.
  let palm = await palmAmong([{ centre, side, angle: 0 }]);
  for (const [zoom, angle] of VIEWS) {
    const view = { centre, side: zoom * side, angle };
    palm ??= await palmAmong(await detectHands(models.detector, picture, gain, view));
    if (palm || refusal) break;
  }
  // The landmark model knows some hands that the detector does not, but only when they are near upright.
  if (!refusal)
    palm ??= await palmAmong([1, 2, 3].map((turns) => ({ centre, side, angle: (turns * Math.PI) / 2 })));
  return palm ?? refusal ?? 'no-hand';
}
