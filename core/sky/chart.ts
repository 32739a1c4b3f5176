import { DAY_MS, type Instant } from '../dates/types';
import { GRAHAS, signOf, type Graha } from './grahas';
import { siderealLongitude } from './planets';

/** Each graha's sign, 1–12. */
export type Chart = Readonly<Record<Graha, number>>;

/** A little over the most degrees that each moves in a day, forwards or back. */
export const TOP_SPEED = {
  mars: 0.9,
  mercury: 2.4,
  jupiter: 0.27,
  venus: 1.4,
  saturn: 0.15,
  rahu: 0.06,
  ketu: 0.06,
};

/** Placing a planet is costly, so it is placed again only once it could have reached an edge of its sign. */
function signsAt(graha: keyof typeof TOP_SPEED, instants: readonly Instant[]): number[] {
  let sign = 0;
  let holdsUntil = -Infinity;
  return instants.map((instant) => {
    if (instant >= holdsUntil) {
      const longitude = siderealLongitude(graha, instant);
      const toEdge = Math.min(longitude % 30, 30 - (longitude % 30));
      sign = signOf(longitude);
      holdsUntil = instant + (toEdge / TOP_SPEED[graha]) * DAY_MS;
    }
    return sign;
  });
}

/**
 * A chart for each of `instants`, such as a city's sunrises, which must be in order. The planets are modern.
 * The caller gives the Sun's and Moon's signs, so that a chart agrees with the panchanga shown beside it.
 */
export function chartsAt(
  instants: readonly Instant[],
  luminarySign: (luminary: 'sun' | 'moon', instant: Instant) => number,
): Chart[] {
  const courses = GRAHAS.map((graha) => ({
    graha,
    signs:
      graha === 'sun' || graha === 'moon'
        ? instants.map((instant) => luminarySign(graha, instant))
        : signsAt(graha, instants),
  }));
  return instants.map(
    (_, index) => Object.fromEntries(courses.map(({ graha, signs }) => [graha, signs[index]])) as Chart,
  );
}
