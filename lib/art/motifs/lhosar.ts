import { matrixOf, type Shape } from '../drawing/shapes';

export const lhosar = (line: string, accent: string): Shape[] => [
  { d: 'M4 27Q48 28 90 5', stroke: line, strokeWidth: 2.4 },
  {
    d: 'M0 0h15c-2 9 1 17-2 27c-5-2-10 1-15-1c3-9 0-17 2-26z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.2,
    transform: matrixOf({ x: 7, y: 27, turn: -2 }),
  },
  {
    d: 'M4 8h6M4 13h6M3.5 18h6',
    stroke: line,
    strokeWidth: 1.4,
    transform: matrixOf({ x: 7, y: 27, turn: -2 }),
  },
  {
    d: 'M0 0h15c-2 9 1 17-2 27c-5-2-10 1-15-1c3-9 0-17 2-26z',
    fill: line,
    stroke: line,
    strokeWidth: 2.2,
    transform: matrixOf({ x: 29, y: 25.6, turn: -9 }),
  },
  {
    d: 'M4 8h6M4 13h6M3.5 18h6',
    stroke: accent,
    strokeWidth: 1.4,
    transform: matrixOf({ x: 29, y: 25.6, turn: -9 }),
  },
  {
    d: 'M0 0h15c-2 9 1 17-2 27c-5-2-10 1-15-1c3-9 0-17 2-26z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.2,
    transform: matrixOf({ x: 50.5, y: 21, turn: -17 }),
  },
  {
    d: 'M4 8h6M4 13h6M3.5 18h6',
    stroke: line,
    strokeWidth: 1.4,
    transform: matrixOf({ x: 50.5, y: 21, turn: -17 }),
  },
  {
    d: 'M0 0h15c-2 9 1 17-2 27c-5-2-10 1-15-1c3-9 0-17 2-26z',
    stroke: line,
    strokeWidth: 2.2,
    transform: matrixOf({ x: 71, y: 14, turn: -25 }),
  },
  {
    d: 'M4 8h6M4 13h6M3.5 18h6',
    stroke: line,
    strokeWidth: 1.4,
    transform: matrixOf({ x: 71, y: 14, turn: -25 }),
  },
  { d: 'M12 90l19-19l10 10l19-22l29 31z', stroke: line, strokeWidth: 3 },
  { d: 'M60 59l29 31H67l-6-11l3-6zM31 71l19 19H37l-5-9z', fill: line },
];
