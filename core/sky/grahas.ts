export const GRAHAS = [
  'sun',
  'moon',
  'mars',
  'mercury',
  'jupiter',
  'venus',
  'saturn',
  'rahu',
  'ketu',
] as const;
export type Graha = (typeof GRAHAS)[number];

export const withinCircle = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The sign that holds a sidereal longitude. 1 is Mesha. */
export const signOf = (longitude: number) => Math.floor(longitude / 30) + 1;

/** A sign's house, in whole signs, when `first` (a lagna or a rashi) is house 1. */
export const houseFrom = (first: number, sign: number) => ((sign - first + 12) % 12) + 1;

/** How far one longitude lies ahead of another, by the shorter way: from −180 up to 180. */
export const degreesPast = (from: number, to: number) => withinCircle(to - from + 180) - 180;
