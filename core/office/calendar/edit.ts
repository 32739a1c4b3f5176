import { withScope } from '../../almanac/festivals/scopes';
import type { HolidayScope } from '../../almanac/festivals/types';
import type { DayNumber } from '../../dates/types';
import type { OfficeEntry } from '../../day/office';
import { OFFICE_LIMITS } from './schema';

export const tidyName = (name: string) => name.replace(/\s+/g, ' ').trim();

export function spanProblem(from: DayNumber, to: DayNumber) {
  if (to < from) return 'backwards';
  return to - from >= OFFICE_LIMITS.entryDays ? 'too-long' : undefined;
}

/** An entry has no id, so that taking the same file twice doubles nothing. */
export const entryKey = ({ from, to, kind, name }: OfficeEntry) => `${from} ${to} ${kind} ${name}`;

/** In order of date, each once. */
export function withEntries(
  entries: readonly OfficeEntry[],
  added: readonly OfficeEntry[],
  removed?: OfficeEntry,
) {
  const byKey = new Map(entries.map((entry) => [entryKey(entry), entry]));
  if (removed) byKey.delete(entryKey(removed));
  for (const entry of added) byKey.set(entryKey(entry), entry);
  return [...byKey.keys()].sort().map((key) => byKey.get(key)!);
}

/** An office lies in one province, or names none. */
export function withProvince(scopes: readonly string[], all: readonly HolidayScope[], province?: string) {
  const kept = scopes.filter(
    (id) => (all.find((scope) => scope.id === id)?.province ?? province) === province,
  );
  return province ? withScope(kept, province) : kept;
}
