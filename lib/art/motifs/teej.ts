import type { Shape } from '../drawing/shapes';

export const teej = (line: string, accent: string): Shape[] => [
  {
    d: 'M54 32c8 3 12 10 20 11c5 .6 9-1 13-3c-1 10-8 17-17 16c-8-1-13-7-17-13',
    stroke: line,
    strokeWidth: 2.2,
  },
  {
    d: 'M64.4 48a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0zM70.4 50a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0zM76.4 48.5a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0 -3.2 0z',
    fill: accent,
  },
  {
    d: 'M40 20a6 6 0 1 0 12 0a6 6 0 1 0 -12 0zM49.9 19a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0z',
    fill: line,
  },
  {
    d: 'M42 33C33 31 27 26 28 19c1-5 6-10 12-12l5 1M54 31c8-1 13-5 15-11l2-7l5-3M47 25v5',
    stroke: line,
    strokeWidth: 3.2,
  },
  { d: 'M29.5 10.5l4.5 5M33 7.5l3.5 5.5M66.5 16l7 2M65 20l6.5 2.6', stroke: accent, strokeWidth: 2.2 },
  { d: 'M41 31q7-3 14-1c0 6-4 9-3 16H42c2-6-2-9-1-15z', fill: line, stroke: line, strokeWidth: 2 },
  {
    d: 'M42 46h10c6 12 13 24 26 32c-16 11-44 12-63-2c14-6 22-17 27-30z',
    fill: accent,
    stroke: line,
    strokeWidth: 3,
  },
  {
    d: 'M22 72c15 10 35 10 50 1M45 54c-2 9-5 16-10 23M49 54c1 9 1 17 0 25M53 57c2 7 5 14 9 20',
    stroke: line,
    strokeWidth: 1.8,
  },
  { d: 'M41 87v4h-4M54 87v4h4', stroke: line, strokeWidth: 2.6 },
  {
    d: 'M15 38L16.3 42.7L21 44L16.3 45.3L15 50L13.7 45.3L9 44L13.7 42.7zM85 19L86.1 22.9L90 24L86.1 25.1L85 29L83.9 25.1L80 24L83.9 22.9z',
    fill: accent,
  },
];
