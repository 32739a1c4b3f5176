import type { Panchanga } from '@/core/almanac/panchanga/types';
import type { Instant } from '@/core/dates/types';
import { placed, type Drawing, type Shape } from './drawing/shapes';
import { INKS } from './drawing/inks';
import { circle, point } from './drawing/paths';

const TITHIS = 30;
const RADIUS = 30;

/** The phase in the middle of a tithi. A phase runs from 0, new, through 0.5, full, to 1. */
export const phaseOfTithi = (tithi: number) => (tithi - 0.5) / TITHIS;

/** A tithi is 12° of the Moon's lead on the Sun, so the almanac gives the phase with no astronomy. */
export function phaseAt(panchanga: Panchanga, moment: Instant): number {
  const { number, start, end } = panchanga.at('tithi', moment);
  return (number - 1 + (moment - start) / (end - start)) / TITHIS;
}

function litPart(phase: number): Shape[] {
  // Nothing shows through Aunsi, the last tithi, or for half a tithi after it.
  if (phase >= 29 / TITHIS || phase < 0.5 / TITHIS) return [];
  const shadowEdge = Math.cos(2 * Math.PI * phase);
  const crescent = shadowEdge > 0;
  // A young crescent is drawn a little fuller than it is, or it would be under a point wide.
  const bulge = RADIUS * (crescent ? shadowEdge - 0.2 * shadowEdge ** 3 : -shadowEdge);
  const side = phase < 0.5 ? 1 : -1;
  const d = `M0 -30A30 30 0 0 1 0 30A${point(bulge, RADIUS)} 0 0 ${crescent ? 0 : 1} 0 -30z`;
  return placed([{ d, fill: INKS.paper }], {
    turn: crescent ? Math.round(side * 23 * shadowEdge) : 0,
    scale: side,
    scaleY: 1,
  });
}

const SEAS = [
  [-9, -11, 7],
  [7, -15, 3.5],
  [-14, 7, 4],
  [2, 9, 8],
  [13, -4, 3],
] as const;

export interface MoonLook {
  /** Adds the seas and a halo, which reaches beyond the disc. */
  halo?: boolean;
  /** South of the equator the Moon is seen the other way up. */
  southern?: boolean;
}

export const MOON_DISC = 2 * RADIUS;

export function moon(phase: number, { halo, southern }: MoonLook = {}): Drawing {
  const reach = halo ? 44 : RADIUS;
  const shapes = [
    { d: circle(0, 0, RADIUS), fill: INKS.mist, opacity: halo ? 0.25 : 0.35 },
    ...litPart(phase),
  ];
  if (halo) {
    shapes.unshift(
      { d: circle(0, 0, reach), fill: INKS.cream, opacity: 0.03 },
      { d: circle(0, 0, 37), fill: INKS.cream, opacity: 0.045 },
    );
    shapes.push({
      d: SEAS.map(([x, y, size]) => circle(x, y, size)).join(''),
      fill: INKS.night,
      opacity: 0.13,
    });
  }
  return {
    width: 2 * reach,
    height: 2 * reach,
    shapes: placed(shapes, { x: reach, y: reach, turn: southern ? 180 : 0 }),
  };
}
