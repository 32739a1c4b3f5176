import { presentZoneName } from '../dates/zone';
import type { Bilingual } from '../text/language';
import countries from './zones.json';

/** Each country, with its zones and their Nepali names. */
export const ZONES_BY_COUNTRY: readonly (Bilingual & { zones: Partial<Record<string, string>> })[] =
  countries;

/** The place after which a zone is named. One that belongs to no country, such as UTC, has no Nepali name. */
export function zoneName(zone: string): Bilingual {
  const present = presentZoneName(zone);
  const en = present.replace(/.*\//, '').replace(/_/g, ' ');
  return { en, ne: ZONES_BY_COUNTRY.find(({ zones }) => zones[present])?.zones[present] ?? en };
}
