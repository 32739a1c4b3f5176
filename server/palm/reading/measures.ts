import type { LineName } from '@/core/api/palm';
import { centroid, distance, mean, pathLength, sum, type Point } from '../geometry';
import { DIGITS, FINGERS, jointsOf, type Digit, type Landmarks } from '../hand/joints';
import { courseOf, type Waypoint } from '../lines/course';
import type { TracedLine } from '../lines/trace';

/** The model guesses at joints that are off the photo; such a digit is not measured. */
const isWhole = (digit: Digit, inFrame: readonly boolean[]) =>
  DIGITS[digit].slice(1).every((joint) => inFrame[joint]);

/**
 * Proportions, as percentages. None uses the wrist, which the model places by its crop as much as by the hand.
 * The thumb's angle is left out too: it tells of the pose, not of the hand.
 */
export function measureHand(landmarks: Landmarks, inFrame: readonly boolean[]) {
  const base = (digit: Digit) => jointsOf(landmarks, digit)[0];
  const width = distance(base('index'), base('little'));
  const height = distance(base('thumb'), centroid(FINGERS.map(base)));
  const length = (...digits: Digit[]) =>
    digits.every((digit) => isWhole(digit, inFrame))
      ? mean(digits.map((digit) => pathLength(jointsOf(landmarks, digit))))
      : undefined;
  const percent = (part?: number, whole?: number) => (part && whole ? (100 * part) / whole : undefined);
  const longFingers = length('index', 'middle', 'ring');
  return {
    palmWidth: percent(width, height),
    fingerLength: percent(longFingers, mean([width, height])),
    indexToRing: percent(length('index'), length('ring')),
    littleLength: percent(length('little'), longFingers),
    thumbLength: percent(length('thumb'), longFingers),
  };
}

function weightedPoint(course: readonly Waypoint[], weigh: (point: Waypoint) => number): Point {
  const along = (axis: keyof Point) =>
    sum(course.map((point) => weigh(point) * point[axis])) / sum(course.map(weigh));
  return { x: along('x'), y: along('y') };
}

/** Where a course passes a column or row of the chart, taken over a stretch so that no one point decides. */
function crossing(course: readonly Waypoint[], axis: keyof Point, at: number, stretch = 10): Point {
  return weightedPoint(
    course,
    (point) => point.weight * Math.exp(-(((point[axis] - at) / stretch) ** 2) / 2),
  );
}

/** In degrees, between two columns of the chart. */
function slope(course: readonly Waypoint[], from: number, to: number): number {
  const [a, b] = [crossing(course, 'x', from), crossing(course, 'x', to)];
  return (Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI;
}

/**
 * In chart pixels and degrees. A faint line may be only partly traced, and is not measured. Nor is any
 * line's length: where a crease fades out depends on the JPEG, and people take the life line's for their lifespan.
 */
export function measureLines(lines: readonly TracedLine[]) {
  const clear = (name: LineName) => lines.find((line) => line.name === name && line.clarity === 'clear');
  const [heart, head, life] = (['heart', 'head', 'life'] as const)
    .map(clear)
    .map((line) => line && courseOf(line));
  return {
    heartRise: heart && slope(heart, 115, 150),
    headSlope: head && slope(head, 80, 130),
    headGap: head && heart && crossing(head, 'x', 125).y - crossing(heart, 'x', 125).y,
    lifeArc: life && crossing(life, 'y', 140, 15).x,
    fateScore: clear('fate')?.score,
  };
}

export type HandMeasures = ReturnType<typeof measureHand>;
export type LineMeasures = ReturnType<typeof measureLines>;
export type Measures = HandMeasures & LineMeasures;
