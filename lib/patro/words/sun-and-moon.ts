import { AYANA_NAMES } from '@/core/almanac/panchanga/day-parts';
import { rashiName } from '@/core/almanac/panchanga/names';
import type { Instant } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { dinamanaOf } from '@/core/day/ghadi';
import { localDayOf } from '@/core/day/local-day';
import { moonTimesOf } from '@/core/day/moon';
import { samvatsOf } from '@/core/day/samvat';
import { localSpans } from '@/core/day/vasa';
import { seasonOf } from '@/core/day/year';
import { elementStrings } from '@/lib/day/words/elements';
import { endWords, ghadiPalaWords } from '@/lib/day/words/ends';
import { lunarMonthWords } from '@/lib/day/words/tithi';
import { nepalSambatWords, seasonWords } from '@/lib/day/words/year';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { samvatsaraName } from '@/core/almanac/panchanga/cycle-names';
import { termWords, type Term } from './terms';
import type { PatroFact } from './types';

const strings = defineStrings({ en: { none: 'None this day' }, ne: { none: 'यस दिन हुँदैन' } });

/** A time, with its date below it where that is not the day's own. */
export function momentFact(
  term: Term,
  at: Instant | undefined,
  { number }: Pick<Day, 'number'>,
  f: Formatter,
): PatroFact {
  if (at === undefined) return { ...termWords(term, f), value: strings[f.language].none };
  const { day, minute } = wallClock(at, f.zone);
  return {
    ...termWords(term, f),
    value: f.clockOnDate(minute),
    details: day === number ? [] : [f.bsShort(day)],
  };
}

function signFact(series: 'moonSign' | 'sunSign', day: Day, f: Formatter): PatroFact {
  const { number, end } = localSpans(day, series)[0]!;
  const next = elementStrings[f.language].followedBy(f.name(rashiName((number % 12) + 1)));
  return {
    ...termWords(series, f),
    value: f.name(rashiName(number)),
    details: [endWords(day, end, f), next],
  };
}

export function sunAndMoonFacts(day: Day, f: Formatter): PatroFact[] {
  const { sunrise, sunset } = localDayOf(day);
  const { moonrise, moonset } = moonTimesOf(day);
  const { samvatsara, shaka } = samvatsOf(day);
  const dinamana = dinamanaOf(day);
  return [
    momentFact('sunrise', sunrise, day, f),
    momentFact('sunset', sunset, day, f),
    momentFact('moonrise', moonrise, day, f),
    momentFact('moonset', moonset, day, f),
    signFact('moonSign', day, f),
    signFact('sunSign', day, f),
    { ...termWords('dinamana', f), value: dinamana ? ghadiPalaWords(dinamana, f) : strings[f.language].none },
    { ...lunarMonthWords(day, f), ...termWords('lunarMonth', f) },
    { ...termWords('samvatsara', f), value: f.name(samvatsaraName(samvatsara)) },
    { ...termWords('shaka', f), value: f.number(shaka) },
    { ...seasonWords(day, f), ...termWords('season', f) },
    { ...nepalSambatWords(day, f), ...termWords('nepalSambat', f) },
  ];
}

/** "Uttarayana · Moonrise 11:00 am". */
export function sunAndMoonSummary(day: Day, f: Formatter): string {
  const times = moonTimesOf(day);
  const event = times.moonrise === undefined ? 'moonset' : 'moonrise';
  const [ayana, at] = [f.name(AYANA_NAMES[seasonOf(day).ayana]), times[event]];
  return at === undefined ? ayana : `${ayana} · ${termWords(event, f).label} ${f.time(at, day.number)}`;
}
