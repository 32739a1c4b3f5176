import { NATIONAL, type Holiday, type Holidays, type HolidayScope } from './types';

/** Everyone has Holi off, on the day of one of these two halves of the country. */
export const REGIONS: readonly string[] = ['hills', 'terai'];

/** Kathmandu's, like every other date in the app. */
export const DEFAULT_REGION = 'hills';

const REGION_OF_SCOPE = new Map([
  ['hills', 'hills'],
  ['kathmandu-valley', 'hills'],
  ['terai', 'terai'],
  ['siruwa-districts', 'terai'],
  ['madhesh', 'terai'],
  ['lumbini-districts', 'terai'],
]);

/** The region that some groups lie in. Schools or women, say, are in no one region. */
export const regionOf = (scopes: readonly string[]) =>
  scopes.map((id) => REGION_OF_SCOPE.get(id)).find(Boolean);

/** Adds a group with its region, and drops the groups of the other region. */
export function withScope(scopes: readonly string[], added: string): string[] {
  const region = regionOf([added, ...scopes]) ?? DEFAULT_REGION;
  const kept = scopes.filter((id) => (regionOf([id]) ?? region) === region);
  return [...new Set([region, ...kept, added])];
}

/** Tests for the days off of some groups: the nation's, their own, and their region's (or else each region's). */
function isHolidayFor(scopes: readonly string[]): (holiday: Holiday) => boolean {
  const region = regionOf(scopes);
  const ids = [NATIONAL, ...scopes, ...(region ? [region] : REGIONS)];
  return ({ scope }) => ids.includes(scope.id);
}

/** A group's whole year of holidays, or every group's. */
export const holidaysFor = (holidays: Holidays, year: number, scope?: HolidayScope) =>
  scope
    ? holidays.inYear(year).filter(isHolidayFor([scope.id, scope.province ?? scope.id]))
    : holidays.inYear(year);
