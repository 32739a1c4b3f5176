import type { Trend } from '@/core/forex/history';
import { circle, point } from '@/lib/art/drawing/paths';
import type { Drawing } from '@/lib/art/drawing/shapes';

const HEIGHT = 120;
const MARGIN = 9;
/** With more days than this, their dots would run together. */
const MOST_DOTS = 31;

/** The published days, evenly spaced in time. The line breaks at a day without a rate, so as to invent none. */
export function rateChart(
  { points, first, last, low, high }: Trend,
  width: number,
  inks: { line: string; rule: string },
): Drawing {
  const along = (share: number, length: number) => MARGIN + share * (length - 2 * MARGIN);
  const runs: { x: number; y: number }[][] = [];
  points.forEach(({ day, buy }, index) => {
    if (points[index - 1]?.day !== day - 1) runs.push([]);
    runs.at(-1)!.push({
      x: along((day - first.day) / (last.day - first.day), width),
      y: along(high === low ? 0.5 : (high - buy) / (high - low), HEIGHT),
    });
  });

  const lines = runs.map((run) => `M${run.map(({ x, y }) => point(x, y)).join('L')}`);
  const areas = runs.map((run, index) => `${lines[index]}V${HEIGHT}H${run[0]!.x}z`);
  const dotted = runs.filter((run) => run.length === 1 || points.length <= MOST_DOTS).flat();
  const latest = runs.at(-1)!.at(-1)!;
  const stops = [0.22, 0.02].map((opacity, offset) => ({ offset, colour: inks.line, opacity }));
  return {
    width,
    height: HEIGHT,
    shapes: [
      { d: `M0 ${MARGIN}H${width}M0 ${HEIGHT - MARGIN}H${width}`, stroke: inks.rule, strokeWidth: 1 },
      { d: areas.join(''), fill: { kind: 'linear', stops } },
      { d: lines.join(''), stroke: inks.line, strokeWidth: 2 },
      {
        d: dotted.map(({ x, y }) => circle(x, y, 2.5)).join('') + circle(latest.x, latest.y, 4.5),
        fill: inks.line,
      },
    ],
  };
}
