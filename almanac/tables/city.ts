import { CITY_ENTRIES, findCities } from '@/core/places/list';
import type { City } from '@/core/places/types';
import { InputError } from '../errors';
import { plainName, type Cell } from './table';

const MOST_SUGGESTED = 3;

/** A city by its id or its whole name. A near miss is only suggested, since another city has other days. */
export const city: Cell<City> = (text) => {
  const wanted = plainName(text);
  const found = CITY_ENTRIES.find(({ city: { id, name } }) =>
    [id, name.en, name.ne].map(plainName).includes(wanted),
  );
  if (found) return found.city;
  const near = wanted ? findCities(text).slice(0, MOST_SUGGESTED) : [];
  const advice = near.length > 0 ? near.map(({ name }) => name.en).join(' or ') : 'the nearest large city';
  throw new InputError(`There is no city "${text}" in the list. Try ${advice}.`);
};
