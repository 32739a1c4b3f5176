import { useMemo } from 'react';
import * as z from 'zod/mini';
import { useStore } from 'zustand';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { presentZoneName } from '@/core/dates/zone';
import { zoneOf } from '@/core/day/local-day';
import { KATHMANDU_ID } from '@/core/day/sun';
import { heldInKathmandu, type HeldMuhurat } from '@/core/muhurat/held';
import { citySchema } from '@/core/places/schema';
import type { City } from '@/core/places/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';
import { useFormat } from '@/lib/i18n/use-i18n';
import { usePatro } from '@/lib/patro/use-patro';
import { useCity } from '@/lib/places/city';
import { IN_KATHMANDU } from '@/lib/runtime/place';
import { useRuntime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';

/** Where ceremonies are held. While it is null, that is wherever the user is. */
export const ceremonyTownOf = defineRecord({
  key: 'muhurat-town',
  version: 1,
  schema: z.object({ town: z.nullable(citySchema) }),
  defaults: { town: null },
  backup: { name: { en: 'Town for ceremonies', ne: 'शुभकार्य हुने ठाउँ' } },
});

export interface Venue {
  /** Undefined for Kathmandu. */
  readonly town: City | undefined;
  readonly name: string;
  /** Tells times on the town's clock. */
  readonly f: Formatter;
  readonly isOnUsersClock: boolean;
  /** Kathmandu goes without saying for a user who is there. */
  readonly needsNaming: boolean;
}

export function useVenue(): Venue {
  const almanac = useAlmanac();
  const own = useFormat();
  const city = useCity();
  const chosen = useStore(ceremonyTownOf(useRuntime()).store, ({ town }) => town);
  return useMemo(() => {
    const town = chosen?.id === KATHMANDU_ID ? undefined : (chosen ?? city);
    const zone = zoneOf({ almanac, city: town });
    const isOnUsersClock = presentZoneName(zone) === presentZoneName(own.zone);
    const clockName = zone === town?.zone ? town.name : undefined;
    return {
      town,
      name: own.name((town ?? IN_KATHMANDU).name),
      f: createFormatter({ ...own, zone, clockName, calendar: almanac.calendar }),
      isOnUsersClock,
      needsNaming: !!town || !!city || !isOnUsersClock,
    };
  }, [almanac, own, city, chosen]);
}

/** Each muhurat in the town for which it was last worked out. */
const workedOut = new WeakMap<Muhurat, HeldMuhurat>();

export type AtVenue = (muhurat: Muhurat) => HeldMuhurat;

/** `atVenue` is missing until a town's code has loaded: Kathmandu's times never stand in. */
export function useAtVenue(needed = true): { atVenue?: AtVenue; retry?: () => void } {
  const almanac = useAlmanac();
  const { town } = useVenue();
  const rules = usePatro(needed && !!town);
  const heldInTown = rules.code?.heldInTown;
  const atVenue = useMemo((): AtVenue | undefined => {
    if (!town) return (muhurat) => heldInKathmandu(almanac, muhurat);
    if (!heldInTown) return undefined;
    return (muhurat) => {
      if (workedOut.get(muhurat)?.town !== town) workedOut.set(muhurat, heldInTown(almanac, muhurat, town));
      return workedOut.get(muhurat)!;
    };
  }, [almanac, town, heldInTown]);
  return { atVenue, retry: !atVenue && rules.failed ? rules.retry : undefined };
}
