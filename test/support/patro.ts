import { openPackFile } from '@/almanac/bundled';
import { packInstant } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { CITIES } from '@/core/places/list';

export const almanac = openPackFile();
export const cityNamed = (name) => CITIES.find((city) => city.name.en === name);

export const numberOf = (adDate) => Date.parse(adDate) / 86_400_000;
export const dayOn = (adDate, city) => dayAt({ almanac, city }, numberOf(adDate));

/** A time in Nepal. Hours past 24 belong to the next morning. */
export function inNepal(adDate, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return packInstant(numberOf(adDate), hours * 60 + minutes);
}

export const minutesApart = (one, other) => Math.abs(one - other) / 60_000;
export const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];
