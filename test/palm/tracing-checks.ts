import sharp from 'sharp';
import type { LineName, PalmAnalysis } from '@/core/api/palm';
import { clamp, cross, distance, dot, mean, minus, place, type Point } from '@/server/palm/geometry';
import { palmLength } from '@/server/palm/hand/joints';
import { chartFrame } from '@/server/palm/lines/chart';

type Line = { name: LineName; points: Point[] };

/** The median distance from `points` to the nearest part of `path`. */
export function medianGap(points: readonly Point[], path: readonly Point[]): number {
  const toSegment = (point: Point, a: Point, b: Point) => {
    const t = clamp(dot(minus(point, a), minus(b, a)) / distance(a, b) ** 2, 0, 1);
    return distance(point, { x: a.x + t * (b.x - a.x), y: a.y + t * (b.y - a.y) });
  };
  const gaps = points.map((point) =>
    Math.min(...path.slice(1).map((b, at) => toSegment(point, path[at]!, b))),
  );
  return gaps.sort((a, b) => a - b)[gaps.length >> 1] ?? Infinity;
}

/** Checks that tell tracing from a template, using nothing but a photo and the answer to it. */
export async function tracingChecks(photo: Uint8Array, analysis: PalmAnalysis) {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const fromRaw = (rgb: Uint8Array) => sharp(rgb, { raw: { width, height, channels: 3 } });
  const inPixels = (points: Point[]) => points.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const length = palmLength(inPixels(analysis.landmarks));
  const chart = chartFrame(inPixels(analysis.landmarks));
  const middle = place(chart, { x: 125, y: 115 });

  function sample({ x, y }: Point, channel: number): number {
    const [u, v] = [clamp(x - 0.5, 0, width - 1.001), clamp(y - 0.5, 0, height - 1.001)];
    const at = ((v | 0) * width + (u | 0)) * 3 + channel;
    const row = (start: number) => data[start]! + (u % 1) * (data[start + 3]! - data[start]!);
    return row(at) + (v % 1) * (row(at + width * 3) - row(at));
  }

  /** The photo, with the pixels in and around the palm given by `paint`. */
  function repaint(paint: (point: Point, at: number) => number[]) {
    const rgb = new Uint8ClampedArray(data);
    const span = (centre: number, most: number) =>
      [-0.8, 0.8].map((by) => clamp(centre + by * length, 0, most) | 0) as [number, number];
    const [[left, right], [top, bottom]] = [span(middle.x, width), span(middle.y, height)];
    for (let y = top; y < bottom; y++) {
      for (let x = left, at = (y * width + left) * 3; x < right; x++, at += 3) {
        rgb.set(paint({ x: x + 0.5, y: y + 0.5 }, at), at);
      }
    }
    return fromRaw(new Uint8Array(rgb.buffer)).jpeg({ quality: 92 }).toBuffer();
  }

  const push = minus(place(chart, { x: 131.7, y: 108.3 }), middle);
  function unwarp(point: Point): Point {
    const weight = Math.exp(-((distance(point, middle) / (0.4 * length)) ** 4));
    return { x: point.x - weight * push.x, y: point.y - weight * push.y };
  }

  return {
    chart,

    /** Shift: how much more of a line lies in a valley than of copies moved to either side of it. */
    lift({ points }: Line): number {
      const path = inPixels(points);
      const valleyShare = (shift: number) =>
        mean(
          path.map((point, at) => {
            const along = minus(path[at + 1] ?? point, path[at - 1] ?? point);
            const luma = (aside: number) => {
              const scale = ((shift + aside) * length) / Math.hypot(along.x, along.y);
              const moved = { x: point.x - scale * along.y, y: point.y + scale * along.x };
              return 0.299 * sample(moved, 0) + 0.587 * sample(moved, 1) + 0.114 * sample(moved, 2);
            };
            return Number(luma(0) < 0.99 * Math.min(luma(-0.02), luma(0.02)));
          }),
        );
      return valleyShare(0) - mean([-0.06, -0.04, 0.04, 0.06].map(valleyShare));
    },

    /** Blur: the photo with its creases smoothed away, and seeded noise of ± `noise` in their place. */
    async blurred(noise: number) {
      const smooth = await fromRaw(data)
        .blur(0.05 * length)
        .raw()
        .toBuffer();
      const centre = place(chart, { x: 125, y: 135 });
      const area = cross(chart.right, chart.down);
      let seed = 1;
      return repaint((point, at) => {
        const offset = minus(point, centre);
        const radius = Math.hypot(
          cross(offset, chart.down) / area / 95,
          cross(chart.right, offset) / area / 100,
        );
        const weight = clamp((1.15 - radius) / 0.15, 0, 1);
        seed = (seed * 48_271) % 2_147_483_647;
        const speck = noise * (seed / 2 ** 30 - 1);
        return [at, at + 1, at + 2].map(
          (byte) => data[byte]! + weight * (smooth[byte]! + speck - data[byte]!),
        );
      });
    },

    /** Warp: the photo with the middle of the palm pushed aside, and the landmarks where they were. */
    warped: () =>
      repaint((point) => {
        const source = unwarp(point);
        return [0, 1, 2].map((channel) => sample(source, channel));
      }),

    /** Shade up the middle of the palm. `darkness` takes a distance from there, in chart pixels. */
    shaded(darkness: (aside: number) => number) {
      const foot = place(chart, { x: 140, y: 218 });
      const up = minus(place(chart, { x: 124, y: 54 }), foot);
      return repaint((point, at) => {
        const left = 1 - darkness(cross(minus(point, foot), up) / cross(chart.right, up));
        return [at, at + 1, at + 2].map((byte) => left * data[byte]!);
      });
    },

    /** Whether a line of the original photo moved with the skin in the warped one. */
    followed({ name, points }: Line, warpedLines: Line[]): boolean {
      const moved = warpedLines.find((line) => line.name === name)?.points ?? [];
      return medianGap(inPixels(moved).map(unwarp), inPixels(points)) <= 0.005 * length;
    },
  };
}
