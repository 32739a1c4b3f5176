import type { Shape } from '../drawing/shapes';

export const kalash = (line: string, accent: string): Shape[] => [
  {
    d: 'M48 6c7 6 11 13 11 20c0 6-5 12-11 15c-6-3-11-9-11-15c0-7 4-14 11-20z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.6,
  },
  {
    d: 'M45 42C34 41 26 32 24 19c11 3 19 11 21 23zM51 42c11-1 19-10 21-23c-11 3-19 11-21 23zM38 43c-9 4-19 2-27-5c9-4 20-2 27 5zM58 43c9 4 19 2 27-5c-9-4-20-2-27 5z',
    fill: line,
  },
  { d: 'M25 63h46v10H25z', fill: accent },
  {
    d: 'M33 45h30M38 45c1 4 0 6-3 8c-7 4-11 9-11 15c0 9 8 15 16 17l-4 6h24l-4-6c8-2 16-8 16-17c0-6-4-11-11-15c-3-2-4-4-3-8',
    stroke: line,
    strokeWidth: 3,
  },
  {
    d: 'M32.3 68a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0zM41.6 68a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0zM51 68a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0zM60.3 68a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0z',
    fill: line,
  },
];
