import type { Day } from '@/core/day/day';
import { declaredHolidays, holidayReach } from '@/core/day/holidays';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { inOneLine, type FactWords } from './fact';

const strings = defineStrings({
  en: { holiday: 'Holiday', publicHoliday: 'Public holiday' },
  ne: { holiday: 'बिदा', publicHoliday: 'सार्वजनिक बिदा' },
});

/** "Public holiday", or whom the day off is for: "Holiday: Women". */
export function holidayLabel(day: Day, f: Formatter): string | undefined {
  const t = strings[f.language];
  const reach = holidayReach(day);
  if (!reach) return undefined;
  if (reach === 'national') return t.publicHoliday;
  const scopes = new Set(declaredHolidays(day).map(({ scope }) => f.name(scope.name)));
  return inOneLine({ label: t.holiday, value: [...scopes].join(', ') });
}

/** Each declared holiday by name, with whom it is for. */
export const holidayWords = (day: Day, f: Formatter): FactWords[] =>
  declaredHolidays(day).map(({ name, scope }) => ({
    label: strings[f.language].holiday,
    value: `${f.name(name)} (${f.name(scope.name)})`,
  }));
