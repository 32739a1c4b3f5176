import { circle, sparkle } from '../drawing/paths';
import { placed } from '../drawing/shapes';
import { bothSides, dots, type Figure } from './pens';

/** Mithuna is a man and a woman, not twins. He wears a topi and daura. */
export const couple: Figure = ({ line, solid, gold, gilded }) => [
  solid(circle(28, 22, 7) + circle(68, 23, 6.5) + circle(76, 20, 4)),
  gold('M20 19V10L34 6L36 19z' + sparkle(48, 27, 7)),
  gilded('M21 33H35L36 51L39 65H17L20 51z'),
  line('M32 34L23 43M20 51H36', 2.4),
  line('M23 66V87H18M33 66V87H38', 4),
  line('M28 28v4M68 28v6M21 34L13 45L12 56M35 34L41 48L48 54L55 48L62 35M74 35L84 45L76 52', 3.6),
  solid('M61 32.5Q68 30.5 75 32.5L73 49H63z'),
  gilded('M63 49H73C76 60 80 71 85 81Q68 87 51 81C56 71 60 60 63 49z'),
  line('M55 74Q68 79 81 74M66 54L63 75M70 54L73 75', 1.8),
  line('M64 85v4h-4M72 85v4h4'),
];

/** Kanya rides a boat, with grain in one hand and a flame in the other. */
export const maiden: Figure = ({ line, solid, gold, gilded }) => [
  solid(
    circle(48, 15, 6.8) + circle(56, 11, 4) + 'M41 25.5Q48 22.5 55 25.5L53 40H43zM68 31h18q-2 7-9 7t-9-7z',
  ),
  line('M48 20v6M42 27L32 39L22 36M54 27L65 41L76 39', 3.6),
  line('M23 46L20 20', 2),
  gold(
    'M20 21q-6-7-1-14q6 6 1 14zM20 27q-9 0-10-9q9 1 10 9zM21 27q0-9 8-11q1 9-8 11zM21 34q-9 1-11-7q9 0 11 7zM77 13c7 8 7 16 0 16s-7-8 0-16z',
  ),
  gilded('M43 40H53C57 50 61 60 64 72H32C35 60 39 50 43 40z'),
  line('M35 64Q48 68 61 64M46 45L43 65M50 45L53 65', 1.8),
  line('M8 64Q18 72 30 72H66Q78 72 88 64C84 80 72 88 48 88S12 80 8 64z'),
  gold(dots(2.2, [28, 79], [38, 80], [48, 80], [58, 80], [68, 79])),
];

export const scales: Figure = ({ line, solid, gilded }) => [
  ...bothSides(
    line('M48 27C38 20 30 31 20 27'),
    line('M20 28L8 58M20 28L32 58', 2),
    gilded('M6 58H34C33 66 27 70 20 70S7 66 6 58z'),
    solid(circle(20, 27, 3.2)),
  ),
  line('M48 20V80', 4),
  gilded('M48 6c6 6 6 13 0 14c-6-1-6-8 0-14zM32 89c2-7 8-10 16-10s14 3 16 10z'),
  solid(
    circle(48, 28, 4.5) +
      circle(48, 54, 3.6) +
      dots(1.4, [15, 63], [20, 64], [25, 63], [71, 63], [76, 64], [81, 63]),
  ),
];

export const bow: Figure = ({ line, solid, gold, gilded }) => [
  ...placed(
    [
      line('M-40 4L0 26L40 4', 1.8),
      gilded(
        'M-47 0C-36 5-36-23-12-23Q-5-23 0-20Q5-23 12-23C36-23 36 5 47 0C33 15 30-15 12-15Q5-15 0-12Q-5-15-12-15C-30-15-33 15-47 0z',
      ),
      line('M0-36V42'),
      solid('M0-54C3-46 6-40 9-34L0-37L-9-34C-6-40-3-46 0-54zM0 29l8 7v13l-8-7l-8 7V36z'),
    ],
    { x: 47, y: 49, turn: 45 },
  ),
  gold(sparkle(59, 12, 5) + sparkle(85, 37, 5)),
];

/** A gagri, tipped to pour. */
export const waterPot: Figure = ({ line, solid, gold, gilded, goldLine }) => [
  ...placed(
    [
      gilded(
        'M-8-27C-6-20-8-17-13-14C-22-9-25-2-24 5C-23 17-14 24-10 26H10C14 24 23 17 24 5C25-2 22-9 13-14C8-17 6-20 8-27z',
      ),
      line('M-13-28H13M-11 28H11', 5),
      line('M-23-3H23M-22 9H22M-8-18H8', 2),
      solid(dots(1.9, [-15, 3], [-5, 3], [5, 3], [15, 3])),
    ],
    { x: 38, y: 38, turn: 65 },
  ),
  line('M70 24C82 26 87 44 86 68M72 32C78 38 79 52 78 62M70 46Q72 56 70 70', 2.6),
  line('M14 79q6-6 12 0t12 0t12 0t12 0t12 0t12 0'),
  goldLine('M26 89q6-6 12 0t12 0t12 0t12 0'),
  gold(dots(2.2, [84, 20], [90, 30], [78, 70])),
];
