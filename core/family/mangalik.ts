import { houseFrom, type Graha } from '../sky/grahas';
import type { Houses } from './houses';

const MANGALIK_HOUSES = [1, 4, 7, 8, 12];

export type Lifting = 'saturn' | 'moonAndVenus' | 'jupiter' | 'rahu' | 'withRahu';

export interface Mangalik {
  /** Mars's, from the lagna. */
  readonly house: number;
  readonly present: boolean;
  /** What Nepal's almanacs take to cancel it. */
  readonly liftedBy: readonly Lifting[];
}

export function mangalikOf({ signs }: Houses): Mangalik {
  const house = (graha: Graha) => houseFrom(signs.lagna, signs[graha]);
  const present = MANGALIK_HOUSES.includes(house('mars'));
  const lifts: Record<Lifting, boolean> = {
    saturn: [1, 4, 7, 9, 12].includes(house('saturn')),
    moonAndVenus: house('moon') === 2 && house('venus') === 2,
    jupiter: [5, 7, 9].includes(houseFrom(signs.jupiter, signs.mars)),
    rahu: [1, 4, 7, 10].includes(house('rahu')),
    withRahu: signs.mars === signs.rahu,
  };
  const liftedBy = (Object.keys(lifts) as Lifting[]).filter((each) => present && lifts[each]);
  return { house: house('mars'), present, liftedBy };
}
