import { fitFrame, type Frame } from '../geometry';
import type { Landmarks } from '../hand/joints';

/**
 * Lines are traced on the chart: a square in which every palm has the same size and place, with the
 * fingers up and the thumb on the left.
 */
export const CHART = 256;

/** Where the base of the thumb and the four knuckles lie on the chart. The wrist wanders too much to pin it. */
const PINS = [
  { landmark: 1, x: 52, y: 197 },
  { landmark: 5, x: 73, y: 47 },
  { landmark: 9, x: 116, y: 44 },
  { landmark: 13, x: 154, y: 56 },
  { landmark: 17, x: 189, y: 80 },
];

/** Places the chart on the picture. The fit mirrors a right hand by itself. */
export function chartFrame(landmarks: Landmarks): Frame {
  return fitFrame(
    PINS,
    PINS.map(({ landmark }) => landmarks[landmark]!),
  );
}
