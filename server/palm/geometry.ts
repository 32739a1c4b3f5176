export interface Point {
  x: number;
  y: number;
}

/** An affine map: where the origin goes, and where one step right and one step down go from there. */
export interface Frame {
  origin: Point;
  right: Point;
  down: Point;
}

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
export const dot = (a: Point, b: Point) => a.x * b.x + a.y * b.y;
export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]) => sum(values) / values.length;
export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export function centroid(points: readonly Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

export function pathLength(points: readonly Point[]): number {
  return sum(points.slice(1).map((point, index) => distance(point, points[index]!)));
}

export function place({ origin, right, down }: Frame, { x, y }: Point): Point {
  return { x: origin.x + x * right.x + y * down.x, y: origin.y + x * right.y + y * down.y };
}

/** The frame that places each point of `from` nearest to its partner in `to`, by least squares. */
export function fitFrame(from: readonly Point[], to: readonly Point[]): Frame {
  const middle = centroid(from);
  const offsets = from.map((point) => minus(point, middle));
  const moment = (a: keyof Point, points: readonly Point[], b: keyof Point) =>
    sum(offsets.map((offset, index) => offset[a] * points[index]![b]));
  const [xx, xy, yy] = [moment('x', offsets, 'x'), moment('x', offsets, 'y'), moment('y', offsets, 'y')];
  const solve = (axis: keyof Point) => {
    const [withX, withY] = [moment('x', to, axis), moment('y', to, axis)];
    const right = (withX * yy - withY * xy) / (xx * yy - xy * xy);
    const down = (withY * xx - withX * xy) / (xx * yy - xy * xy);
    return { right, down, origin: centroid(to)[axis] - right * middle.x - down * middle.y };
  };
  const [x, y] = [solve('x'), solve('y')];
  return {
    origin: { x: x.origin, y: y.origin },
    right: { x: x.right, y: y.right },
    down: { x: x.down, y: y.down },
  };
}
