import { turned, type Shape } from '../drawing/shapes';

export const janaiPurnima = (line: string, accent: string): Shape[] => [
  { d: 'M64 17a12 12 0 1 0 24 0a12 12 0 1 0 -24 0z', fill: accent },
  {
    d: 'M66 50c10-6 24-3 24 11c0 7-5 11-9 14M67 54c8-4 19-2 19 8c0 6-3 9-5 13M66 58c6-3 16-3 16 5c0 4-1 8-1 12',
    stroke: line,
    strokeWidth: 2,
    transform: turned(8, 50, 54),
  },
  { d: 'M81 75L67 81l9 9z', fill: accent, transform: turned(8, 50, 54) },
  { d: 'M78 75a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z', fill: line, transform: turned(8, 50, 54) },
  {
    d: 'M66 50c10-6 24-3 24 11c0 7-5 11-9 14M67 54c8-4 19-2 19 8c0 6-3 9-5 13M66 58c6-3 16-3 16 5c0 4-1 8-1 12',
    stroke: line,
    strokeWidth: 2,
    transform: turned(188, 50, 54),
  },
  { d: 'M81 75L67 81l9 9z', fill: accent, transform: turned(188, 50, 54) },
  { d: 'M78 75a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z', fill: line, transform: turned(188, 50, 54) },
  {
    d: 'M66 54A4.3 4.3 0 0 1 63.9 62A4.3 4.3 0 0 1 58 67.9A4.3 4.3 0 0 1 50 70A4.3 4.3 0 0 1 42 67.9A4.3 4.3 0 0 1 36.1 62A4.3 4.3 0 0 1 34 54A4.3 4.3 0 0 1 36.1 46A4.3 4.3 0 0 1 42 40.1A4.3 4.3 0 0 1 50 38A4.3 4.3 0 0 1 58 40.1A4.3 4.3 0 0 1 63.9 46A4.3 4.3 0 0 1 66 54z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.6,
  },
  { d: 'M44 54a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z', fill: line },
  {
    d: 'M59.5 54a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM56.3 61.8a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM48.5 65a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM40.7 61.8a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM37.5 54a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM40.7 46.2a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM48.5 43a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0zM56.3 46.2a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0z',
    fill: line,
  },
];
