export interface Gradient {
  /** A linear one runs from the shape's top to its foot. */
  kind: 'linear' | 'radial';
  stops: readonly { offset: number; colour: string; opacity?: number }[];
}

/** The numbers of SVG's `matrix()`. Written as text, a phone would have to parse them for every path. */
export type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

/** One SVG path. It has no fill unless given one, and its strokes have round ends and corners. */
export interface Shape {
  d: string;
  fill?: string | Gradient;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: Matrix;
}

/** A picture as plain data, so that screens, shared cards, widgets and printouts draw the same one. */
export interface Drawing {
  width: number;
  height: number;
  shapes: readonly Shape[];
}

export interface Placement {
  x?: number;
  y?: number;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  /** Where the height scales differently from the width. */
  scaleY?: number;
}

export function matrixOf({ x = 0, y = 0, turn = 0, scale = 1, scaleY = scale }: Placement): Matrix {
  const cos = Math.cos((turn * Math.PI) / 180);
  const sin = Math.sin((turn * Math.PI) / 180);
  return [cos * scale, sin * scale, -sin * scaleY, cos * scaleY, x, y];
}

/** `inner` first, then `outer`. */
const combined = (outer: Matrix, inner: Matrix): Matrix => [
  outer[0] * inner[0] + outer[2] * inner[1],
  outer[1] * inner[0] + outer[3] * inner[1],
  outer[0] * inner[2] + outer[2] * inner[3],
  outer[1] * inner[2] + outer[3] * inner[3],
  ...moved(outer, inner[4], inner[5]),
];

export const moved = (by: Matrix, x: number, y: number): [x: number, y: number] => [
  by[0] * x + by[2] * y + by[4],
  by[1] * x + by[3] * y + by[5],
];

/** A turn of so many degrees about a point. */
export const turned = (turn: number, x: number, y: number) =>
  combined(matrixOf({ x, y, turn }), matrixOf({ x: -x, y: -y }));

/** Moves shapes into a larger drawing. */
export function placed(shapes: readonly Shape[], placement: Placement): Shape[] {
  const move = matrixOf(placement);
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? combined(move, shape.transform) : move,
  }));
}
