import type { Almanac } from '../almanac/pack/types';
import { kootaPoints, KOOTAS, type Koota } from './kootas';
import type { Person } from './person';
import { nakshatraOf, rashiOf } from './quarters';
import { starOf, type Star } from './star';

export const MOST_GUNAS = 36;

/** The two are equal unless a nakshatra or rashi is in doubt. */
export interface Points {
  readonly least: number;
  readonly most: number;
}

export interface Match {
  readonly total: Points;
  readonly rows: readonly { koota: Koota; points: Points; outOf: number }[];
  /** Exceptions that almanacs allow. They restore no points. */
  readonly eased: readonly ('bhakuta' | 'nadi')[];
}

const spread = (values: number[]): Points => ({ least: Math.min(...values), most: Math.max(...values) });

/** Guna milan, over every place where each Moon may be. */
export function matchOf(groom: Star, bride: Star): Match {
  const pairs = groom.quarters.flatMap((his) =>
    bride.quarters.map((hers) => {
      const points = kootaPoints(his, hers);
      const isNear = rashiOf(his) === rashiOf(hers) || nakshatraOf(his) === nakshatraOf(hers);
      const eased = {
        bhakuta: points.bhakuta === 0 && points.maitri === 5,
        nadi: points.nadi === 0 && isNear && his !== hers,
      };
      return { points, eased };
    }),
  );
  return {
    total: spread(pairs.map(({ points }) => KOOTAS.reduce((sum, koota) => sum + points[koota], 0))),
    rows: KOOTAS.map((koota, index) => ({
      koota,
      points: spread(pairs.map(({ points }) => points[koota])),
      outOf: index + 1,
    })),
    eased: (['bhakuta', 'nadi'] as const).filter((koota) => pairs.every(({ eased }) => eased[koota])),
  };
}

interface Partner {
  readonly star: Star;
  readonly person?: Person;
}

/** Birth is matched with birth or, failing that, name with name. Nothing where only one of each is known. */
export function comparableStars(almanac: Almanac, groom: Partner, bride: Partner) {
  const isOfBirth = ({ star, person }: Partner) => star.basis !== 'name' || !!person?.nakshatra;
  if (isOfBirth(groom) && isOfBirth(bride))
    return { by: 'birth' as const, groom: groom.star, bride: bride.star };
  const ofName = ({ star, person }: Partner) =>
    star.basis === 'name'
      ? star
      : starOf(almanac, { nwaranName: person?.nwaranName, syllable: person?.syllable });
  const [his, hers] = [ofName(groom), ofName(bride)];
  return his && hers && { by: 'name' as const, groom: his, bride: hers };
}
