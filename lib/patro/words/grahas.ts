import { rashiName } from '@/core/almanac/panchanga/names';
import type { AstaDate } from '@/core/almanac/planets/section';
import { wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { astasOf, comingIngresses, grahasOf } from '@/core/day/grahas';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { degreesAndMinutes } from './degrees';
import { termWords } from './terms';
import type { PatroFact, TermWords } from './types';

const strings = defineStrings({
  en: {
    and: 'and',
    retrograde: (names: string) => `${names} retrograde`,
    allDirect: 'No planet is retrograde',
    about: (date: string) => `about ${date}`,
    now: 'Under way',
    from: (date: string) => `From ${date}`,
    rises: (date: string) => `Rises ${date}`,
  },
  ne: {
    and: 'र',
    retrograde: (names) => `${names} वक्री`,
    allDirect: 'पाँचै ग्रह मार्गी',
    about: (date) => `करिब ${date}`,
    now: 'चलिरहेको छ',
    from: (date) => `${date} देखि`,
    rises: (date) => `${date} मा उदय`,
  },
});

export interface GrahaTable extends TermWords {
  readonly rows: readonly { name: string; mark?: string; sign: string; value: string }[];
}

export function grahaTable(day: Day, f: Formatter): GrahaTable {
  const [{ label, about }, retrograde] = [termWords('grahas', f), termWords('retrograde', f)];
  const rows = grahasOf(day).map((place) => ({
    name: f.name(GRAHA_NAMES[place.graha]),
    mark: place.retrograde ? retrograde.label : undefined,
    sign: f.name(rashiName(place.sign)),
    value: degreesAndMinutes(place.longitude, f),
  }));
  return { label, about: `${about} ${retrograde.about}`, rows };
}

export const ingressTable = (day: Day, f: Formatter): GrahaTable => ({
  ...termWords('ingresses', f),
  rows: comingIngresses(day).map(({ planet, sign, at }) => ({
    name: f.name(GRAHA_NAMES[planet]),
    sign: f.name(rashiName(sign)),
    value: f.bs(wallClock(at, f.zone).day),
  })),
});

export function astaFacts(day: Day, f: Formatter): PatroFact[] {
  const t = strings[f.language];
  const dateOf = (date: AstaDate) => (date.published ? f.bs(date.day) : t.about(f.bs(date.day)));
  return astasOf(day).map(({ planet, sets, rises }) => {
    const dates = [t.from(dateOf(sets)), t.rises(dateOf(rises))];
    const [value, ...details] = sets.day <= day.number ? [t.now, ...dates] : dates;
    return { ...termWords(planet, f), value: value!, details };
  });
}

/** "Mars and Jupiter retrograde · Shukra asta". */
export function grahaSummary(day: Day, f: Formatter): string {
  const t = strings[f.language];
  const names = grahasOf(day).flatMap(({ graha, retrograde }) =>
    retrograde ? f.name(GRAHA_NAMES[graha]) : [],
  );
  const listed = names.join(', ').replace(/, ([^,]+)$/, ` ${t.and} $1`);
  const set = astasOf(day).flatMap(({ planet, sets }) =>
    sets.day <= day.number ? termWords(planet, f).label : [],
  );
  return [listed ? t.retrograde(listed) : t.allDirect, ...set].join(' · ');
}
