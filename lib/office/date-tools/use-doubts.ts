import type { DayNumber } from '@/core/dates/types';
import { coversProvince, OFFICE_SCOPE } from '@/core/office/calendar/year';
import type { WorkingDays, YearRun } from '@/core/office/date-tools/working-days';
import { useDayContext } from '@/lib/day/use-day';
import { holidayStrings } from '@/lib/festivals/holiday-words';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dateToolStrings } from './strings';

/** Something that an answer is unsure of: in a few words for its badge, and in full. */
export interface Doubt {
  label: string;
  note: string;
}

/** One for each year of these days whose month table is not settled. */
export function useYearDoubts(days: readonly (DayNumber | undefined)[]): Doubt[] {
  const { doubts, badges } = useStrings(dateToolStrings);
  const f = useFormat();
  const { almanac } = useDayContext();
  return days.flatMap((day) => {
    if (day === undefined) return [];
    const { year } = almanac.calendar.toBs(day);
    const { months } = almanac.status(year);
    return months === 'published' ? [] : { label: badges[months], note: doubts[months](f.number(year)) };
  });
}

export function useHolidayDoubts({ unknownYears, expectedYears, undated }: WorkingDays): Doubt[] {
  const { badges, ...t } = useStrings(dateToolStrings);
  const { partialList, provincesPartial } = useStrings(holidayStrings);
  const f = useFormat();
  const context = useDayContext();
  const yearsIn = (runs: readonly YearRun[]) =>
    f.digits(runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', '));
  const names = undated.map(({ holiday, years }) => `${f.name(holiday.name)} ${yearsIn(years)}`);
  return [
    unknownYears.length > 0 && { label: badges.unknown, note: t.unknown(yearsIn(unknownYears)) },
    expectedYears.length > 0 && { label: badges.expected, note: t.expected(yearsIn(expectedYears)) },
    coversProvince(context, OFFICE_SCOPE) && { label: partialList, note: provincesPartial },
    names.length > 0 && { label: badges.undated, note: t.undated(names.join('; ')) },
  ].filter((doubt) => doubt !== false);
}
