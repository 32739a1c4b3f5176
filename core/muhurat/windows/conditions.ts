import { agniVasa, isBhadra } from '../../almanac/panchanga/vasa';
import { GRAHAS, type Graha } from '../../sky/grahas';
import type { Arc } from './planet-places';
import { houseOf, standsOn, type Stretch } from './stretches';

/** Something that a good moment has to meet. */
export type Condition = (stretch: Stretch) => boolean;

export const MALEFICS = ['sun', 'mars', 'saturn', 'rahu', 'ketu'] as const;

export const all =
  (...conditions: Condition[]): Condition =>
  (stretch) =>
    conditions.every((holds) => holds(stretch));

export const oneOf =
  (element: 'tithi' | 'nakshatra' | 'yoga' | 'lagna', numbers: readonly number[]): Condition =>
  (stretch) =>
    numbers.includes(stretch[element]);

export const noneOf: typeof oneOf = (element, numbers) => (stretch) => !numbers.includes(stretch[element]);

export const keptOut =
  (grahas: readonly Graha[], houses: readonly number[]): Condition =>
  (stretch) =>
    grahas.every((graha) => !houses.includes(houseOf(graha, stretch)));

export const emptyHouse = (house: number) => keptOut(GRAHAS, [house]);

export const noBhadra: Condition = ({ karana }) => !isBhadra(karana);

export const fireOnEarth: Condition = ({ tithi, weekday }) => agniVasa(tithi, weekday) === 'earth';

/** The 28th nakshatra, which overlaps the end of Uttara Ashadha and the start of Shravana. */
const ABHIJIT = { number: 28, from: 276 + 40 / 60, to: 280 + 53 / 60 };

/** The nakshatra that faces each wedding nakshatra in the panchashalaka diagram. */
const FACING: Readonly<Record<number, number>> = {
  4: ABHIJIT.number,
  5: 21,
  10: 22,
  12: 27,
  13: 26,
  15: 24,
  17: 2,
  19: 7,
  21: 5,
  26: 13,
  27: 12,
};

const arcOf = (nakshatra: number): Arc =>
  nakshatra === ABHIJIT.number ? ABHIJIT : { from: ((nakshatra - 1) * 360) / 27, to: (nakshatra * 360) / 27 };

/** No malefic stands in the Moon's nakshatra (yuti) or in the one that faces it (vedha). */
export const unafflicted: Condition = (stretch) => {
  const own = arcOf(stretch.nakshatra);
  const opposite = FACING[stretch.nakshatra];
  const facing = opposite && arcOf(opposite);
  return !MALEFICS.some(
    (graha) =>
      standsOn(graha, own, stretch) ||
      // In the diagram, Abhijit takes its degrees from the two nakshatras that it overlaps.
      (facing &&
        standsOn(graha, facing, stretch) &&
        (facing === ABHIJIT || !standsOn(graha, ABHIJIT, stretch))),
  );
};
