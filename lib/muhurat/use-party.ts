import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { feedingMonths, type Child } from '@/core/almanac/muhurat/pasni';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import type { DayNumber } from '@/core/dates/types';
import { birthOf } from '@/core/family/birth';
import { ROLES_IN, type Participant, type Role } from '@/core/muhurat/checks';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useSomeone, type Who } from '@/lib/family/use-family';
import { useKeptState } from '@/lib/runtime/use-kept-state';

const CHILD_OF = { male: 'boy', female: 'girl' } as const;

/** Guna milan keeps its couple under the same names, so they carry over. A link may name the baby. */
function useRole(role: Role) {
  const { person } = useLocalSearchParams<{ person?: string }>();
  const linkedId = role === 'baby' ? person : undefined;
  const [kept, keep] = useKeptState<Who>(`family.${role}`);
  const who = useMemo(() => (linkedId ? { personId: linkedId } : kept), [linkedId, kept]);
  const someone = useSomeone(who);
  return {
    role,
    who,
    participant: useMemo((): Participant | undefined => someone && { ...someone, role }, [someone, role]),
    choose(chosen: Who | undefined) {
      keep(chosen);
      if (linkedId) router.setParams({ person: undefined });
    },
  };
}

export type Party = ReturnType<typeof useParty>;

/** Whom a ceremony is for. None of it is stored. */
export function useParty(ceremony: Ceremony) {
  const almanac = useAlmanac();
  const [firstRole, secondRole] = ROLES_IN[ceremony];
  const first = useRole(firstRole);
  const second = useRole(secondRole ?? firstRole);
  const partner = secondRole && second.participant;
  const people = useMemo(
    () => [first.participant, partner].filter((each) => each !== undefined),
    [first.participant, partner],
  );

  const [typedBirth, setBirth] = useKeptState<DayNumber>('muhurat.birth');
  const [chosenChild, setChild] = useKeptState<Child>('muhurat.child');
  const saved = first.participant?.person;
  const savedBirth = useMemo(() => birthOf(almanac, saved?.birth)?.day, [almanac, saved]);
  const birth = savedBirth ?? typedBirth;
  const child = saved?.gender ? CHILD_OF[saved.gender] : chosenChild;
  const isPasni = ceremony === 'pasni';
  const months = useMemo(
    () =>
      isPasni && birth !== undefined && child ? feedingMonths(almanac.calendar, birth, child) : undefined,
    [almanac, isPasni, birth, child],
  );

  const slots = secondRole ? [first, second] : [first];
  return {
    slots,
    people,
    feedingMonths: months,
    /** Only what the baby's saved details leave open is asked for. */
    baby: isPasni
      ? { birth, child, setBirth, setChild, asksBirth: savedBirth === undefined, asksChild: !saved?.gender }
      : undefined,
    clear() {
      for (const { choose } of slots) choose(undefined);
      if (!isPasni) return;
      setBirth(undefined);
      setChild(undefined);
    },
  };
}
