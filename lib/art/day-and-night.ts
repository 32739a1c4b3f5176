import { INKS } from './drawing/inks';
import { circle, point, sparkle } from './drawing/paths';
import { placed, type Drawing, type Shape } from './drawing/shapes';
import { moon, MOON_DISC } from './moon';

const HEIGHT = 28;
const MOON_SIZE = 14;

/** A narrower stretch has no room for its sun or moon. */
const LEAST_DRAWN = 32;

const ground = (left: number, width: number, fill: string): Shape => ({
  d: `M${point(left, 0)}h${width}v${HEIGHT}h${-width}z`,
  fill,
});

const daytime = (left: number, width: number): Shape[] => [
  {
    d: `M${point(left + 5, 26)}Q${point(left + width / 2, -4)} ${point(left + width - 5, 26)}`,
    stroke: INKS.gold,
    strokeWidth: 1.3,
  },
  { d: circle(left + width / 2, 11, 8), fill: INKS.gold, opacity: 0.25 },
  { d: circle(left + width / 2, 11, 4.5), fill: INKS.gold },
];

function night(left: number, width: number, phase: number): Shape[] {
  const x = (share: number) => left + width * share;
  const stars = [
    circle(x(0.1), 18, 0.8),
    sparkle(x(0.24), 10, 2.4),
    circle(x(0.74), 9, 0.8),
    sparkle(x(0.88), 17, 2.4),
  ];
  return [
    { d: stars.join(''), fill: INKS.cream, opacity: 0.7 },
    ...placed(moon(phase).shapes, {
      x: x(0.5) - MOON_SIZE / 2,
      y: (HEIGHT - MOON_SIZE) / 2,
      scale: MOON_SIZE / MOON_DISC,
    }),
  ];
}

/** A strip of days and nights. Each part runs `from` and `to` a share of the width. */
export function dayAndNight(
  width: number,
  parts: readonly { from: number; to: number; isDay: boolean }[],
  { phase, daylight }: { phase: number; daylight: string },
): Drawing {
  const shapes = parts.flatMap(({ from, to, isDay }) => {
    const [left, across] = [from * width, (to - from) * width];
    const sky = across < LEAST_DRAWN ? [] : isDay ? daytime(left, across) : night(left, across, phase);
    return [ground(left, across, isDay ? daylight : INKS.night), ...sky];
  });
  return { width, height: HEIGHT, shapes };
}
