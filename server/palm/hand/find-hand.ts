import type { Hand, NoHandReason } from '@/core/api/palm';
import { cross, distance, mean, minus, place } from '../geometry';
import { exposure, resample, type Picture } from '../picture';
import { cropAround, frameOf, type Crop } from './crop';
import { detectHands } from './detector';
import { FINGERS, jointsOf, LANDMARK_LABELS, palmLength, WRIST, type Landmarks } from './joints';
import type { Model } from './litert';
import type { HandModels } from './models';

const SIZE = 224;

/** The detector's views, as zoom and angle. It misses a palm that fills its input, hence the wide ones. */
const VIEWS = [
  [1, 0],
  [1.7, 0],
  [1.3, Math.PI],
  [2.6, 0],
] as const;

interface Sighting {
  landmarks: Landmarks;
  presence: number;
  /** The chance that this is a right hand. */
  right: number;
}

export interface OpenPalm {
  hand: Hand;
  landmarks: Landmarks;
}

async function look(model: Model, picture: Picture, gain: number, crop: Crop): Promise<Sighting> {
  const frame = frameOf(crop, SIZE);
  const [xyz, presence, right] = await model(resample(picture, frame, { size: SIZE, gain, outside: 'edge' }));
  return {
    landmarks: LANDMARK_LABELS.map((_, at) => place(frame, { x: xyz![at * 3]!, y: xyz![at * 3 + 1]! })),
    presence: presence![0]!,
    right: right![0]!,
  };
}

/** How far the landmarks moved between two looks, in palm lengths. */
function drift(before: Sighting, after: Sighting): number {
  const moves = after.landmarks.map((point, index) => distance(point, before.landmarks[index]!));
  return mean(moves) / palmLength(after.landmarks);
}

/**
 * Crops around what the last look saw, and looks again: a real hand stays put, and a false one wanders.
 * The rough model aims until it is sure; the full model has the last word.
 */
async function settle(models: HandModels, picture: Picture, gain: number, crop: Crop) {
  let last = await look(models.roughLandmarks, picture, gain, crop);
  for (let round = 0; round < 4 && last.presence >= 0.4; round++) {
    const aimed = last.presence >= 0.96 || round > 0;
    const model = aimed ? models.landmarks : models.roughLandmarks;
    const next = await look(model, picture, gain, cropAround(last.landmarks));
    if (aimed && next.presence >= 0.8 && drift(last, next) <= 0.08) return next;
    last = next;
  }
  return null;
}

function judge({ landmarks, right }: Sighting): OpenPalm | NoHandReason {
  const wrist = landmarks[WRIST]!;
  const curled = FINGERS.some((finger) => {
    const [, middleJoint, , tip] = jointsOf(landmarks, finger);
    return distance(tip, wrist) < 1.1 * distance(middleJoint, wrist);
  });
  if (curled) return 'closed-hand';

  // A right palm and the back of a left hand have one outline; the model tells which hand it is.
  const [[index], [little]] = [jointsOf(landmarks, 'index'), jointsOf(landmarks, 'little')];
  const rightIfPalm = cross(minus(index, wrist), minus(little, wrist)) < 0;
  if (rightIfPalm !== right > 0.5) return 'back-of-hand';
  return { hand: rightIfPalm ? 'right' : 'left', landmarks };
}

/** The first open palm in the picture, or why there is none. */
export async function findPalm(models: HandModels, picture: Picture): Promise<OpenPalm | NoHandReason> {
  const gain = exposure(picture);
  const centre = { x: picture.width / 2, y: picture.height / 2 };
  const side = Math.max(picture.width, picture.height);
  let refusal: NoHandReason | undefined;

  async function palmAmong(crops: Crop[]) {
    for (const crop of crops) {
      const sighting = await settle(models, picture, gain, crop);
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
  return palm ?? refusal ?? 'no-hand';
}
