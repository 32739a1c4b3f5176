import type { Shape } from '../drawing/shapes';

export const chhath = (line: string, accent: string): Shape[] => [
  { d: 'M29 39a19 19 0 0 1 38 0z', fill: accent },
  {
    d: 'M23.9 32.5L17.1 30.7M28.8 22.9L23.5 18.4M37.4 16.3L34.5 10M48 14L48 7M58.6 16.3L61.5 10M67.2 22.9L72.5 18.4M72.1 32.5L78.9 30.7',
    stroke: accent,
    strokeWidth: 3,
  },
  {
    d: 'M8 41q5-4 10 0t10 0t10 0t10 0t10 0t10 0t10 0t10 0M8 51q5-4 10 0t10 0M68 51q5-4 10 0t10 0',
    stroke: line,
    strokeWidth: 2.6,
  },
  {
    d: 'M24 63c-9 2-15 5-15 9c0 6 17 9 39 9s39-3 39-9c0-4-6-7-15-9M9 72v5c0 8 17 13 39 13s39-5 39-13v-5',
    stroke: line,
    strokeWidth: 3,
  },
  {
    d: 'M17 78l4 7M27 80l4 8M38 81l4 8M49 81l4 8M60 81l4 7M70 80l4 6M79 78l3 4',
    stroke: line,
    strokeWidth: 1.6,
  },
  {
    d: 'M24.5 66a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0zM56.5 66a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.4,
  },
  {
    d: 'M48 50c6 4 10 9 10 15a10 9.5 0 0 1-20 0c0-6 4-11 10-15z',
    fill: accent,
    stroke: line,
    strokeWidth: 2.4,
  },
  { d: 'M45 61q-2 4 0 8M51 61q2 4 0 8', stroke: line, strokeWidth: 1.5 },
];
