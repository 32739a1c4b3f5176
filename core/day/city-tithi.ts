import type { Day } from './day';
import { citySun } from './sun';
import { tithiOf } from './tithi';

/** The tithi at the city's own sunrise, if it has one and the tithi is not Nepal's for that date. */
export function cityTithi(day: Day): number | undefined {
  const sunrise = citySun(day)?.sunrise;
  if (sunrise === undefined) return undefined;
  const local = day.almanac.panchanga.at('tithi', sunrise).number;
  return local === tithiOf(day).number ? undefined : local;
}
