import { consecutiveDays, type DayNumber } from '@/core/dates/types';
import type { HolidaysSection } from '@/core/almanac/festivals/schema';
import { NATIONAL, type HolidayBasis } from '@/core/almanac/festivals/types';
import { encodeHolidays } from '@/core/almanac/festivals/columns';
import { ruleDays } from '@/core/almanac/observance/rule-days';
import type { BuildContext } from '../context';
import { refuse } from '../tables/table';
import {
  LONGEST_HOLIDAY,
  readDaysOff,
  readHolidays,
  readNotices,
  readScopes,
  readWeekends,
  type HolidayRow,
} from './holiday-tables';
import type { FestivalRow } from './tables';

interface DayOff {
  readonly year: number;
  readonly holiday: HolidayRow;
  readonly day?: DayNumber;
  readonly basis: HolidayBasis;
}

/** The days that a holiday usually takes. One whose festival is only ever announced gets no date. */
function expectedDays(
  context: BuildContext,
  holiday: HolidayRow,
  years: readonly number[],
  daysOf: (id: string) => readonly DayNumber[],
): DayOff[] {
  // Provinces change their lists from year to year, so none of their days is usual.
  if (!holiday.usually_from || holiday.scope.province) return [];
  const ends = holiday.usually_to ? ruleDays(context, holiday.usually_to, daysOf) : [];
  const days = ruleDays(context, holiday.usually_from, daysOf).flatMap((from) => {
    const to = ends.find((end) => end >= from && end - from < LONGEST_HOLIDAY) ?? from;
    return consecutiveDays(from, to - from + 1);
  });
  return years.flatMap((year) => {
    const own = days.filter((day) => context.calendar.toBs(day).year === year);
    const awaited = own.length === 0 && holiday.festival?.root.kind === 'announced';
    return (awaited ? [undefined] : own).map((day) => ({ year, holiday, day, basis: 'expected' }));
  });
}

export function buildHolidays(
  context: BuildContext,
  festivals: readonly FestivalRow[],
  daysOf: (id: string) => readonly DayNumber[],
): HolidaysSection {
  const { calendar } = context;
  const scopes = readScopes(context);
  const holidays = readHolidays(context, scopes, festivals).sort(
    (a, b) => Number(b.scope.id === NATIONAL) - Number(a.scope.id === NATIONAL),
  );
  const notices = readNotices(context);
  const noticeOf = (year: number) => notices.find((notice) => notice.year === year);
  const firstYear = Math.min(...notices.map(({ year }) => year));
  const years = Array.from({ length: calendar.lastYear - firstYear + 1 }, (_, at) => firstYear + at);
  const unannounced = years.filter((year) => !noticeOf(year));
  const noticed = readDaysOff(context, holidays, notices);
  for (const row of noticed) {
    const {
      holiday: { festival },
      from,
      to,
    } = row;
    if (from === undefined || festival?.root.kind !== 'announced') continue;
    if (!daysOf(festival.id).some((day) => day >= from && day <= (to ?? from)))
      refuse(row, `Give ${festival.id} its date in festivals/published.csv too, so that it can be found.`);
  }
  const daysOff: DayOff[] = [
    ...noticed,
    ...holidays.flatMap((holiday) => expectedDays(context, holiday, unannounced, daysOf)),
  ];

  function column(year: number): string {
    const entries = daysOff
      .filter((dayOff) => dayOff.year === year)
      .map(({ day, holiday, basis }) => ({ day, basis, place: holidays.indexOf(holiday) }));
    return encodeHolidays(entries, calendar.year(year));
  }

  return {
    scopes: scopes.map((row) => ({
      id: row.id,
      name: { ne: row.name_ne, en: row.name_en },
      province: row.province,
    })),
    list: holidays.map(({ id, name, scope, festival }) => ({
      id,
      name,
      scope: scope.id,
      festivalId: festival?.id,
    })),
    years: years.map((year) => {
      const notice = noticeOf(year);
      return { year, source: notice && { ne: notice.source_ne, en: notice.source_en }, days: column(year) };
    }),
    weekends: readWeekends(context),
  };
}
