import type { Shape } from '../drawing/shapes';

export const eid = (line: string, accent: string): Shape[] => [
  { d: 'M47 12A37 37 0 1 0 80 67A31 31 0 0 1 47 12z', fill: accent, stroke: line, strokeWidth: 3 },
  { d: 'M68 5v11', stroke: line, strokeWidth: 2 },
  { d: 'M60 25c1-5 5-7 8-9c3 2 7 4 8 9z', fill: line, stroke: line, strokeWidth: 2 },
  { d: 'M60 25l-2 9l4 12h12l4-12l-2-9M62 50h12', stroke: line, strokeWidth: 2.6 },
  { d: 'M68 42Q61.5 36 68 30Q74.5 36 68 42z', fill: accent },
  {
    d: 'M87 13L88.5 17L92.7 17.1L89.4 19.8L90.5 23.9L87 21.5L83.5 23.9L84.6 19.8L81.3 17.1L85.5 17z',
    fill: line,
  },
];
