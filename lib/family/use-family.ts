import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Almanac } from '@/core/almanac/pack/types';
import type { Clues, Person } from '@/core/family/person';
import { starOf, type Star } from '@/core/family/star';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { peopleOf } from './people';
import { rashiWords } from './words/star';

export interface Member {
  readonly person: Person;
  /** Missing for someone of whom only the name is known. */
  readonly star: Star | undefined;
}

/** Every picker on a screen asks for the same list, so its stars are worked out once. */
const known = new WeakMap<readonly Person[], { almanac: Almanac; members: Member[] }>();

function membersOf(people: readonly Person[], almanac: Almanac): Member[] {
  const last = known.get(people);
  if (last?.almanac === almanac) return last.members;
  const members = people
    .map((person) => ({ person, added: Date.parse(person.createdAt) }))
    .sort((a, b) => a.added - b.added || (a.person.id < b.person.id ? -1 : 1))
    .map(({ person }) => ({ person, star: starOf(almanac, person) }));
  known.set(people, { almanac, members });
  return members;
}

/** The saved people, in the order in which they were added. */
export function useFamily() {
  const almanac = useAlmanac();
  const people = peopleOf(useRuntime());
  useEffect(() => {
    if (people.store.getState().status !== 'ready') void people.load();
  }, [people]);
  const { status, items, unreadableIds } = useStore(people.store);
  const members = membersOf(items, almanac);
  return { status, members, unreadableIds, reload: people.load };
}

/** A saved person, or a rashi or nwaran name that is not saved. Beside a person, the rest settle a doubt. */
export interface Who extends Omit<Clues, 'birth' | 'pada'> {
  readonly personId?: string;
}

export interface Someone {
  /** The person's name, the nwaran name or, failing both, the rashi's. */
  readonly name: string;
  readonly star: Star;
  readonly person?: Person;
}

/** Nothing until a rashi can be told, and for a person who has since been deleted. */
export function useSomeone(who: Who | undefined): Someone | undefined {
  const almanac = useAlmanac();
  const f = useFormat();
  const person = useFamily().members.find((member) => member.person.id === who?.personId)?.person;
  return useMemo(() => {
    if (!who || (who.personId && !person)) return undefined;
    const clues = person
      ? { ...person, rashi: person.rashi ?? who.rashi, nakshatra: person.nakshatra ?? who.nakshatra }
      : who;
    const star = starOf(almanac, clues);
    return star && { name: person?.name ?? who.nwaranName?.trim() ?? rashiWords(star, f), star, person };
  }, [who, person, almanac, f]);
}
