import { GeoVector, MakeTime, Vector, type Body } from 'astronomy-engine';
import type { Instant, Interval } from '../dates/types';

/** Where a body is at each moment, seen from the Earth's centre. */
export type Path = (at: Instant) => Vector;

export const exactPath =
  (body: Body): Path =>
  (at) =>
    GeoVector(body, new Date(at), true);

/**
 * The curve through four evenly spaced places, by Lagrange's formula. Over a day even the Moon keeps within a
 * second of arc or two, so a search can ask it dozens of times for the price of those four.
 */
export function pathDuring(body: Body, { start, end }: Interval): Path {
  const step = (end - start) / 3;
  const placeAfter = (steps: number) => GeoVector(body, new Date(start + steps * step), true);
  const [a, b, c, d] = [placeAfter(0), placeAfter(1), placeAfter(2), placeAfter(3)];
  return (at) => {
    const n = (at - start) / step;
    const along = (axis: 'x' | 'y' | 'z') =>
      ((n - 1) * (n - 2) * (n * d[axis] - (n - 3) * a[axis])) / 6 +
      (n * (n - 3) * ((n - 2) * b[axis] - (n - 1) * c[axis])) / 2;
    return new Vector(along('x'), along('y'), along('z'), MakeTime(new Date(at)));
  };
}
