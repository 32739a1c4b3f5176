import { turned, type Shape } from '../drawing/shapes';

export const janmashtami = (line: string, accent: string): Shape[] => [
  {
    d: 'M42 60Q28.4 57 25 48M42 56Q25.2 53 21 40M42 52Q23.6 49 19 31M28 34Q21 28 21 22M29 26Q25 20.5 25 15M33 19Q30.5 14 30.5 9M38 14Q36 9.5 36 5M42 60Q55.6 57 59 48M42 56Q58.8 53 63 40M42 52Q60.4 49 65 31M56 34Q63 28 63 22M55 26Q59 20.5 59 15M51 19Q53.5 14 53.5 9M46 14Q48 9.5 48 5M42 11V3',
    stroke: line,
    strokeWidth: 1.8,
    transform: turned(18, 42, 64),
  },
  {
    d: 'M42 11c8 7 14 14 14 22c0 8-7 14-14 17c-7-3-14-9-14-17c0-8 6-15 14-22z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.2,
    transform: turned(18, 42, 64),
  },
  {
    d: 'M42 22c5 4 8 8 8 12a8 8 0 0 1-16 0c0-4 3-8 8-12zM38.6 35a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0z',
    fill: line,
    fillRule: 'evenodd',
    transform: turned(18, 42, 64),
  },
  { d: 'M42 50v15', stroke: line, strokeWidth: 2.6, transform: turned(18, 42, 64) },
  {
    d: 'M9 64h78a4 5 0 0 1 0 10H9a4 5 0 0 1 0-10z',
    fill: accent,
    stroke: line,
    strokeWidth: 3,
    transform: turned(-14, 48, 69),
  },
  {
    d: 'M24.2 69a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM42.2 69a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM50.2 69a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM58.2 69a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0zM66.2 69a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0z',
    fill: line,
    transform: turned(-14, 48, 69),
  },
  {
    d: 'M16 64v10M78 64v10M78 74l-6 10M78 74l2 13',
    stroke: line,
    strokeWidth: 2,
    transform: turned(-14, 48, 69),
  },
  {
    d: 'M68.4 91.5Q65.1 84.5 72.6 82.5Q75.9 89.5 68.4 91.5zM80.9 95Q74.5 90.5 80.1 85Q86.5 89.5 80.9 95z',
    fill: accent,
    transform: turned(-14, 48, 69),
  },
];
