import { readFileSync } from 'node:fs';
import { startLiteRt, type Model } from './litert';

export interface HandModels {
  detector: Model;
  /** Half the cost of `landmarks`, and good enough to aim it. */
  roughLandmarks: Model;
  landmarks: Model;
}

/** Where palm_detection_lite.tflite lies in the packed assets, as their loader script lists it. */
const DETECTOR_BYTES = [2_341_291, 4_326_731];

const weights = (file: string) => readFileSync(require.resolve(`@mediapipe/hands/${file}`));

export async function loadHandModels(): Promise<HandModels> {
  const load = await startLiteRt();
  return {
    detector: await load(weights('hands_solution_packed_assets.data').subarray(...DETECTOR_BYTES)),
    roughLandmarks: await load(weights('hand_landmark_lite.tflite')),
    landmarks: await load(weights('hand_landmark_full.tflite')),
  };
}
