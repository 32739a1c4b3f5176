import type { DayNumber } from '@/core/dates/types';
import { holidaysFor } from '@/core/almanac/festivals/scopes';
import { NATIONAL, type HolidayScope } from '@/core/almanac/festivals/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import { festivalStrings } from '@/lib/festivals/strings';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { PrintContext } from './page';

export interface ListEntry {
  /** Names the thing and not its day, so that a festival which moves is updated on the next import. */
  key: string;
  day?: DayNumber;
  name: string;
  /** What a calendar event's title must add to the name: whom it is for, or that it is not certain. */
  qualifiers: (string | false | undefined)[];
  detail: string;
  note: string;
}

/** A year's holidays, festivals or muhurats, in words and ready to become a file. */
export interface YearList {
  name: string;
  /** The name of the whole list, if this is part of one. They share event ids, so importing both doubles nothing. */
  partOf?: string;
  title: string;
  year: number;
  headings: [name: string, detail: string];
  entries: ListEntry[];
}

export const holidayFileName = (year: number, scope?: HolidayScope) =>
  scope ? `holidays-${year}-${scope.id}` : `holidays-${year}`;

export function holidaysOf({ almanac, f, t }: PrintContext, year: number, scope?: HolidayScope): YearList {
  const words = festivalStrings[f.language];
  const title = (almanac.holidays.hasNotice(year) ? t.holidaysOf : t.expectedHolidaysOf)(f.number(year));
  return {
    name: holidayFileName(year, scope),
    partOf: holidayFileName(year),
    title: scope ? `${title}: ${f.name(scope.name)}` : title,
    year,
    headings: [t.columns.holiday, t.columns.scope],
    entries: holidaysFor(almanac.holidays, year, scope).map(({ id, day, name, scope, basis }) => ({
      key: id,
      day,
      name: f.name(name),
      qualifiers: [scope.id !== NATIONAL && f.name(scope.name), basis === 'expected' && words.expected],
      detail: f.name(scope.name),
      note: basis === 'gazetted' ? '' : words[basis],
    })),
  };
}

export function festivalsOf({ almanac, f, t }: PrintContext, year: number, withMinor: boolean): YearList {
  const { mayMove } = festivalStrings[f.language];
  return {
    name: `festivals-${year}`,
    title: t.festivalsOf(f.number(year)),
    year,
    headings: [t.columns.festival, t.columns.sait],
    entries: almanac.festivals
      .inYear(year)
      .filter(({ festival }) => withMinor || festival.rank !== 'minor')
      .map(({ festival, day, sait, unsettled }) => ({
        key: festival.id,
        day,
        name: f.name(festival.name),
        qualifiers: [unsettled && mayMove],
        detail: sait === undefined ? '' : f.time(sait, day),
        note: unsettled ? mayMove : '',
      })),
  };
}

/** Published days only: away from the app, a merely possible day would pass for one. */
export function muhuratsOf(
  { almanac: { muhurats }, f, t }: PrintContext,
  year: number,
  ceremony: Ceremony,
): YearList {
  const sources = muhurats.sources(year, ceremony);
  const credit = t.datesFrom([...new Set(sources.map(({ publisher }) => publisher[f.language]))].join(', '));
  const partial = sources.some((source) => source.partial);
  return {
    name: `muhurats-${ceremony}-${year}`,
    title: `${t.muhuratFor(f.name(CEREMONY_NAMES[ceremony]))} ${f.number(year)}`,
    year,
    headings: [t.columns.muhurat, t.columns.windows],
    entries: muhurats.published(year, ceremony).map(({ id, day, rite, windows }) => ({
      key: id,
      day,
      name: t.muhuratFor(f.name(CEREMONY_NAMES[rite])),
      qualifiers: [],
      detail: windows.map((window) => f.timeRange(window, day)).join(' / '),
      note: partial ? `${credit} · ${muhuratStrings[f.language].partial}` : credit,
    })),
  };
}
