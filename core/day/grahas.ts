import { SETTING_PLANETS, type Ingress } from '../almanac/planets/section';
import { addMinutes, addMs, DAY_MS } from '../dates/types';
import { degreesPast, GRAHAS, signOf, type Graha } from '../sky/grahas';
import { LUMINARIES } from '../sky/methods';
import { siderealLongitude } from '../sky/planets';
import { oncePerDay, type Day } from './day';
import { localDayOf } from './local-day';
import { yearStatusOf } from './year';

export interface GrahaPlace {
  readonly graha: Graha;
  /** Degrees from the start of Mesha. */
  readonly longitude: number;
  readonly sign: number;
  /** Rahu and Ketu always move backwards, so patros do not mark them. */
  readonly retrograde: boolean;
}

/** At the city's sunrise. The Sun and Moon follow the year's method, so that they agree with its panchanga. */
export const grahasOf = oncePerDay((day): GrahaPlace[] => {
  const { start } = localDayOf(day).whole;
  const luminaries = LUMINARIES[yearStatusOf(day).method];
  return GRAHAS.map((graha) => {
    const isLuminary = graha === 'sun' || graha === 'moon';
    const longitude = isLuminary ? luminaries[graha](start) : siderealLongitude(graha, start);
    const canTurn = !isLuminary && graha !== 'rahu' && graha !== 'ketu';
    const retrograde = canTurn && degreesPast(longitude, siderealLongitude(graha, addMinutes(start, 10))) < 0;
    return { graha, longitude, sign: signOf(longitude), retrograde };
  });
});

/** Longer than Saturn stays in a sign. */
const LONGEST_STAY_MS = 1100 * DAY_MS;

/** Each planet's next change of sign after the city's sunrise, soonest first. */
export function comingIngresses(day: Day): Ingress[] {
  const { start } = localDayOf(day).whole;
  const ahead = { start, end: addMs(start, LONGEST_STAY_MS) };
  return GRAHAS.flatMap((graha) =>
    graha === 'sun' || graha === 'moon' ? [] : day.almanac.planets.ingresses(graha, ahead).slice(0, 1),
  ).sort((a, b) => a.at - b.at);
}

/** Jupiter's and Venus's present or next asta. */
export const astasOf = ({ almanac, number }: Day) =>
  SETTING_PLANETS.flatMap((planet) => almanac.planets.asta(planet, number) ?? []);
