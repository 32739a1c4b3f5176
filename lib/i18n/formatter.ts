import { zoneName } from '@/core/places/zone-name';
import type { Calendar } from '@/core/dates/calendar';
import type { HourCycle } from '@/core/dates/clock';
import type { DateProblem } from '@/core/dates/errors';
import { dayToAd, weekdayOf } from '@/core/dates/gregorian';
import type { CivilDate, DayNumber, Era } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import {
  adMonthName,
  adMonthShortName,
  bsMonthName,
  weekdayName,
  weekdayShortName,
} from '@/core/dates/names';
import { toDevanagariDigits, toLatinDigits, type NumeralStyle } from '@/core/text/digits';
import type { Bilingual, Language } from '@/core/text/language';
import { dateStrings } from './date-strings';
import { createTimeFormatter } from './time-formatter';

export interface FormatOptions {
  language: Language;
  numerals: NumeralStyle;
  zone: string;
  /** The user's city, where it should name the zone's clock. */
  clockName?: Bilingual;
  calendar: Calendar;
  hourCycle?: HourCycle;
  /** Read by `endWords`. */
  ghadiPala?: boolean;
  /** Lets a time be "tomorrow". Left out for words that are read later, as on paper. */
  today?: DayNumber;
}

export type Formatter = ReturnType<typeof createFormatter>;

export const digitsIn = (numerals: NumeralStyle) =>
  numerals === 'devanagari' ? toDevanagariDigits : toLatinDigits;

/** Puts numbers, dates and times into one language, one style of numerals and one zone. */
export function createFormatter({
  language,
  numerals,
  zone,
  clockName,
  calendar,
  hourCycle = '12',
  ghadiPala = false,
  today,
}: FormatOptions) {
  const words = dateStrings[language];
  const digits = digitsIn(numerals);
  const month = (era: Era, number: number) => (era === 'BS' ? bsMonthName : adMonthName)(number)[language];
  const dayAndMonth = (value: CivilDate) => digits(`${value.day} ${month(value.era, value.month)}`);
  const date = (value: CivilDate) => `${dayAndMonth(value)} ${digits(`${value.year}`)}`;
  const bsOrAd = (day: DayNumber) => (calendar.hasDay(day) ? calendar.toBs(day) : dayToAd(day));
  const bsShort = (day: DayNumber) => dayAndMonth(bsOrAd(day));
  const weekdayShort = (day: DayNumber) => weekdayShortName(weekdayOf(day))[language];

  function adShort(day: DayNumber) {
    const ad = dayToAd(day);
    return digits(`${ad.day} ${adMonthShortName(ad.month)[language]}`);
  }

  function explain(problem: DateProblem): string {
    switch (problem.kind) {
      case 'out-of-range':
        return words.outOfRange(words[problem.first.era], date(problem.first), date(problem.last));
      case 'no-such-month':
        return words.noSuchMonth(problem.month);
      case 'no-such-day': {
        const { era, year, month: number, day } = problem.date;
        return words.noSuchDay(`${month(era, number)} ${year}`, problem.daysInMonth, day);
      }
      case 'wrong-weekday':
        return words.wrongWeekday(
          date(problem.date),
          weekdayName(problem.actual)[language],
          weekdayName(problem.written)[language],
        );
      case 'other-era':
        return words.otherEra(words[problem.written]);
      default:
        return words[problem.kind];
    }
  }

  const caveat = (problem: DateProblem) =>
    'unsettled' in problem && problem.unsettled
      ? ` ${words.unsettled[problem.unsettled](problem.date.year)}`
      : '';

  return {
    language,
    numerals,
    hourCycle,
    ghadiPala,
    zone,
    /** Any text, with its digits in the chosen style. */
    digits,
    number: (value: number) => digits(`${value}`),
    name: (name: Bilingual) => digits(name[language]),
    era: (era: Era) => words[era],
    /** "2083 BS" or "वि.सं. २०८३". */
    inEra: (text: string, era: Era) => words.inEra(text, words[era]),
    month,
    /** "23 Poush 2083" or "7 January 2027". */
    date,
    /** The BS date; for a day outside the pack, which has none, the AD date. */
    bs: (day: DayNumber) => date(bsOrAd(day)),
    /** "23 Poush". */
    bsShort,
    ad: (day: DayNumber) => date(dayToAd(day)),
    /** "7 Jan" or "७ जनवरी". */
    adShort,
    /** "Mon, 19 Apr 2027". */
    adLine: (day: DayNumber) => `${weekdayShort(day)}, ${adShort(day)} ${digits(`${dayToAd(day).year}`)}`,
    /** "23 Poush" or "7 Jan". */
    short: (era: Era, day: DayNumber) => (era === 'BS' ? bsShort(day) : adShort(day)),
    weekday: (day: DayNumber) => weekdayName(weekdayOf(day))[language],
    weekdayShort,
    ...createTimeFormatter({ language, hourCycle, zone, today, digits, dayName: bsShort }),
    /** "Today", "Tomorrow", "In 12 days", "3 days ago". */
    daysAway: (days: number) => digits(words.daysAway(days)),
    /** "Nepal time" or "Sydney time". */
    zoneLabel: isNepalZone(zone) ? words.nepalTime : words.zoneTime((clockName ?? zoneName(zone))[language]),
    problem: (problem: DateProblem) => digits(explain(problem) + caveat(problem)),
  };
}
