import { NATIONAL, type Holiday } from '@/core/almanac/festivals/types';
import { earliest, type DayNumber, type Era } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import type { DayContext } from '@/core/day/day';
import { isOver, type KeptFestival } from '@/core/day/kept';
import type { SeasonRun } from '@/core/day/seasons';
import { daysOfHolidays, seasonHolidays, spansOf } from '@/core/festivals/season-steps';
import { holidaysFor, widestOf } from '@/core/festivals/turns';
import type { SeasonWords } from '@/lib/calendar/month-seasons';
import { bothDays, otherDayLine } from '@/lib/day/words/both-days';
import { saitLines } from '@/lib/day/words/saits';
import type { Formatter } from '@/lib/i18n/formatter';
import { pageStrings } from './strings';
import { spansText, spanWithYear } from '@/lib/calendar/spans';
import { festivalStrings } from '@/lib/festivals/strings';

export interface PageFact {
  readonly label: string;
  readonly value: string;
  readonly hint?: string;
  readonly stressed?: boolean;
}

/** People in Nepal plan by the BS date, and people abroad by the AD date. */
const eraOf = (f: Formatter): Era => (isNepalZone(f.zone) ? 'BS' : 'AD');

const withWeekday = (day: DayNumber, f: Formatter) => `${f.weekdayShort(day)} ${f.short(eraOf(f), day)}`;

const scopesOf = (holidays: readonly Holiday[], f: Formatter) =>
  [...new Set(holidays.map(({ scope }) => f.name(scope.name)))].join(', ');

/** One day, or Nepal's and the city's. `name` is what the day is called within its season. */
function dayFacts(context: DayContext, kept: KeptFestival, f: Formatter, name?: string): PageFact[] {
  const t = pageStrings[f.language];
  const days = bothDays(context, kept, f);
  if (!days) {
    // A festival's own page has its date just above.
    const value = name ? withWeekday(kept.day, f) : f.weekday(kept.day);
    return [{ label: name ?? t.weekday, value, stressed: true }];
  }
  return [days.nepal, days.city].map((each) => ({
    label: name ? t.mainIn(name, each.place) : t.inPlace(each.place),
    value: each.date,
    stressed: each === days.city,
  }));
}

export function festivalFacts(context: DayContext, kept: KeptFestival, f: Formatter): PageFact[] {
  const t = pageStrings[f.language];
  const { calendar, holidays } = context.almanac;
  const { year } = calendar.toBs(kept.day);
  const facts = dayFacts(context, kept, f);
  if (year < holidays.firstYear) return facts;
  const declared = holidays.hasNotice(year);
  const own = widestOf(holidaysFor(context, kept));
  // Devkota Jayanti has no holiday of its own, but Tihar's gives its day off.
  const widest = own[0] ?? holidays.declaredOrExpectedOn(kept.day).find(({ scope }) => scope.id === NATIONAL);
  if (!widest) return [...facts, { label: t.dayOff, value: declared ? t.noneGiven : t.noneExpected }];
  const label = declared ? t.dayOff : t.expectedOff;
  const hint = own.length > 0 ? scopesOf(own.slice(1), f) : f.name(widest.name);
  return [...facts, { label, value: f.name(widest.scope.name), hint }];
}

function daysOffFacts(context: DayContext, run: SeasonRun, f: Formatter): PageFact[] {
  const t = pageStrings[f.language];
  const holidays = widestOf(seasonHolidays(context, run));
  const [first] = holidays;
  if (!first) return [];
  const days = daysOfHolidays(holidays);
  const declared = new Set(days).size > 1 ? t.daysOff : t.dayOff;
  return [
    {
      label: first.basis === 'expected' ? t.expectedOff : declared,
      value: spansText(context.almanac.calendar, eraOf(f), spansOf(days), f),
      hint: first.scope.id === NATIONAL ? undefined : scopesOf(holidays, f),
    },
  ];
}

export const seasonFacts = (context: DayContext, run: SeasonRun, f: Formatter) => [
  ...dayFacts(context, run.main, f, f.name(run.season.mainName)),
  ...daysOffFacts(context, run, f),
];

/** "In 265 days", counted to the city's first day; "Under way"; or "70 days ago". */
export function seasonCountdown({ days }: SeasonRun, today: DayNumber, f: Formatter): string {
  const [first, last] = [days[0]!, days.at(-1)!];
  if (today < earliest(first.day, first.cityDay)) return f.daysAway(first.cityDay - today);
  return isOver(last, today) ? f.daysAway(last.cityDay - today) : pageStrings[f.language].underWay;
}

/** For a card that leads to the season's page. */
export function seasonCardWords(context: DayContext, run: SeasonRun, f: Formatter): SeasonWords {
  const { season, year, main } = run;
  return {
    id: season.id,
    year,
    name: f.name(season.name),
    dates: spanWithYear(context.almanac.calendar, 'BS', run, f),
    mainDay: `${f.name(season.mainName)} ${f.bsShort(main.day)} · ${f.adShort(main.day)}`,
    brief: spansText(context.almanac.calendar, eraOf(f), [run], f),
    inCity: otherDayLine(context, main, f),
  };
}

/** A message travels without the page's badge, so it carries the caution itself. */
function cautions({ almanac }: DayContext, { day, unsettled }: KeptFestival, f: Formatter): string[] {
  const t = festivalStrings[f.language];
  if (unsettled) return [t.unsettled];
  return almanac.status(almanac.calendar.toBs(day).year).panchanga === 'provisional' ? [t.provisional] : [];
}

const dayLines = (context: DayContext, kept: KeptFestival, f: Formatter) =>
  [
    `${f.name(kept.festival.name)}: ${f.weekday(kept.day)}, ${f.bs(kept.day)} (${f.ad(kept.day)})`,
    otherDayLine(context, kept, f) ?? [],
    saitLines(context, kept, f),
  ].flat();

export const festivalMessage = (context: DayContext, kept: KeptFestival, f: Formatter) =>
  [...dayLines(context, kept, f), ...cautions(context, kept, f)].join('\n');

export const seasonMessage = (context: DayContext, run: SeasonRun, f: Formatter) =>
  [
    `${f.name(run.season.name)} ${f.number(run.year)}`,
    ...run.days.flatMap((kept) => dayLines(context, kept, f)),
    ...daysOffFacts(context, run, f).map(
      ({ label, value, hint }) => `${label}: ${value}${hint ? ` (${hint})` : ''}`,
    ),
    ...cautions(context, run.main, f),
  ].join('\n');
