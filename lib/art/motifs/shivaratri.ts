import { turned, type Shape } from '../drawing/shapes';

export const shivaratri = (line: string, accent: string): Shape[] => [
  { d: 'M48 30v62', stroke: line, strokeWidth: 3 },
  {
    d: 'M48 3c3 8 6 13 6 19c0 5-3 8-4 14h-4c-1-6-4-9-4-14c0-6 3-11 6-19zM48 45c-15 0-24-6-24-16c0-6 2-10-3-17c9 3 11 10 10 17c-1 7 7 11 17 11s18-4 17-11c-1-7 1-14 10-17c-5 7-3 11-3 17c0 10-9 16-24 16z',
    fill: line,
  },
  { d: 'M42 49h12', stroke: line, strokeWidth: 3 },
  {
    d: 'M30 56c9 0 16 4 18 12c2-8 9-12 18-12v24c-9 0-16-4-18-12c-2 8-9 12-18 12z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.6,
    transform: turned(-10, 48, 68),
  },
  { d: 'M32 62l16 6l16-6M32 74l16-6l16 6', stroke: line, strokeWidth: 1.3, transform: turned(-10, 48, 68) },
  {
    d: 'M29 56a4 12 0 1 0 0 24a4 12 0 1 0 0-24zM67 56a4 12 0 1 0 0 24a4 12 0 1 0 0-24z',
    fill: line,
    stroke: line,
    strokeWidth: 2.6,
    transform: turned(-10, 48, 68),
  },
  {
    d: 'M48 68C45 84 30 90 19 82M48 68c3-16 20-22 31-12',
    stroke: line,
    strokeWidth: 1.6,
    transform: turned(-10, 48, 68),
  },
  {
    d: 'M77.5 58a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0zM13.5 80a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z',
    fill: accent,
    transform: turned(-10, 48, 68),
  },
];
