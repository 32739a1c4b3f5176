import { rashiName } from '@/core/almanac/panchanga/names';
import type { Instant, Interval } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import { dayAfter, type Day } from '@/core/day/day';
import { lagnasOf } from '@/core/day/lagnas';
import { holds } from '@/core/day/local-day';
import { choghadiyasOf, horasOf, isGoodChoghadiya, type Period, type Periods } from '@/core/day/periods';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { termWords, type Term } from './terms';
import type { PatroTable, Quality, TimedWords } from './types';

const strings = defineStrings({
  en: {
    choghadiyas: {
      udvega: 'Udvega',
      chara: 'Chara',
      labha: 'Labha',
      amrita: 'Amrita',
      kala: 'Kala',
      shubha: 'Shubha',
      roga: 'Roga',
    },
    day: 'By day, from',
    night: 'By night, from',
    now: (name: string, until: string) => `Now ${name}, ${until}`,
    first: (name: string, from: string) => `${name} ${from}`,
    none: 'Not reckoned here on this day',
  },
  ne: {
    choghadiyas: {
      udvega: 'उद्वेग',
      chara: 'चर',
      labha: 'लाभ',
      amrita: 'अमृत',
      kala: 'काल',
      shubha: 'शुभ',
      roga: 'रोग',
    },
    day: 'दिनमा सुरु हुने',
    night: 'रातमा सुरु हुने',
    now: (name, until) => `अहिले ${name}, ${until}`,
    first: (name, from) => `${from} ${name}`,
    none: 'यस दिन यहाँ गणना हुँदैन',
  },
});

const startRow = (label: string, interval: Interval, f: Formatter, quality?: Quality): TimedWords => ({
  label,
  value: f.time(interval.start),
  interval,
  quality,
});

function dayAndNight<Name>(
  term: Term,
  periods: Periods<Name>,
  f: Formatter,
  rowOf: (period: Period<Name>) => TimedWords,
): PatroTable {
  const halves = (['day', 'night'] as const).filter((half) => periods[half].length > 0);
  return {
    ...termWords(term, f),
    columns: halves.map((half) => ({ heading: strings[f.language][half], rows: periods[half].map(rowOf) })),
  };
}

export const choghadiyaTable = (day: Day, f: Formatter) =>
  dayAndNight('choghadiya', choghadiyasOf(day), f, (period) =>
    startRow(
      strings[f.language].choghadiyas[period.name],
      period,
      f,
      isGoodChoghadiya(period.name) ? 'good' : 'bad',
    ),
  );

export const horaTable = (day: Day, f: Formatter) =>
  dayAndNight('hora', horasOf(day), f, (period) => startRow(f.name(GRAHA_NAMES[period.name]), period, f));

export function lagnaTable(day: Day, f: Formatter): PatroTable {
  const rows = lagnasOf(day).map((lagna) => startRow(f.name(rashiName(lagna.number)), lagna, f));
  const columns = rows.length > 0 ? [{ rows: rows.slice(0, 6) }, { rows: rows.slice(6) }] : [];
  return { ...termWords('lagna', f), columns };
}

/** On today's page, the row that holds now, which at dawn is one of yesterday's. Otherwise the first that is not bad. */
export function tableSummary(tableOf: typeof lagnaTable, day: Day, now: Instant, f: Formatter): string {
  const t = strings[f.language];
  const rowsOf = (each?: Day) => (each ? tableOf(each, f).columns.flatMap(({ rows }) => rows) : []);
  const isNow = ({ interval }: TimedWords) => holds(interval!, now);
  const rows = rowsOf(day);
  const isToday = wallClock(now, f.zone).day === day.number;
  const present = rows.find(isNow) ?? (isToday ? rowsOf(dayAfter(day, -1)).find(isNow) : undefined);
  if (present) return t.now(present.label, f.until(present.interval!.end, day.number));
  const first = rows.find(({ quality }) => quality !== 'bad');
  return first ? t.first(first.label, f.from(first.interval!.start, day.number)) : t.none;
}
