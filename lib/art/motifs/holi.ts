import { turned, type Shape } from '../drawing/shapes';

export const holi = (line: string, accent: string): Shape[] => [
  { d: 'M6 55h40v10H6z', fill: accent, stroke: line, strokeWidth: 2.6, transform: turned(-58, 24, 60) },
  { d: 'M12 65l6-10M21 65l6-10M30 65l6-10', stroke: line, strokeWidth: 2, transform: turned(-58, 24, 60) },
  { d: 'M42 53v14M6 53v14M6 60H-4', stroke: line, strokeWidth: 3, transform: turned(-58, 24, 60) },
  {
    d: 'M46 56c4 3 6 2 10-2v12c-4-4-6-5-10-2z',
    fill: line,
    stroke: line,
    strokeWidth: 2,
    transform: turned(-58, 24, 60),
  },
  { d: 'M-11 60a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z', fill: line, transform: turned(-58, 24, 60) },
  { d: 'M43 27C47 16 55 9 66 8M48 31c9-7 20-8 29-1', stroke: accent, strokeWidth: 3 },
  { d: 'M46 28c8-10 20-13 32-9M39 25c-1-6 0-11 2-15', stroke: line, strokeWidth: 2.4 },
  {
    d: 'M80.4 9.5Q74 14.4 69.6 7.5Q76 2.6 80.4 9.5zM86.4 41.3Q78.3 40.7 79.6 32.7Q87.7 33.3 86.4 41.3zM26.2 17a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0zM55.6 38a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0 -4.8 0z',
    fill: accent,
  },
  {
    d: 'M90.8 25.8Q83 28.2 81.2 20.3Q89 17.8 90.8 25.8zM44 5a2 2 0 1 0 4 0a2 2 0 1 0 -4 0zM68 38a2 2 0 1 0 4 0a2 2 0 1 0 -4 0zM86 11a2 2 0 1 0 4 0a2 2 0 1 0 -4 0z',
    fill: line,
  },
  { d: 'M51 68c3-9 6-19 11-19s8 10 11 19l-5 8H56z', fill: line },
  { d: 'M35 76c4-8 7-16 12-16s9 8 13 16zM64 76c4-8 8-16 13-16s8 8 12 16z', fill: accent },
  { d: 'M32 77h60c-3 8-10 12-19 12H51c-9 0-16-4-19-12z', stroke: line, strokeWidth: 3 },
  {
    d: 'M48.2 83a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM60.2 83a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM72.2 83a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0z',
    fill: accent,
  },
];
