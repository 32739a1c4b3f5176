import { addMs, DAY_MS, type Instant } from '../dates/types';
import { NEPAL_ZONE, isUsableZone, offsetAt, presentZoneName } from '../dates/zone';
import { createSearch } from '../text/search';
import { ASIA_PACIFIC } from './asia-pacific';
import { EUROPE } from './europe';
import { NEPAL_TOWNS } from './nepal';
import { NORTH_AMERICA } from './north-america';
import type { City } from './types';

const idOf = (country: string, name: string) =>
  `${country}-${name
    .toLowerCase()
    .replace('ø', 'o')
    .replace(/[^a-z]+/g, '-')}`;

const inNepal = NEPAL_TOWNS.map(([en, ne, districtEn, districtNe, latitude, longitude]) => ({
  city: {
    id: idOf('np', en),
    name: { ne, en },
    region: { ne: districtNe, en: districtEn },
    zone: NEPAL_ZONE,
    latitude,
    longitude,
  },
  names: [en, ne, districtEn, districtNe, 'Nepal', 'नेपाल'],
}));

const abroad = [...ASIA_PACIFIC, ...EUROPE, ...NORTH_AMERICA].flatMap(({ code, names, zones }) =>
  Object.entries(zones).flatMap(([zone, rows]) =>
    rows.map(([en, ne, latitude, longitude, ...others]) => ({
      city: {
        id: idOf(code, en),
        name: { ne, en },
        region: { ne: names[1], en: names[0] },
        zone,
        latitude,
        longitude,
      },
      names: [en, ne, ...others, ...names],
    })),
  ),
);

/** Each city, with every name by which it is found. */
export const CITY_ENTRIES: readonly { city: City; names: string[] }[] = [...inNepal, ...abroad];

export const CITIES: readonly City[] = CITY_ENTRIES.map(({ city }) => city);

let search: ((query: string) => (typeof CITY_ENTRIES)[number][]) | undefined;

/** By town, district, state or country, in either script. */
export function findCities(query: string): City[] {
  search ??= createSearch(CITY_ENTRIES, ({ names }) => names);
  return search(query).map(({ city }) => city);
}

/** The cities of a time zone, likeliest first; failing those, the cities whose clocks agree with it all year. */
export function citiesOfZone(zone: string, now: Instant): City[] {
  const named = CITIES.filter((city) => city.zone === presentZoneName(zone));
  if (named.length > 0 || !isUsableZone(zone)) return named;
  const seasons = [now, addMs(now, 182 * DAY_MS)];
  return CITIES.filter(
    (city) =>
      isUsableZone(city.zone) && seasons.every((at) => offsetAt(at, city.zone) === offsetAt(at, zone)),
  );
}
