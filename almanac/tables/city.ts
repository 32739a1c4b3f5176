import type { City } from '@/core/places/types';
import { findCities, WORLD_ENTRIES } from '@/core/places/world';
import { InputError } from '../errors';
import { plainName, type Cell } from './table';

const MOST_SUGGESTED = 3;

/** A city by its id, its name or a name that it alone has. A near miss is only suggested, since another city has other days. */
export const city: Cell<City> = (text) => {
  const wanted = plainName(text);
  const isAmong = (names: readonly string[]) => names.some((name) => plainName(name) === wanted);
  const found = WORLD_ENTRIES.find(({ city: { id, name } }) => isAmong([id, name.en, name.ne]));
  if (found) return found.city;
  const [alone, rival] = WORLD_ENTRIES.filter(({ names }) => isAmong(names));
  if (alone && !rival) return alone.city;
  const near = wanted ? findCities(text).slice(0, MOST_SUGGESTED) : [];
  const advice = near.length > 0 ? near.map(({ name }) => name.en).join(' or ') : 'the nearest large city';
  throw new InputError(`There is no city "${text}" in the list. Try ${advice}.`);
};
