import type { DayNumber, Instant } from '@/core/dates/types';
import { isNepalZone, NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { DayContext } from '@/core/day/day';
import { isOver, type KeptFestival } from '@/core/day/kept';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { dateAbroad } from './both-days';

const strings = defineStrings({
  en: {
    atHome: (time: string) => `Sait ${time}, Nepal time`,
    nepal: (time: string) => `Nepal’s sait: ${time}, Nepal time`,
    city: (city: string, time: string) => `${city}’s sait: ${time}, ${city} time`,
    awaited: 'Sait not yet announced',
    awaitedIn: (city: string) => `${city}’s sait: not yet announced`,
  },
  ne: {
    atHome: (time) => `साइत ${time}, नेपाली समय`,
    nepal: (time) => `नेपालको साइत: ${time}, नेपाली समय`,
    city: (city, time) => `${city}को साइत: ${time}, ${city}को समय`,
    awaited: 'साइत घोषणा हुन बाँकी',
    awaitedIn: (city) => `${city}को साइत: घोषणा हुन बाँकी`,
  },
});

/** On its own place's clock, with its date where the two places' days differ. */
function saitTime(sait: Instant, zone: string, { differs }: KeptFestival, f: Formatter): string {
  const { day, minute } = wallClock(sait, zone);
  return differs ? `${dateAbroad(day, f)}, ${f.clockOnDate(minute)}` : f.clock(minute);
}

export function citySaitLine({ city }: DayContext, kept: KeptFestival, f: Formatter): string | undefined {
  if (!city || kept.citySait === undefined) return undefined;
  return strings[f.language].city(f.name(city.name), saitTime(kept.citySait, city.zone, kept, f));
}

/**
 * The city's sait, then Nepal's. A sait holds only where it was announced for, so neither is converted.
 * Given `today`, a coming tika also says what is not yet announced.
 */
export function saitLines(
  context: DayContext,
  kept: KeptFestival,
  f: Formatter,
  today?: DayNumber,
): string[] {
  const t = strings[f.language];
  const { city } = context;
  const abroad = city && !isNepalZone(city.zone) ? f.name(city.name) : undefined;
  const isAwaited = kept.festival.hasSait && today !== undefined && !isOver(kept, today);
  const inCity = citySaitLine(context, kept, f);
  if (kept.sait === undefined) return inCity ? [inCity] : isAwaited ? [t.awaited] : [];
  const time = saitTime(kept.sait, NEPAL_ZONE, kept, f);
  const inNepal = !abroad && isNepalZone(f.zone) ? t.atHome(time) : t.nepal(time);
  if (inCity) return [inCity, inNepal];
  return abroad && isAwaited && kept.cityDay >= today ? [inNepal, t.awaitedIn(abroad)] : [inNepal];
}
