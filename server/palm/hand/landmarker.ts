import { place, type Frame } from '../geometry';
import { frameOf, type Crop } from './crop';
import { handIfPalm, LANDMARK_LABELS, type Landmarks } from './joints';
import type { Model } from './litert';

const SIZE = 224;

export interface Sighting {
  landmarks: Landmarks;
  /** The chance that the crop holds a hand. */
  presence: number;
  /** The chance that the hand shows its palm. */
  palmChance: number;
}

/** Makes a model's input from the part of the photo that a frame places. */
export type View = (frame: Frame, size: number) => Float32Array<ArrayBuffer>;

export async function sightHand(model: Model, view: View, crop: Crop): Promise<Sighting> {
  const frame = frameOf(crop, SIZE);
  const [xyz, presence, handedness] = await model(view(frame, SIZE));
  const inCrop = LANDMARK_LABELS.map((_, at) => ({ x: xyz![at * 3]!, y: xyz![at * 3 + 1]! }));
  const rightChance = handedness![0]!;
  return {
    landmarks: inCrop.map((point) => place(frame, point)),
    presence: presence![0]!,
    palmChance: handIfPalm(inCrop) === 'right' ? rightChance : 1 - rightChance,
  };
}
