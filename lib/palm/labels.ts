import type { PalmPoint } from '@/core/api/palm';
import type { Size } from './view';

export const LABEL: Size = { width: 50, height: 20 };

const GAP = 3;

/** The centre of a label that touches `point` from the side that `away` points to. */
function beside(point: PalmPoint, away: PalmPoint): PalmPoint {
  const reach = Math.max(
    Math.abs(away.x) / (LABEL.width / 2 + GAP),
    Math.abs(away.y) / (LABEL.height / 2 + GAP),
  );
  return reach === 0 ? point : { x: point.x + away.x / reach, y: point.y + away.y / reach };
}

/** Past either end of a line, then to each side of it. */
function placesAlong(line: readonly PalmPoint[]): PalmPoint[] {
  const at = (share: number) => line[Math.round(share * (line.length - 1))]!;
  const way = (from: number, to: number) => ({ x: at(to).x - at(from).x, y: at(to).y - at(from).y });
  const sides = [1, 0.75, 0.5, 0.25].flatMap((share) => {
    const { x, y } = way(share - 0.25, share);
    return [beside(at(share), { x: -y, y: x }), beside(at(share), { x: y, y: -x })];
  });
  return [beside(at(1), way(0.75, 1)), beside(at(0), way(0.25, 0)), ...sides];
}

/** A centre for each line's label: on the stage, off the other labels, and hiding as little line as it can. */
export function placeLabels(lines: readonly (readonly PalmPoint[])[], stage: Size): PalmPoint[] {
  const within = (value: number, side: keyof Size) =>
    Math.min(Math.max(value, LABEL[side] / 2 + GAP), stage[side] - LABEL[side] / 2 - GAP);
  const near = (centre: PalmPoint, points: readonly PalmPoint[], labels: number) =>
    points.filter(
      ({ x, y }) =>
        Math.abs(x - centre.x) < labels * LABEL.width && Math.abs(y - centre.y) < labels * LABEL.height,
    ).length;

  const placed: PalmPoint[] = [];
  const cost = (centre: PalmPoint) => 100 * near(centre, placed, 1) + near(centre, lines.flat(), 0.5);
  for (const line of lines) {
    const places = placesAlong(line).map(({ x, y }) => ({ x: within(x, 'width'), y: within(y, 'height') }));
    placed.push(places.reduce((best, place) => (cost(place) < cost(best) ? place : best)));
  }
  return placed;
}
