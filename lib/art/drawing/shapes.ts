export interface Gradient {
  /** A linear one runs from the shape's top to its foot. */
  kind: 'linear' | 'radial';
  stops: readonly { offset: number; colour: string; opacity?: number }[];
}

/** One SVG path. It has no fill unless given one, and its strokes have round ends and corners. */
export interface Shape {
  d: string;
  fill?: string | Gradient;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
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

/** Moves shapes into a larger drawing. */
export function placed(
  shapes: readonly Shape[],
  { x = 0, y = 0, turn = 0, scale = 1, scaleY = scale }: Placement,
): Shape[] {
  const move = `translate(${x} ${y}) rotate(${turn}) scale(${scale} ${scaleY})`;
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${move} ${shape.transform}` : move,
  }));
}
