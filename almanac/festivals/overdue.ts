import type { DayNumber } from '@/core/dates/types';
import type { Almanac } from '@/core/almanac/pack/types';

/** The soonest that a yearly holiday comes round again, as the Eids do. */
const LUNAR_YEAR = 354;

/**
 * A sentence for each holiday whose time has come but that has no date, and each begun year without a
 * notice. Its time is judged from when it last fell; with no earlier date, it is the end of its year.
 */
export function overdueHolidays({ calendar, holidays }: Almanac, today: DayNumber): string[] {
  const lastFell = new Map<string, { year: number; day: DayNumber }>();
  const overdue: string[] = [];
  for (let year = holidays.firstYear; calendar.hasYear(year); year++) {
    const { firstDay, lastDay } = calendar.year(year);
    if (firstDay > today) break;
    if (!holidays.hasNotice(year)) {
      overdue.push(`${year} has begun, and holidays/notices.csv has no notice for it.`);
      continue;
    }
    for (const { id, name, day } of holidays.inYear(year)) {
      if (day !== undefined) {
        lastFell.set(id, { year, day });
        continue;
      }
      const last = lastFell.get(id);
      const due = last ? last.day + (year - last.year) * LUNAR_YEAR : lastDay;
      if (due <= today) overdue.push(`${name.en} of ${year} (${id}) is still undated in holidays/days.csv.`);
    }
  }
  return overdue;
}
