import type { Shape } from '../drawing/shapes';

export const buddhaJayanti = (line: string, accent: string): Shape[] => [
  { d: 'M40 37l6-23h4l6 23z', fill: accent, stroke: line, strokeWidth: 2.4 },
  { d: 'M42 30h12M44 22h8', stroke: line, strokeWidth: 1.8 },
  { d: 'M42 13h12M48 12V5', stroke: line, strokeWidth: 3 },
  { d: 'M39 38h18v11H39z', fill: accent, stroke: line, strokeWidth: 3 },
  {
    d: 'M36 38h24M39 49c-13 3-22 12-23 25h64c-1-13-10-22-23-25M11 74h74v8H11zM6 90h84M17 82v8M79 82v8',
    stroke: line,
    strokeWidth: 3,
  },
  { d: 'M27 60q5 8 10.5 0q5 8 10.5 0q5 8 10.5 0q5 8 10.5 0', stroke: accent, strokeWidth: 2.4 },
  { d: 'M41 15Q28 36 5 45M55 15Q68 36 91 45', stroke: line, strokeWidth: 1.6 },
  {
    d: 'M33 27l-5 5l6 4zM24 35l-6 4l6 5zM14 42l-7 3l6 6zM63 27l5 5l-6 4zM72 35l6 4l-6 5zM82 42l7 3l-6 6z',
    fill: accent,
  },
];
