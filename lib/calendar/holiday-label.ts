import type { Formatter } from '@/lib/i18n/formatter';
import type { DayGlance } from './month';
import { calendarStrings } from './strings';

/** "Public holiday", or whom the day off is for. */
export function holidayLabel({ holiday, holidays }: DayGlance, f: Formatter): string | undefined {
  const t = calendarStrings[f.language];
  if (holiday === 'national') return t.publicHoliday;
  return holiday && t.holidayFor([...new Set(holidays.map(({ scope }) => f.name(scope.name)))].join(', '));
}
