import { NATIONAL } from '@/core/almanac/festivals/types';
import type { Day } from '@/core/day/day';
import { dayOffOf, holidaysOf } from '@/core/day/holidays';
import { OFFICE_KIND_NAMES } from '@/core/day/office';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { inOneLine, type FactWords } from './fact';

export const dayOffStrings = defineStrings({
  en: { holiday: 'Holiday', publicHoliday: 'Public holiday', expectedHoliday: 'Expected holiday' },
  ne: { holiday: 'बिदा', publicHoliday: 'सार्वजनिक बिदा', expectedHoliday: 'सम्भावित बिदा' },
});

function publicLabel(day: Day, f: Formatter): string | undefined {
  const t = dayOffStrings[f.language];
  const holidays = holidaysOf(day);
  if (!holidays[0]) return undefined;
  const expected = holidays[0].basis === 'expected';
  if (holidays[0].scope.id === NATIONAL) return expected ? t.expectedHoliday : t.publicHoliday;
  const scopes = new Set(holidays.map(({ scope }) => f.name(scope.name)));
  return inOneLine({ label: expected ? t.expectedHoliday : t.holiday, value: [...scopes].join(', ') });
}

/** "Public holiday", "Expected holiday: Women", "Vacation" or "Public holiday · Office open". */
export function holidayLabel(day: Day, f: Formatter): string | undefined {
  const label = publicLabel(day, f);
  const ruling = day.office && dayOffOf(day).ruling;
  if (!ruling) return label;
  const own = f.name(OFFICE_KIND_NAMES[ruling.kind]);
  return label ? `${label} · ${own}` : own;
}

/** Each public holiday by name, with whom it is for. */
export const holidayWords = (day: Day, f: Formatter): FactWords[] =>
  holidaysOf(day).map(({ name, scope, basis }) => ({
    label: dayOffStrings[f.language][basis === 'expected' ? 'expectedHoliday' : 'holiday'],
    value: `${f.name(name)} (${f.name(scope.name)})`,
  }));
