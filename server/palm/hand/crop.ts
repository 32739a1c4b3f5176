import { centroid, dot, place, type Frame, type Point } from '../geometry';
import { WRIST, type Landmarks } from './joints';

/** A square of the picture, turned clockwise by `angle` radians. */
export interface Crop {
  centre: Point;
  side: number;
  angle: number;
  mirrored?: boolean;
}

function axes(angle: number, step: number) {
  const [cos, sin] = [step * Math.cos(angle), step * Math.sin(angle)];
  return { right: { x: cos, y: sin }, down: { x: -sin, y: cos } };
}

/** Places the pixels of a model's input, `size` on a side, in the picture. */
export function frameOf({ centre, side, angle, mirrored }: Crop, size: number): Frame {
  const { right, down } = axes(angle, side / size);
  const centred = { origin: centre, right: mirrored ? { x: -right.x, y: -right.y } : right, down };
  return { ...centred, origin: place(centred, { x: -size / 2, y: -size / 2 }) };
}

/** The angle of the crop in which the knuckles are straight above the wrist. */
export function uprightAngle(wrist: Point, knuckles: Point): number {
  return Math.atan2(knuckles.x - wrist.x, wrist.y - knuckles.y);
}

const KNUCKLES = [5, 9, 9, 13];
const STEADY_POINTS = [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18];

/** The crop that the landmark models were trained on: upright, and twice the size of the palm. */
export function cropAround(landmarks: Landmarks): Crop {
  const angle = uprightAngle(landmarks[WRIST]!, centroid(KNUCKLES.map((index) => landmarks[index]!)));
  const turned = { origin: { x: 0, y: 0 }, ...axes(angle, 1) };
  const extent = (axis: Point) => {
    const along = STEADY_POINTS.map((index) => dot(landmarks[index]!, axis));
    const [low, high] = [Math.min(...along), Math.max(...along)];
    return { middle: (low + high) / 2, length: high - low };
  };
  const [across, up] = [extent(turned.right), extent(turned.down)];
  return {
    centre: place(turned, { x: across.middle, y: up.middle - 0.1 * up.length }),
    side: 2 * Math.max(across.length, up.length),
    angle,
  };
}
