import { useMemo } from 'react';
import type { Profile } from '@/core/family/profile';
import { KATHMANDU } from '@/core/sky/sun-times';
import { usePatro } from '@/lib/patro/use-patro';

/** A person's chart, and the Sun and Moon by both methods. Only a known time of birth loads the ephemeris. */
export function useChart(profile: Profile | undefined) {
  const { code: patro, failed, retry } = usePatro(!!profile?.moon);
  const drawn = useMemo(() => {
    if (!patro || !profile?.moon || profile.birth?.at === undefined) return undefined;
    const { at, place = KATHMANDU, modern } = profile.birth;
    const skies = { patro: patro.patroSky(profile.almanac, at), modern: patro.modernSky(at) };
    const sky = { sun: (modern ?? skies.patro).sun, moon: profile.moon.longitude };
    return { skies, chart: patro.birthChart(at, place, sky) };
  }, [patro, profile]);
  return { ...drawn, isError: failed, retry };
}

export type Skies = NonNullable<ReturnType<typeof useChart>['skies']>;
