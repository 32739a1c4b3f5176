import { findCities } from '@/core/cities/list';
import { zoneName } from '@/core/cities/zone-name';
import { isUsableZone, NEPAL_ZONE, RENAMED_ZONES } from '@/core/dates/zone';
import type { Bilingual } from '@/core/text/language';
import { createSearch } from '@/core/text/search';
import countries from './zones.json';

export interface ZoneOption {
  readonly zone: string;
  readonly name: Bilingual;
  readonly region: Bilingual;
}

/** Nepal comes first, then the places where Nepalis live, which are those that have a Nepali name. */
const rank = ({ zone, name }: ZoneOption) => (zone === NEPAL_ZONE ? 0 : name.ne === name.en ? 2 : 1);

const ZONES: ZoneOption[] = countries
  .flatMap(({ zones, ...region }) => zones.map((zone) => ({ zone, region, name: zoneName(zone) })))
  .sort((a, b) => rank(a) - rank(b));

const search = createSearch(ZONES, ({ zone, name, region }) => [
  name.en,
  name.ne,
  region.en,
  region.ne,
  zone,
]);

/** Also finds cities that name no zone, such as Dallas. */
export function findZones(query: string): ZoneOption[] {
  if (!query.trim()) return ZONES;
  const cities = findCities(query);
  const isListed = ({ zone, name }: ZoneOption) =>
    cities.some((city) => city.zone === zone && city.name.en === name.en);
  return [...cities, ...search(query).filter((option) => !isListed(option))];
}

/** The name, present or former, under which this device knows a zone. */
export function knownName(zone: string): string | undefined {
  const former = Object.keys(RENAMED_ZONES).filter((name) => RENAMED_ZONES[name] === zone);
  return [zone, ...former].find(isUsableZone);
}
