import { presentZoneName } from '../dates/zone';
import type { Bilingual } from '../text/language';
import countries from './zones.json';

/** The place after which a zone is named, with the time zone database's coordinates for it. */
type Namesake = readonly [ne: string, north: number, east: number];

export const ZONES_BY_COUNTRY = countries as unknown as readonly (Bilingual & {
  zones: Readonly<Record<string, Namesake>>;
})[];

/** "New York" for America/New_York. */
export const namesakeOf = (zone: string) => zone.replace(/.*\//, '').replace(/_/g, ' ');

/** The place after which a zone is named. One that belongs to no country, such as UTC, has no Nepali name. */
export function zoneName(zone: string): Bilingual {
  const present = presentZoneName(zone);
  const en = namesakeOf(present);
  return { en, ne: ZONES_BY_COUNTRY.find(({ zones }) => zones[present])?.zones[present]?.[0] ?? en };
}
