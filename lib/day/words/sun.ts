import type { DayNumber, Instant } from '@/core/dates/types';
import { isNepalZone, isUsableZone, NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { citySun, kathmanduSun, type SunDay } from '@/core/day/sun';
import { dateStrings } from '@/lib/i18n/date-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';

const strings = defineStrings({
  en: {
    kathmandu: 'Kathmandu',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    rahuKaal: 'Rahu kaal',
    none: 'None',
    staysUp: 'The sun stays up',
    staysDown: 'The sun stays down',
    clockOf: (city: string) => `${city} time`,
    inNepal: (time: string) => `${time} in Nepal`,
  },
  ne: {
    kathmandu: 'काठमाडौं',
    sunrise: 'सूर्योदय',
    sunset: 'सूर्यास्त',
    rahuKaal: 'राहुकाल',
    none: 'हुँदैन',
    staysUp: 'घाम अस्ताउँदैन',
    staysDown: 'घाम उदाउँदैन',
    clockOf: (city) => `${city}को समय`,
    inNepal: (time) => `नेपालमा ${time}`,
  },
});

export interface SunFact {
  readonly kind: 'sunrise' | 'sunset' | 'rahuKaal';
  readonly label: string;
  readonly value: string;
  /** The date where it is not the day's own, or why there is no time. */
  readonly hint?: string;
  /** A sunrise at noon puzzles people abroad, so Kathmandu's own clock is given too. */
  readonly inNepal?: string;
}

export interface PlaceFacts {
  readonly place: string;
  /** Whose clock the times are on. */
  readonly clock: string;
  readonly facts: readonly SunFact[];
}

function factsOf(sun: SunDay, day: DayNumber, zone: string, f: Formatter): SunFact[] {
  const t = strings[f.language];
  function fact(kind: SunFact['kind'], start?: Instant, end?: Instant): SunFact {
    if (start === undefined) {
      const why = sun.upAtNoon ? t.staysUp : t.staysDown;
      return { kind, label: t[kind], value: t.none, hint: kind.startsWith('sun') ? why : undefined };
    }
    const from = wallClock(start, zone);
    const to = end === undefined ? undefined : wallClock(end, zone);
    const days = [...new Set([from.day, (to ?? from).day])];
    return {
      kind,
      label: t[kind],
      value: to ? f.clockRange(from.minute, to.minute) : f.clockOnDate(from.minute),
      hint: days.some((each) => each !== day) ? days.map(f.bsShort).join(' – ') : undefined,
    };
  }
  return [
    fact('sunrise', sun.sunrise),
    fact('sunset', sun.sunset),
    fact('rahuKaal', sun.rahuKaal?.start, sun.rahuKaal?.end),
  ];
}

/** The city's sun on its own clock, if there is a city; then Kathmandu's, on the chosen zone's clock. */
export function sunWords(day: Day, f: Formatter): PlaceFacts[] {
  const t = strings[f.language];
  const { city, number } = day;
  const sun = kathmanduSun(day);
  const kathmandu = { place: t.kathmandu, clock: f.zoneLabel, facts: factsOf(sun, number, f.zone, f) };
  if (!city) {
    if (isNepalZone(f.zone)) return [kathmandu];
    const atHome = factsOf(sun, number, NEPAL_ZONE, f);
    const facts = kathmandu.facts.map((fact, at) =>
      fact.kind.startsWith('sun') ? { ...fact, inNepal: t.inNepal(atHome[at]!.value) } : fact,
    );
    return [{ ...kathmandu, facts }];
  }

  const place = f.name(city.name);
  const ownClock = isUsableZone(city.zone) && !(isNepalZone(city.zone) && isNepalZone(f.zone));
  const clock = ownClock ? t.clockOf(place) : f.zoneLabel;
  return [
    { place, clock, facts: factsOf(citySun(day)!, number, ownClock ? city.zone : f.zone, f) },
    city.zone === f.zone ? { ...kathmandu, clock } : kathmandu,
  ];
}

/** One set of times, for Home: the city's, or else Kathmandu's on Nepal's clock. */
export function ownSunWords(day: Day, f: Formatter): PlaceFacts {
  if (day.city) return sunWords(day, f)[0]!;
  const facts = factsOf(kathmanduSun(day), day.number, NEPAL_ZONE, f);
  return { place: strings[f.language].kathmandu, clock: dateStrings[f.language].nepalTime, facts };
}
