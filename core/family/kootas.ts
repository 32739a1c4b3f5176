import { houseFrom } from '../sky/grahas';
import { nakshatraOf, rashiOf } from './quarters';
import { isHardTara, taraFrom } from './tara';
import {
  ganaOf,
  lordOf,
  nadiOf,
  varnaOf,
  VARNAS,
  vashyaOf,
  yoniOf,
  YONIS,
  type Gana,
  type SignLord,
  type Yoni,
} from './traits';

/** In order of weight: the first is worth 1 point and the last 8. */
export const KOOTAS = ['varna', 'vashya', 'tara', 'yoni', 'maitri', 'gana', 'bhakuta', 'nadi'] as const;
export type Koota = (typeof KOOTAS)[number];

/** A digit for each of `YONIS`. */
const YONI_POINTS: Record<Yoni, string> = {
  horse: '42232221013321',
  elephant: '24332222312320',
  sheep: '23421213312031',
  serpent: '33242111122202',
  dog: '22124212210211',
  cat: '22212402213321',
  rat: '22111042222212',
  cow: '12312224303221',
  buffalo: '03312223412221',
  tiger: '11121120141121',
  deer: '32220323214221',
  monkey: '33022322212432',
  mongoose: '22301212222342',
  lion: '10121121111224',
};

/** The groom's, then the bride's. */
const GANA_POINTS: Record<Gana, Record<Gana, number>> = {
  deva: { deva: 6, manushya: 6, rakshasa: 0 },
  manushya: { deva: 5, manushya: 6, rakshasa: 0 },
  rakshasa: { deva: 1, manushya: 0, rakshasa: 6 },
};

const REGARDS: Record<SignLord, { friends: SignLord[]; enemies: SignLord[] }> = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
};

const MAITRI_POINTS = {
  friend: { friend: 5, neutral: 4, enemy: 1 },
  neutral: { friend: 4, neutral: 3, enemy: 0.5 },
  enemy: { friend: 1, neutral: 0.5, enemy: 0 },
};

function regard(lord: SignLord, other: SignLord) {
  if (lord === other || REGARDS[lord].friends.includes(other)) return 'friend';
  return REGARDS[lord].enemies.includes(other) ? 'enemy' : 'neutral';
}

function vashyaPoints(rashis: number[]): number {
  const others = rashis.map(vashyaOf).filter((vashya) => vashya !== 'manava');
  if (others.length !== 1) return 2;
  return others[0] === 'kita' ? 1 : 0.5;
}

const taraPoints = (from: number, to: number) => (isHardTara(taraFrom(from, to)) ? 0 : 1.5);

/** The points of a groom's quarter with a bride's. */
export function kootaPoints(groom: number, bride: number): Record<Koota, number> {
  const [hisRashi, herRashi] = [rashiOf(groom), rashiOf(bride)];
  const [hisLord, herLord] = [lordOf(hisRashi), lordOf(herRashi)];
  const [his, hers] = [nakshatraOf(groom), nakshatraOf(bride)];
  return {
    varna: VARNAS.indexOf(varnaOf(herRashi)) < VARNAS.indexOf(varnaOf(hisRashi)) ? 0 : 1,
    vashya: vashyaPoints([hisRashi, herRashi]),
    tara: taraPoints(his, hers) + taraPoints(hers, his),
    yoni: Number(YONI_POINTS[yoniOf(his)][YONIS.indexOf(yoniOf(hers))]),
    maitri: MAITRI_POINTS[regard(hisLord, herLord)][regard(herLord, hisLord)],
    gana: GANA_POINTS[ganaOf(his)][ganaOf(hers)],
    bhakuta: [2, 12, 5, 9, 6, 8].includes(houseFrom(hisRashi, herRashi)) ? 0 : 7,
    nadi: nadiOf(his) === nadiOf(hers) ? 0 : 8,
  };
}
