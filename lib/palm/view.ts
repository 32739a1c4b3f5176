import type { PalmPoint } from '@/core/api/palm';

export interface Size {
  width: number;
  height: number;
}

const MARGIN = 0.08;

/** The part of a photo, in the stage's shape, that shows all of `points` and as little else as it can. */
export function viewOf(points: readonly PalmPoint[], photo: Size, stage: Size): PalmPoint & Size {
  function span(values: number[], limit: number) {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(1, MARGIN * (most - least));
    const [from, to] = [Math.max(0, least - margin), Math.min(limit, most + margin)];
    return { middle: (from + to) / 2, length: to - from, limit };
  }
  const across = span(
    points.map(({ x }) => x),
    photo.width,
  );
  const down = span(
    points.map(({ y }) => y),
    photo.height,
  );
  const scale = Math.max(across.length / stage.width, down.length / stage.height);

  // The view slides to stay on the photo; where it is the larger, the photo sits in its middle.
  const start = ({ middle, limit }: typeof across, length: number) =>
    length > limit ? (limit - length) / 2 : Math.min(Math.max(0, middle - length / 2), limit - length);
  const [width, height] = [stage.width * scale, stage.height * scale];
  return { x: start(across, width), y: start(down, height), width, height };
}
