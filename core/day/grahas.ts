import { SETTING_PLANETS, type Ingress } from '../almanac/planets/section';
import { addMs, DAY_MS } from '../dates/types';
import { grahaPlaces, type GrahaPlace } from '../sky/graha-places';
import { GRAHAS } from '../sky/grahas';
import { LUMINARIES } from '../sky/methods';
import { oncePerDay, type Day } from './day';
import { localDayOf } from './local-day';
import { yearStatusOf } from './year';

/** At the city's sunrise. The Sun and Moon follow the year's method, so that they agree with its panchanga. */
export const grahasOf = oncePerDay((day): GrahaPlace[] => {
  const { start } = localDayOf(day).whole;
  const { sun, moon } = LUMINARIES[yearStatusOf(day).method];
  return grahaPlaces(start, { sun: sun(start), moon: moon(start) });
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
