import type { Almanac } from '../almanac/pack/types';
import { birthOf, type Birth } from './birth';
import { birthMoon, type BirthMoon } from './moon';
import type { Person } from './person';
import { starOf, type Star } from './star';

/** All that the pack alone tells of a person. Each part is missing where too little is known. */
export interface Profile {
  readonly almanac: Almanac;
  readonly person: Person;
  readonly birth?: Birth;
  readonly star?: Star;
  readonly moon?: BirthMoon;
}

export function profileOf(almanac: Almanac, person: Person): Profile {
  const [birth, star] = [birthOf(almanac, person.birth), starOf(almanac, person)];
  return { almanac, person, birth, star, moon: birth && star && birthMoon(almanac, birth, star) };
}
