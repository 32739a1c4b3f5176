import { CITIES, findCities } from '@/core/cities/list';
import { isUsableZone, NEPAL_ZONE, RENAMED_ZONES } from '@/core/dates/zone';
import type { Bilingual } from '@/core/text/language';
import { createSearch } from '@/core/text/search';
import { zoneCity } from '@/lib/i18n/formatter';
import countries from './zones.json';

export interface ZoneOption {
  readonly zone: string;
  readonly name: Bilingual;
  readonly region: Bilingual;
}

/** Every zone, Nepal's first. Its city has a Nepali name where our list of cities knows it. */
const ZONES: ZoneOption[] = countries
  .flatMap(({ zones, ...region }) =>
    zones.map((zone) => {
      const city = zoneCity(zone);
      const known = CITIES.find((each) => each.zone === zone && each.name.en === city);
      return known ?? { zone, region, name: { en: city, ne: city } };
    }),
  )
  .sort((a, b) => Number(b.zone === NEPAL_ZONE) - Number(a.zone === NEPAL_ZONE));

const search = createSearch(ZONES, ({ zone, name, region }) => [
  name.en,
  name.ne,
  region.en,
  region.ne,
  zone,
]);

/** Also finds cities that name no zone, such as Dallas. */
export function findZones(query: string): ZoneOption[] {
  return query.trim() ? [...new Set([...findCities(query), ...search(query)])] : ZONES;
}

/** The name, present or former, under which this device knows a zone. */
export function knownName(zone: string): string | undefined {
  const former = Object.keys(RENAMED_ZONES).filter((name) => RENAMED_ZONES[name] === zone);
  return [zone, ...former].find(isUsableZone);
}
