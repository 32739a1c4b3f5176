import { holidaysFor } from '../../almanac/festivals/scopes';
import type { Holiday, HolidayScope } from '../../almanac/festivals/types';
import { dayAt, type DayContext } from '../../day/day';
import { dayOffOf, keepsHoliday } from '../../day/holidays';
import { daysOfEntry, OFFICE_KIND_NAMES, type Office, type OfficeEntry } from '../../day/office';

/** Stands among the pack's groups wherever a list of holidays is chosen. */
export const OFFICE_SCOPE: HolidayScope = { id: 'office', name: { en: 'My office', ne: 'मेरो कार्यालय' } };

/** What a link says for every group's holidays. */
export const ALL_SCOPES = 'all';

/** The group that a link names. One that names none means the user's office, if there is one. */
export function linkedScope({ almanac, office }: DayContext, id: unknown = OFFICE_SCOPE.id) {
  return office && id === OFFICE_SCOPE.id
    ? OFFICE_SCOPE
    : almanac.holidays.scopes().find((scope) => scope.id === id);
}

/** One of the office's own days has its `entry`, and its kind in place of a group. */
export type ListedDay = Holiday & { readonly entry?: OfficeEntry };

function officeYear(context: DayContext, office: Office, year: number): ListedDay[] {
  const { calendar, holidays } = context.almanac;
  const { firstDay, lastDay } = calendar.year(year);
  const kept = holidays
    .inYear(year)
    .filter((holiday) => keepsHoliday(office, holiday))
    .filter(({ day }) => day === undefined || dayOffOf(dayAt(context, day)).isOff);
  const own = office.entries.flatMap((entry) =>
    daysOfEntry(calendar, entry)
      .filter((day) => day >= firstDay && day <= lastDay)
      // A day on which a shorter entry overrules this one is left out.
      .filter(
        (day) => entry.kind === 'event' || dayOffOf(dayAt(context, day)).isOff === (entry.kind !== 'working'),
      )
      .map((day): ListedDay => ({
        id: [office.name, entry.kind, entry.name].join('-'),
        name: { en: entry.name, ne: entry.name },
        scope: { id: OFFICE_SCOPE.id, name: OFFICE_KIND_NAMES[entry.kind] },
        day,
        basis: 'gazetted',
        entry,
      })),
  );
  const undatedLast = ({ day }: ListedDay) => day ?? lastDay + 1;
  return [...kept, ...own].sort((a, b) => undatedLast(a) - undatedLast(b));
}

/** A year's list for one group, for every group, or for the office with all its own days. */
export const listedDays = (context: DayContext, year: number, scope?: HolidayScope): readonly ListedDay[] =>
  context.office && scope === OFFICE_SCOPE
    ? officeYear(context, context.office, year)
    : holidaysFor(context.almanac.holidays, year, scope);

/** Whether the list is meant to hold a province's days, which are never all known. */
export function coversProvince({ almanac, office }: DayContext, scope?: HolidayScope): boolean {
  if (scope !== OFFICE_SCOPE) return !scope || !!scope.province;
  return almanac.holidays.scopes().some(({ id, province }) => province && office?.scopes.includes(id));
}
