import { isNepalZone } from '../../dates/zone';
import type { City } from '../../places/types';
import { festivalsInCity, type CityFestivals } from '../festivals/in-city';
import { localSunOf, type LocalSun } from '../observance/local-sun';
import type { Almanac } from './types';

/**
 * An almanac that keeps tithis and festivals by the sun of a city abroad. Its calendar, panchanga,
 * holidays, muhurats and day entries are still Nepal's.
 */
export interface CityAlmanac extends Almanac {
  readonly localSun: LocalSun;
  readonly festivals: CityFestivals;
}

const opened = new WeakMap<Almanac, WeakMap<City, CityAlmanac>>();

/** Nothing in Nepal, where every town keeps Kathmandu's dates. The same pack and city give the same object. */
export function almanacAbroad(almanac: Almanac, city: City | undefined): CityAlmanac | undefined {
  if (!city || isNepalZone(city.zone)) return undefined;
  if (!opened.has(almanac)) opened.set(almanac, new WeakMap());
  const cities = opened.get(almanac)!;
  if (!cities.has(city)) {
    const localSun = localSunOf(city);
    cities.set(city, { ...almanac, localSun, festivals: festivalsInCity(almanac, city, localSun) });
  }
  return cities.get(city);
}

/** The almanac by which a city keeps its days: in Nepal, the pack's own. */
export const almanacAt = (almanac: Almanac, city: City | undefined): Almanac =>
  almanacAbroad(almanac, city) ?? almanac;
