import { CITIES, CITY_ENTRIES } from '@/core/places/list';
import { zoneName, ZONES_BY_COUNTRY } from '@/core/places/zone-name';
import { isUsableZone, NEPAL_ZONE, RENAMED_ZONES } from '@/core/dates/zone';
import type { Bilingual } from '@/core/text/language';
import { createSearch } from '@/core/text/search';

export interface ZoneOption {
  readonly zone: string;
  readonly name: Bilingual;
  readonly region: Bilingual;
}

const LIVED_IN = new Set(CITIES.map(({ zone }) => zone));

/** Nepal comes first, then the places where Nepalis live. */
const rank = ({ zone }: ZoneOption) => (zone === NEPAL_ZONE ? 0 : LIVED_IN.has(zone) ? 1 : 2);

const ZONES: ZoneOption[] = ZONES_BY_COUNTRY.flatMap(({ zones, ...region }) =>
  Object.keys(zones).map((zone) => ({ zone, region, name: zoneName(zone) })),
).sort((a, b) => rank(a) - rank(b));

const isCity = ({ zone, name }: ZoneOption) =>
  CITIES.some((city) => city.zone === zone && city.name.en === name.en);

const search = createSearch<{ city: ZoneOption; names: string[] }>(
  [
    ...CITY_ENTRIES,
    ...ZONES.filter((option) => !isCity(option)).map((city) => ({
      city,
      names: [city.name.en, city.name.ne, city.region.en, city.region.ne],
    })),
  ],
  ({ city, names }) => [...names, city.zone],
);

/** Also finds cities that name no zone, such as Dallas. */
export const findZones = (query: string) => (query.trim() ? search(query).map(({ city }) => city) : ZONES);

/** The name, present or former, under which this device knows a zone. */
export function knownName(zone: string): string | undefined {
  const former = Object.keys(RENAMED_ZONES).filter((name) => RENAMED_ZONES[name] === zone);
  return [zone, ...former].find(isUsableZone);
}
