import type { Hand } from '@/core/api/palm';
import { cross, distance, minus, type Point } from '../geometry';

export const WRIST = 0;

/** Each digit's four landmarks, from its base to its tip, as MediaPipe numbers them. */
export const DIGITS = {
  thumb: [1, 2, 3, 4],
  index: [5, 6, 7, 8],
  middle: [9, 10, 11, 12],
  ring: [13, 14, 15, 16],
  little: [17, 18, 19, 20],
} as const;
export type Digit = keyof typeof DIGITS;

export const FINGERS = ['index', 'middle', 'ring', 'little'] as const;

export const LANDMARK_LABELS = [
  'wrist',
  ...['cmc', 'mcp', 'ip', 'tip'].map((joint) => `thumb_${joint}`),
  ...FINGERS.flatMap((finger) => ['mcp', 'pip', 'dip', 'tip'].map((joint) => `${finger}_${joint}`)),
];

/** The 21 landmarks, in pixels of the picture. */
export type Landmarks = readonly Point[];

export function jointsOf(landmarks: Landmarks, digit: Digit) {
  return DIGITS[digit].map((index) => landmarks[index]) as [Point, Point, Point, Point];
}

/** From the wrist to the middle finger's knuckle. */
export function palmLength(landmarks: Landmarks): number {
  return distance(landmarks[WRIST]!, landmarks[DIGITS.middle[0]]!);
}

/** A right palm and the back of a left hand have the same landmarks. */
export function handIfPalm(landmarks: Landmarks): Hand {
  const toKnuckle = (finger: Digit) => minus(jointsOf(landmarks, finger)[0], landmarks[WRIST]!);
  return cross(toKnuckle('index'), toKnuckle('little')) < 0 ? 'right' : 'left';
}
