import type { Shape } from '../drawing/shapes';

export const udhauliUbhauli = (line: string, accent: string): Shape[] => [
  {
    d: 'M20 38c18-5 38-5 54 0v42c-16 5-36 5-54 0c-6-1-10-10-10-21s4-20 10-21z',
    fill: accent,
    stroke: line,
    strokeWidth: 3,
  },
  {
    d: 'M74 38c6 0 11 9 11 21s-5 21-11 21s-11-9-11-21s5-21 11-21z',
    fill: line,
    stroke: line,
    strokeWidth: 3,
  },
  { d: 'M74.5 50c-2.5 0-4.5 4-4.5 9s2 9 4.5 9s4.5-4 4.5-9s-2-9-4.5-9z', fill: accent },
  {
    d: 'M27 37c-6 2-9 11-9 22s3 20 9 22M23 41l42 4l-47 8l45 6l-45 7l47 7l-42 5',
    stroke: line,
    strokeWidth: 1.8,
  },
  { d: 'M26 27L66 11M70 27L30 11', stroke: line, strokeWidth: 3 },
  { d: 'M64 10a4 4 0 1 0 8 0a4 4 0 1 0 -8 0zM24 10a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z', fill: accent },
];
