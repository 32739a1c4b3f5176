import { circle, ellipse, rosette } from '../drawing/paths';
import { placed } from '../drawing/shapes';
import { bothSides, dots, type Figure } from './pens';

export const ram: Figure = ({ line, solid, gold, gilded }) => [
  ...bothSides(
    gilded(
      'M43 25C38 10 18 9 9 23C1 36 6 56 20 57C29 57 33 48 29 41C27 46 23 48 20 46C15 42 17 32 24 30C29 29 33 32 34 37z',
    ),
    line('M31 15L28 29M17 17L22 30M7 31L17 35M8 47L17 43', 1.8),
    line('M34 37C32 50 36 60 39 72C40 79 44 82 48 82M43 25Q45 22 48 23'),
    solid(ellipse(40.5, 49, 2.1, 2.6)),
  ),
  gold('M48 30q5 7 0 13q-5-6 0-13z'),
  solid('M43 67h10l-5 6zM43 82h10l-5 10z'),
  line('M48 72v4', 2),
];

/** The humped bull of South Asia, with a saddle cloth. */
export const bull: Figure = ({ line, solid, gilded, gold }) => [
  gilded('M51 38h19v17q-9.5 7-19 0z'),
  gilded('M18 29C10 25 9 17 13 10C14 18 18 21 22 26zM24 26C29 22 31 17 30 10C37 17 35 26 29 30z'),
  line(
    'M29 30L36 34C37 23 50 23 51 38H72C81 38 83 45 82 54L81 66L83 72V82H76L75 72L69 63Q57 68 45 65L43 82H36L35 65C28 62 24 56 22 49L13 53C7 54 5 49 7 45L17 29Q22 24 29 30',
  ),
  line('M51 67l2 15M68 66l-1 16M81 44c8 3 8 12 8 20'),
  solid(
    'M89 61q7 8 0 15q-6-7 0-15zM26 34q9-1 12 6q-9 2-12-6zM34 81h10v6H33zM74 81h10.5v6H73zM50 81h6v6h-7zM64 81h6v6h-7z',
  ),
  solid(circle(19, 38, 2) + dots(1.5, [56, 52], [60.5, 53.5], [65, 52], [60.5, 45])),
  gold('M21 56c4 0 5 4 6 9H15c1-5 2-9 6-9z' + circle(21, 67, 2)),
];

export const crab: Figure = ({ line, solid, gilded }) => [
  ...bothSides(
    line('M27 55L13 51L6 58M27 62L14 63L9 73M31 68L20 73L18 83M37 73L30 80L32 88M32 48Q20 45 19 35M42 42V36'),
    solid(
      'M20 38C5 34 6 14 21 8C18 15 19 21 22 24C27 22 30 18 31 13C39 24 33 37 20 38z' + circle(42, 34, 3.2),
    ),
  ),
  gilded('M48 42C62 42 71 48 71 57C71 68 59 76 48 76S25 68 25 57C25 48 34 42 48 42z'),
  line('M38 44Q44 58 37 72M58 44Q52 58 59 72', 1.8),
  solid(dots(1.8, [48, 50], [48, 58], [48, 66], [33, 58], [63, 58])),
];

export const lion: Figure = ({ line, solid, gilded }) => [
  gilded(
    rosette(48, 48, 38, 14, 10) + 'M48 25C62 25 70 33 69 46C68 60 59 75 48 75S28 60 27 46C26 33 34 25 48 25z',
  ),
  ...bothSides(
    solid('M27 38C18 30 28 19 37 27z' + ellipse(39, 45, 2.3, 2.6)),
    line('M34 41Q41 38 44 44L43 54M48 60C48 67 40 68 38 62', 2.2),
    line('M21 48h-6M24 61l-6 3M32 72l-4 5M43 80l-1 4M41 19l-1-5', 2),
  ),
  solid('M41 54h14l-7 8z'),
];

export const scorpion: Figure = ({ line, solid, gilded }) => [
  ...placed(
    [
      ...bothSides(
        line(
          'M42 32L28 29L25 23M39 40L27 37L19 41M38 46L26 46L19 52M39 52L29 55L24 62M41 57L35 62L33 69',
          2.8,
        ),
        solid('M25 26C14 20 19 6 31 4C27 9 27 13 28 16C32 16 35 14 38 10C40 20 34 27 25 26z'),
      ),
      gilded('M48 24C56 26 59 36 59 45S54 63 48 64C42 63 37 54 37 45S40 26 48 24z'),
      line('M38 40q10 4 20 0M38 47q10 4 20 0M40 54q8 4 16 0', 1.8),
      solid(dots(1.5, [45, 33], [51, 33])),
    ],
    { x: -7 },
  ),
  ...[
    circle(42, 69, 5.5),
    circle(47, 79, 5.5),
    circle(57, 85, 5.5),
    circle(68, 85, 5.2),
    circle(77, 79, 5),
  ].map(gilded),
  solid('M78 75C70 69 77 64 80 64C80 60 77 57 73 55C88 55 92 72 78 75z'),
];

/** The makara of temple spouts: a crocodile with a curled trunk and a fish's tail. */
export const makara: Figure = ({ line, solid, gilded, goldLine }) => [
  solid('M77 35C67 31 64 22 66 13C73 15 77 19 79 24C82 19 87 16 93 16C93 26 89 33 82 36z'),
  solid('M39 36l8-6l1 10l8-4v10l8-3l-1 10zM38 64l-3 9h-7v5h12l7-10zM59 68l-1 5h-6v5h11l5-13z'),
  gilded(
    'M23 40C26 31 37 30 41 38C50 43 56 51 64 50C72 49 76 43 76 34H83C88 54 77 70 58 70C47 70 39 66 32 63C22 65 13 63 8 58L27 53L11 47C2 42 3 26 12 22C20 19 25 27 19 31C16 27 11 30 12 35C13 39 18 40 23 40z',
  ),
  solid(circle(32, 41, 2.4) + 'M12 48l2 5l3-3zM18 50l2 4l3-2z'),
  line('M38 47q4 6 0 12M47 51q4 4 0 8M55 56q4 4 0 8M64 56q5 2 2 7M73 51q5 1 4 6', 2),
  goldLine('M10 87q5-5 10 0t10 0t10 0t10 0t10 0t10 0t10 0t8-1'),
];

export const fishes: Figure = ({ line, solid, gilded, gold }) => {
  const fish = [
    solid(
      'M68 28C74 20 82 18 90 20C85 26 84 34 87 42C79 41 72 37 68 31zM34 15C40 6 50 6 57 9L54 19zM38 39l11 7l1-8z',
    ),
    gilded('M26 17C42 10 58 17 70 30C56 39 40 43 26 39Q33 28 26 17z'),
    line('M26 17Q14 21 8 31Q16 37 26 39', 2.6),
    line('M38 20q4 3.5 0 7q4 3.5 0 7M47 21q4 3.5 0 7q4 3.5 0 6M56 26q3 3 0 6', 1.8),
    solid(circle(21, 28, 2.2)),
    gold(dots(2.2, [8, 19], [13, 11])),
  ];
  return [...fish, ...placed(fish, { x: 96, y: 96, turn: 180 })];
};
