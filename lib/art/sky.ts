import type { Drawing, Shape } from './drawing/shapes';
import { INKS } from './drawing/inks';
import { circle, ellipse, point, sparkle } from './drawing/paths';

const SKIES = {
  day: [INKS.dusk, INKS.teal],
  festival: [INKS.deepTeal, INKS.teal],
  /** Lightest at the top, behind a large medallion. */
  radiant: [INKS.teal, INKS.deepTeal],
} as const;

export type SkyName = keyof typeof SKIES;

export function sky(name: SkyName, width: number, height: number): Drawing {
  const [top, foot] = SKIES[name];
  const stops = [
    { offset: 0, colour: top },
    { offset: 0.8, colour: foot },
  ];
  return { width, height, shapes: [{ d: `M0 0H${width}V${height}H0z`, fill: { kind: 'linear', stops } }] };
}

/** They keep to the top and the right edge, clear of a hero's words. */
export function stars(width: number): Drawing {
  const d = [
    circle(width * 0.53, 24, 0.9),
    circle(width * 0.6, 11, 0.7),
    sparkle(width * 0.66, 34, 3.5),
    circle(width - 16, 22, 0.9),
    sparkle(width - 13, 78, 2.6),
  ].join('');
  return { width, height: 84, shapes: [{ d, fill: INKS.cream, opacity: 0.55 }] };
}

/** Warm light behind the mountains. */
export function glow(x: number, y: number): Shape {
  const stops = [0.62, 0.2, 0].map((opacity, index) => ({
    offset: index / 2,
    colour: INKS.marigold,
    opacity,
  }));
  return { d: ellipse(x, y, 170, 74), fill: { kind: 'radial', stops } };
}

/** `progress` is the part of the daylight that has passed: below 0 or above 1, it is night. */
export const isSunUp = (progress: number | undefined): progress is number =>
  progress !== undefined && progress >= 0 && progress <= 1;

const SUN_REACH = 11;

/** The sun's path: solid behind it, dotted ahead, and with no sun at night. */
export function sunArc(width: number, height: number, progress?: number, dots = INKS.cream): Drawing {
  const [left, span] = [SUN_REACH, width - 2 * SUN_REACH];
  const [ground, rise] = [height - SUN_REACH, height - 2 * SUN_REACH];
  const x = (at: number) => left + span * at;
  // With two different moments this gives the control point of the parabola between them.
  const y = (from: number, to = from) => ground - 2 * rise * (from + to - 2 * from * to);
  const part = (from: number, to: number) =>
    `M${point(x(from), y(from))}Q${point(x((from + to) / 2), y(from, to))} ${point(x(to), y(to))}`;

  const shapes: Shape[] = [
    {
      d: part(isSunUp(progress) ? progress : 0, 1),
      stroke: dots,
      strokeWidth: 1.3,
      strokeDasharray: '0.1 4.5',
      opacity: 0.8,
    },
  ];
  if (isSunUp(progress))
    shapes.push(
      { d: part(0, progress), stroke: INKS.gold, strokeWidth: 1.6 },
      { d: circle(x(progress), y(progress), SUN_REACH), fill: INKS.gold, opacity: 0.25 },
      { d: circle(x(progress), y(progress), 6), fill: INKS.gold },
    );
  return { width, height, shapes };
}
