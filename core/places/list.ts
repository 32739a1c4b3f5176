import { NEPAL_ZONE } from '../dates/zone';
import { ASIA_PACIFIC } from './asia-pacific';
import { EUROPE } from './europe';
import { NEPAL_TOWNS } from './nepal';
import { NORTH_AMERICA } from './north-america';
import type { City } from './types';

export const idOf = (country: string, name: string) =>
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
