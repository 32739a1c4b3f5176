import { placed, type Shape } from '../drawing/shapes';
import { INKS } from '../drawing/inks';

export const flag = (line: string): Shape[] =>
  placed(
    [
      { d: 'M5 3l21 14H13l13 14H5z', fill: INKS.red, stroke: line, strokeWidth: 1.6 },
      {
        d: 'M7.4 11.5a3.4 3.4 0 0 0 6.8 0a4.2 4.2 0 0 1-6.8 0zM9.4 11.8a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0 -2.8 0zM10.8 20.6L11.4 22.2L12.8 21.1L12.5 22.8L14.2 22.6L13.1 23.9L14.7 24.5L13.1 25.1L14.2 26.4L12.5 26.2L12.8 27.9L11.4 26.8L10.8 28.4L10.2 26.8L8.9 27.9L9.1 26.2L7.4 26.4L8.5 25.1L6.9 24.5L8.5 23.9L7.4 22.6L9.1 22.8L8.8 21.1L10.2 22.2z',
        fill: INKS.white,
      },
    ],
    { x: 11, y: 5, scale: 2.5 },
  );
