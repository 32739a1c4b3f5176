import { isoDate } from '@/core/dates/iso';
import { weekdayName } from '@/core/dates/names';
import { addDays, type DayNumber } from '@/core/dates/types';
import type { Rule } from '@/core/almanac/observance/rule';
import type { BuildContext } from '../context';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats, type Cell } from '../tables/table';
import { readRule } from './rule';
import { festivalOf, id, listOf, rowOf, type FestivalRow } from './tables';

/** No notice has come near this, so a longer run is a slip. */
export const LONGEST_HOLIDAY = 20;

const WEEKDAYS = Array.from({ length: 7 }, (_, weekday) => weekdayName(weekday).en);

export type ScopeRow = ReturnType<typeof readScopes>[number];
export type HolidayRow = ReturnType<typeof readHolidays>[number];
export type NoticeRow = ReturnType<typeof readNotices>[number];

export function readScopes({ sources }: BuildContext) {
  const rows = readTable(sources, 'holidays/scopes.csv', {
    id,
    name_en: cell.text,
    name_ne: cell.text,
    province: cell.optional(id),
  });
  refuseRepeats(rows, (row) => `The id ${row.id}`);
  const stray = rows.find(({ province }) => province && !rows.some((row) => row.id === province));
  if (stray) refuse(stray, `province: No row has the id ${stray.province}.`);
  return rows;
}

/** A holiday takes its festival's names and days unless it gives its own. */
export function readHolidays(
  { sources }: BuildContext,
  scopes: readonly ScopeRow[],
  festivals: readonly FestivalRow[],
) {
  const rule: Cell<Rule> = (text) => {
    const read = readRule(text);
    if ('to' in read) festivalOf(festivals)(read.to);
    return read;
  };
  const rows = readTable(sources, 'holidays/holidays.csv', {
    id,
    scope: rowOf(scopes, 'scopes.csv'),
    festival: cell.optional(festivalOf(festivals)),
    name_en: cell.optional(cell.text),
    name_ne: cell.optional(cell.text),
    usually_from: cell.optional(rule),
    usually_to: cell.optional(rule),
  });
  refuseRepeats(rows, (row) => `The id ${row.id}`);
  return rows.map((row) => {
    const { festival, name_en: en = festival?.name_en, name_ne: ne = festival?.name_ne } = row;
    if (!en || !ne) refuse(row, 'A holiday needs a festival, or its own name in both languages.');
    const withFestival: Rule | undefined = festival && { kind: 'relative', to: festival.id, days: 0 };
    return { ...row, name: { ne, en }, usually_from: row.usually_from ?? withFestival };
  });
}

export function readNotices({ sources, calendar }: BuildContext) {
  const rows = readTable(sources, 'holidays/notices.csv', {
    year: cell.integer(calendar.firstYear, calendar.lastYear),
    source_en: cell.text,
    source_ne: cell.text,
  });
  refuseRepeats(rows, (row) => `The year ${row.year}`);
  return rows;
}

export function readDaysOff(
  { sources, calendar }: BuildContext,
  holidays: readonly HolidayRow[],
  notices: readonly NoticeRow[],
) {
  const rows = readTable(sources, 'holidays/days.csv', {
    year: cell.integer(calendar.firstYear, calendar.lastYear),
    holiday: rowOf(holidays, 'holidays.csv'),
    from: cell.optional(cell.bsDay(calendar)),
    to: cell.optional(cell.bsDay(calendar)),
    basis: cell.choice(['gazetted', 'reported', 'undated']),
  });
  const days = rows.flatMap((row) => {
    const { year, basis, from, to = from } = row;
    if (!notices.some((notice) => notice.year === year)) refuse(row, `year: notices.csv has no ${year}.`);
    if (basis === 'undated') {
      if (to !== undefined)
        refuse(row, 'An undated holiday has no dates. Once they are known, call it reported.');
      return [{ ...row, day: undefined }];
    }
    if (from === undefined || to === undefined) refuse(row, `from: A ${basis} holiday needs its date.`);
    if (to < from || to - from >= LONGEST_HOLIDAY)
      refuse(row, `to: Expected a day within ${LONGEST_HOLIDAY} days after the first.`);
    if (calendar.toBs(from).year !== year || calendar.toBs(to).year !== year)
      refuse(row, `The dates are not in ${year}.`);
    return Array.from({ length: to - from + 1 }, (_, at) => ({
      ...row,
      day: addDays(from, at) as DayNumber | undefined,
    }));
  });
  refuseRepeats(
    days,
    ({ holiday, year, day }) => `${holiday.id} of ${day === undefined ? year : isoDate(calendar.toBs(day))}`,
  );
  const empty = notices.find((notice) => !rows.some(({ year }) => year === notice.year));
  return empty ? refuse(empty, `days.csv lists no holiday for ${empty.year}.`) : days;
}

export function readWeekends({ sources, calendar }: BuildContext) {
  const rows = readTable(sources, 'holidays/weekends.csv', {
    from: cell.bsDay(calendar),
    days_off: listOf(cell.choice(WEEKDAYS)),
  });
  refuseRepeats(rows, (row) => `The date ${isoDate(calendar.toBs(row.from))}`);
  return rows
    .map(({ from, days_off }) => ({ from, weekdays: days_off.map((name) => WEEKDAYS.indexOf(name)) }))
    .sort((a, b) => a.from - b.from);
}
