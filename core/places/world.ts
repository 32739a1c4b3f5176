import { createSearch } from '../text/search';
import { CITIES, CITY_ENTRIES, idOf } from './list';
import type { City } from './types';
import { namesakeOf, ZONES_BY_COUNTRY } from './zone-name';

/** Asia/Qatar is named for a country whose city is listed, and Asia/Tokyo for the city itself. */
const LISTED = new Set(CITIES.flatMap(({ zone, name, region }) => [zone + name.en, zone + region.en]));

const namesakes = ZONES_BY_COUNTRY.flatMap(({ zones, ...region }) =>
  Object.entries(zones).flatMap(([zone, [ne, latitude, longitude]]) => {
    const en = namesakeOf(zone);
    if (LISTED.has(zone + en)) return [];
    const city: City = { id: idOf('zone', zone), name: { ne, en }, region, zone, latitude, longitude };
    return { city, names: [en, ne, region.en, region.ne] };
  }),
);

/** The cities where Nepalis live, then the place after which each other time zone is named. */
export const WORLD_ENTRIES = [...CITY_ENTRIES, ...namesakes];

export const WORLD_CITIES: readonly City[] = WORLD_ENTRIES.map(({ city }) => city);

const search = createSearch(WORLD_ENTRIES, ({ names }) => names);

/** By town, district, state or country in either script, or by a zone's whole name. */
export function findCities(query: string): City[] {
  const zone = query.trim().toLowerCase();
  const inZone = WORLD_CITIES.filter((city) => city.zone.toLowerCase() === zone);
  return inZone.length > 0 ? inZone : search(query).map(({ city }) => city);
}
