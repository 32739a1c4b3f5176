import type { Rite, WindowRule } from '../../almanac/muhurat/types';
import {
  MALEFICS,
  all,
  emptyHouse,
  fireOnEarth,
  keptOut,
  noBhadra,
  noneOf,
  oneOf,
  unafflicted,
  type Condition,
} from './conditions';
import {
  adhikMonth,
  chaturmas,
  eclipseNight,
  kshayaMonth,
  planetSet,
  pradoshaEvening,
  sorhaShraddha,
  type Season,
} from './seasons';

export interface RiteRules {
  /** BS months, weekdays (0 is Sunday) and seasons choose possible days. A published day stands regardless. */
  readonly months?: readonly number[];
  readonly weekdays?: readonly number[];
  readonly closed: readonly Season[];
  /** The day goes by its tithi at sunrise, so a possible day's first window opens then. */
  readonly fromSunrise?: true;
  readonly until: 'noon' | 'sunset' | 'next-sunrise';
  readonly window: Partial<Record<WindowRule, Condition>>;
}

// The classes into which tradition sorts the nakshatras.
const FIXED = [4, 12, 21, 26];
const GENTLE = [5, 14, 17, 27];
const SWIFT = [1, 8, 13];
const MOVING = [7, 15, 22, 23, 24];

const inBothFortnights = (tithis: readonly number[]) => tithis.flatMap((tithi) => [tithi, tithi + 15]);
const DARK_MOON = [28, 29, 30, 1];
const RIKTA_OR_AUNSI = [...inBothFortnights([4, 9, 14]), 30];

const MOVABLE_SIGNS = [1, 4, 7, 10];
const KUMBHA = 11;
const [VYATIPATA, VAIDHRITI] = [17, 27];

const USUALLY_CLOSED = [adhikMonth, kshayaMonth, planetSet, eclipseNight];
const CLEAN_TIME = { bhadra: noBhadra, yoga: noneOf('yoga', [VYATIPATA, VAIDHRITI]) };

const PUJA = { closed: [sorhaShraddha, ...USUALLY_CLOSED], fromSunrise: true, until: 'sunset' } as const;

const HOUSE = {
  weekdays: [1, 3, 4, 5, 6],
  closed: USUALLY_CLOSED,
  until: 'sunset',
  window: {
    ...CLEAN_TIME,
    nakshatra: oneOf('nakshatra', [...FIXED, ...GENTLE, 8, 13, 15, 23, 24]),
    tithi: noneOf('tithi', RIKTA_OR_AUNSI),
    lagna: noneOf('lagna', MOVABLE_SIGNS),
    houses: emptyHouse(8),
  },
} as const;

/** docs/engineering/muhurats.md gives these in words. */
export const RULES: Record<Rite, RiteRules> = {
  bibaha: {
    months: [1, 2, 3, 8, 10, 11],
    closed: [chaturmas, ...USUALLY_CLOSED],
    until: 'next-sunrise',
    window: {
      ...CLEAN_TIME,
      nakshatra: oneOf('nakshatra', [...FIXED, 5, 10, 13, 15, 17, 19, 27]),
      tithi: noneOf('tithi', DARK_MOON),
      affliction: unafflicted,
      lagna: keptOut(MALEFICS, [1, 7]),
      houses: all(
        emptyHouse(7),
        keptOut(['moon'], [6, 8, 12]),
        keptOut(['mars'], [8]),
        keptOut(['venus'], [6]),
      ),
    },
  },
  pasni: {
    weekdays: [1, 3, 4, 5],
    closed: [eclipseNight],
    until: 'sunset',
    window: {
      ...CLEAN_TIME,
      nakshatra: oneOf('nakshatra', [...FIXED, ...GENTLE, ...SWIFT, ...MOVING]),
      tithi: noneOf('tithi', [...inBothFortnights([1, 4, 6, 8, 9, 11, 12, 14]), ...DARK_MOON]),
      lagna: keptOut(['moon'], [1, 6, 8]),
      houses: emptyHouse(10),
    },
  },
  bratabandha: {
    months: [10, 11, 12, 1, 2, 3],
    weekdays: [0, 1, 3, 4, 5],
    closed: [chaturmas, pradoshaEvening, ...USUALLY_CLOSED],
    until: 'noon',
    window: {
      ...CLEAN_TIME,
      nakshatra: noneOf('nakshatra', [2, 3, 10, 16, 18]),
      tithi: oneOf('tithi', [...inBothFortnights([2, 3, 5]), 10, 11, 12]),
      lagna: keptOut(['moon'], [6, 8]),
      houses: emptyHouse(8),
    },
  },
  rudri: {
    ...PUJA,
    window: { tithi: oneOf('tithi', [2, 5, 6, 7, 9, 12, 13, 14, 16, 19, 20, 21, 23, 26, 27, 28]) },
  },
  hom: { ...PUJA, window: { tithi: fireOnEarth } },
  'griha-pravesh': { ...HOUSE, months: [1, 2, 10, 11] },
  'griha-arambha': { ...HOUSE, months: [1, 4, 7, 8, 9, 11] },
  byapar: {
    weekdays: [0, 1, 3, 4, 5, 6],
    closed: USUALLY_CLOSED,
    until: 'sunset',
    window: {
      ...CLEAN_TIME,
      nakshatra: oneOf('nakshatra', [...FIXED, ...GENTLE, ...SWIFT]),
      tithi: noneOf('tithi', RIKTA_OR_AUNSI),
      lagna: noneOf('lagna', [KUMBHA]),
      houses: keptOut(MALEFICS, [8, 12]),
    },
  },
  mundan: {
    weekdays: [1, 3, 4, 5],
    closed: USUALLY_CLOSED,
    until: 'sunset',
    window: {
      ...CLEAN_TIME,
      nakshatra: oneOf('nakshatra', [...SWIFT, ...MOVING, 5, 14, 18, 27]),
      tithi: oneOf('tithi', [...inBothFortnights([2, 3, 5, 7, 10, 11]), 13]),
      lagna: keptOut(['moon'], [6, 8, 12]),
      houses: emptyHouse(8),
    },
  },
};
