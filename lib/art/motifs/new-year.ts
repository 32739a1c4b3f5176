import type { Shape } from '../drawing/shapes';

export const newYear = (line: string, accent: string): Shape[] => [
  { d: 'M49.5 43A17 17 0 1 1 76 48l-7-7l-11 13z', fill: accent },
  {
    d: 'M44.1 26.7L38.6 24.2M52.3 17.3L49.2 12.3M64 14L64 8M75.7 17.3L78.8 12.3M83.9 26.7L89.4 24.2M85.8 38.7L91.8 39.4',
    stroke: accent,
    strokeWidth: 3,
  },
  { d: 'M4 78L34 30l23 33l12-14l23 29z', stroke: line, strokeWidth: 3 },
  { d: 'M34 30l23 33l11 15H44l-6-14l4-8l-8-9zM69 49l23 29H79l-6-12l1-4z', fill: line },
  { d: 'M18 56l8 4l5-6l7 8', stroke: line, strokeWidth: 2 },
  { d: 'M20 87h30M58 87h16', stroke: accent, strokeWidth: 3 },
];
