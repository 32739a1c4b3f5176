import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/core/dates/types';
import { isNepalZone, presentZoneName } from '@/core/dates/zone';
import { KATHMANDU_ID } from '@/core/day/sun';
import { mainCityOf } from '@/core/places/main-city';
import { citySchema } from '@/core/places/schema';
import type { City } from '@/core/places/types';
import { zoneName } from '@/core/places/zone-name';
import type { Bilingual } from '@/core/text/language';
import { defineRecord } from '@/lib/storage/define';
import { perRuntime } from './runtime';

/** The whole city is stored, so that Home needs no list to show it. While it is null, the zone names the city. */
export const cityChoiceOf = defineRecord({
  key: 'city',
  version: 1,
  schema: z.object({ city: z.nullable(citySchema) }),
  defaults: { city: null },
  backup: { name: { en: 'City', ne: 'सहर' } },
});

export interface UserPlace {
  readonly name: Bilingual;
  /** Missing in Kathmandu, whose sun the pack holds, and in a zone such as UTC that names no place. */
  readonly city?: City;
  /** What the zone in use is called here: "Dallas" rather than "Chicago". */
  readonly clockName?: Bilingual;
}

export const IN_KATHMANDU: UserPlace = { name: { ne: 'काठमाडौं', en: 'Kathmandu' } };

function placeFrom(chosen: City | null, zone: string, now: Instant): UserPlace {
  if (chosen ? chosen.id === KATHMANDU_ID : isNepalZone(zone)) return IN_KATHMANDU;
  // A city and a zone that were stored or restored apart both stand, until the user next chooses a place.
  if (chosen && presentZoneName(chosen.zone) !== presentZoneName(zone))
    return { name: chosen.name, city: chosen };
  const city = chosen ?? mainCityOf(zone, now);
  return city ? { name: city.name, city: { ...city, zone }, clockName: city.name } : { name: zoneName(zone) };
}

/** Where the user is: the chosen city, or else the main one of the zone in use. */
export const placeOf = perRuntime((runtime) => {
  const { present } = runtime;
  const choice = cityChoiceOf(runtime).store;
  const read = () => placeFrom(choice.getState().city, present.getState().zone, present.getState().now);
  const place = createStore(read);
  const refresh = () => place.setState(read(), true);
  choice.subscribe(refresh);
  present.subscribe(({ zone }, before) => zone !== before.zone && refresh());
  return place;
});
