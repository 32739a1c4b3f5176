import { DEFAULT_REGION, regionOf } from '@/core/almanac/festivals/scopes';
import { NATIONAL, type Holidays } from '@/core/almanac/festivals/types';
import { weekdayName } from '@/core/dates/names';
import type { Office } from '@/core/day/office';
import type { OfficeFileProblem } from '@/core/office/calendar/file';
import type { Formatter } from '@/lib/i18n/formatter';
import { officeStrings } from './strings';

/** Saturday and Sunday are said in that order. */
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function weekWords({ weeklyOff }: Office, f: Formatter): string {
  const t = officeStrings[f.language];
  if (!weeklyOff) return t.asGovernment;
  const days = FROM_MONDAY.filter((weekday) => weeklyOff.includes(weekday));
  return days.map((weekday) => f.name(weekdayName(weekday))).join(', ') || t.none;
}

export function groupWords({ scopes }: Office, holidays: Holidays, f: Formatter): string {
  const ids = [NATIONAL, regionOf(scopes) ?? DEFAULT_REGION, ...scopes];
  return holidays
    .scopes()
    .flatMap(({ id, name }) => (ids.includes(id) ? f.name(name) : []))
    .join(' · ');
}

export function fileProblemWords(refusal: OfficeFileProblem, f: Formatter): string {
  const t = officeStrings[f.language];
  if ('text' in refusal) return t[refusal.problem](refusal.text);
  if (refusal.problem !== 'bad-entry') return f.digits(t.problems[refusal.problem]);
  const { name, cause } = refusal;
  return `“${name}”: ${typeof cause === 'string' ? f.digits(t.errors[cause]) : f.problem(cause)}`;
}
