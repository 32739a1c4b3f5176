import type { DayNumber } from '@/core/dates/types';
import { NATIONAL, type HolidayScope } from '@/core/almanac/festivals/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { Ceremony } from '@/core/almanac/muhurat/types';
import { listedDays, OFFICE_SCOPE } from '@/core/office/calendar/year';
import { holidayStrings, listedName } from '@/lib/festivals/holiday-words';
import { keptAt, type KeptFestival } from '@/core/day/kept';
import { bothDays, otherDayLine } from '@/lib/day/words/both-days';
import { citySaitLine } from '@/lib/day/words/saits';
import { festivalStrings } from '@/lib/festivals/strings';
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

export function holidayTitle({ almanac, f, t }: PrintContext, year: number, scope?: HolidayScope): string {
  if (scope === OFFICE_SCOPE) return t.officeYearOf(f.number(year));
  return (almanac.holidays.hasNotice(year) ? t.holidaysOf : t.expectedHolidaysOf)(f.number(year));
}

export const holidayHeadings = (
  { t: { columns } }: PrintContext,
  scope?: HolidayScope,
): YearList['headings'] =>
  scope === OFFICE_SCOPE ? [columns.occasion, columns.kind] : [columns.holiday, columns.scope];

export function holidaysOf(context: PrintContext, year: number, scope?: HolidayScope): YearList {
  const { dayContext, f } = context;
  const words = festivalStrings[f.language];
  const title = holidayTitle(context, year, scope);
  const whose = (scope === OFFICE_SCOPE && dayContext.office?.name) || (scope && f.name(scope.name));
  return {
    name: holidayFileName(year, scope),
    partOf: holidayFileName(year),
    title: whose ? `${title}: ${whose}` : title,
    year,
    headings: holidayHeadings(context, scope),
    entries: listedDays(dayContext, year, scope).map((listed) => {
      const { id, day, scope: group, basis } = listed;
      const notes = [
        basis !== 'gazetted' && words[basis],
        group.province && holidayStrings[f.language].partialList,
      ];
      return {
        key: id,
        day,
        name: listedName(listed, f),
        qualifiers: [group.id !== NATIONAL && f.name(group.name), basis === 'expected' && words.expected],
        detail: f.name(group.name),
        note: notes.filter(Boolean).join(' · '),
      };
    }),
  };
}

/** Nepal's day and, where the user's city keeps another, that one too. Each names the other. */
function festivalEntries({ dayContext, f }: PrintContext, kept: KeptFestival): ListEntry[] {
  const { festival, day, sait, unsettled } = kept;
  const mayMove = unsettled && festivalStrings[f.language].mayMove;
  const noteOn = (shownOn: DayNumber) =>
    [otherDayLine(dayContext, kept, f, shownOn), citySaitLine(dayContext, kept, f), mayMove]
      .filter(Boolean)
      .join(' · ');
  const days = bothDays(dayContext, kept, f);
  const name = f.name(festival.name);
  const inNepal = {
    key: festival.id,
    day,
    name,
    qualifiers: [days?.nepal.place, mayMove],
    detail: sait === undefined ? '' : f.time(sait, day),
    note: noteOn(day),
  };
  if (!days) return [inNepal];
  const { place, day: cityDay } = days.city;
  const key = `${festival.id}-${dayContext.city?.id}`;
  return [
    inNepal,
    {
      key,
      day: cityDay,
      name: `${name} (${place})`,
      qualifiers: [mayMove],
      detail: '',
      note: noteOn(cityDay),
    },
  ];
}

export function festivalsOf(context: PrintContext, year: number, withMinor: boolean): YearList {
  const { almanac, dayContext, f, t } = context;
  return {
    name: `festivals-${year}`,
    title: t.festivalsOf(f.number(year)),
    year,
    headings: [t.columns.festival, t.columns.sait],
    entries: almanac.festivals
      .inYear(year)
      .filter(({ festival }) => withMinor || festival.rank !== 'minor')
      .flatMap((inNepal) => festivalEntries(context, keptAt(dayContext, inNepal)))
      .sort((a, b) => a.day! - b.day!),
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
      note: partial ? `${credit} · ${t.partialList}` : credit,
    })),
  };
}
