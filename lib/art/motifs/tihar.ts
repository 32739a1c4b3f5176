import type { Shape } from '../drawing/shapes';

export const tihar = (line: string, accent: string): Shape[] => [
  { d: 'M49 7c1 11 12 17 12 29a13 13 0 0 1-26 0c0-11 11-16 14-29z', fill: accent },
  { d: 'M48 31c3 5 5 7 5 11a5 5 0 0 1-10 0c0-4 2-6 5-11z', fill: line },
  { d: 'M48 46v11', stroke: line, strokeWidth: 3 },
  {
    d: 'M27.3 37.6L20.4 38.9M28.5 26.1L22 23.5M35.7 17L31.5 11.3M60.3 17L64.5 11.3M67.5 26.1L74 23.5M68.7 37.6L75.6 38.9',
    stroke: accent,
    strokeWidth: 3,
  },
  { d: 'M9 52c11 4 24 6 39 6s28-2 39-6c-3 18-18 29-39 29S12 70 9 52z', stroke: line, strokeWidth: 3 },
  { d: 'M39 81l-5 8h28l-5-8', stroke: line, strokeWidth: 3 },
  {
    d: 'M48 76Q41 69.5 48 63Q55 69.5 48 76zM38.8 72.8Q30.8 71 33.3 63.2Q41.2 65 38.8 72.8zM57.3 72.8Q54.8 65 62.8 63.2Q65.2 71 57.3 72.8zM22.8 64.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0zM68.8 64.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0 -4.4 0z',
    fill: accent,
  },
];
