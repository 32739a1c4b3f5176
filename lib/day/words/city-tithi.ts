import { PAKSHA_NAMES, pakshaOf, tithiName } from '@/core/almanac/panchanga/names';
import { cityTithi } from '@/core/day/city-tithi';
import type { Day } from '@/core/day/day';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';

const strings = defineStrings({
  en: { atSunrise: (city: string, tithi: string) => `At sunrise in ${city}, the tithi is ${tithi}.` },
  ne: { atSunrise: (city, tithi) => `${city}मा सूर्योदय हुँदा ${tithi} तिथि पर्छ।` },
});

/** One line, where the tithi at the city's own sunrise is not Nepal's for that date. */
export function cityTithiLine(day: Day, f: Formatter): string | undefined {
  const tithi = cityTithi(day);
  if (!day.city || !tithi) return undefined;
  const name = `${f.name(PAKSHA_NAMES[pakshaOf(tithi)])} ${f.name(tithiName(tithi))}`;
  return strings[f.language].atSunrise(f.name(day.city.name), name);
}
