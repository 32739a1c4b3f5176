import { adDate, type AdDate, type DayNumber } from './types';

// Years are counted from 1 March here, which puts the leap day last.
const MARCH_OF_YEAR_ZERO = -719_468;

const daysBeforeYear = (year: number) =>
  year * 365 + Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);

const daysBeforeMonth = (monthFromMarch: number) => Math.floor((153 * monthFromMarch + 2) / 5);

export function adToDay({ year, month, day }: Omit<AdDate, 'era'> & { era?: 'AD' }): DayNumber {
  const marchYear = month > 2 ? year : year - 1;
  const monthStart = MARCH_OF_YEAR_ZERO + daysBeforeYear(marchYear) + daysBeforeMonth((month + 9) % 12);
  return (monthStart + day - 1) as DayNumber;
}

export function dayToAd(day: DayNumber): AdDate {
  const elapsed = day - MARCH_OF_YEAR_ZERO;
  let marchYear = Math.floor((elapsed + 2) / 365.2425);
  if (daysBeforeYear(marchYear) > elapsed) marchYear--;
  const dayOfYear = elapsed - daysBeforeYear(marchYear);
  const monthFromMarch = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((monthFromMarch + 2) % 12) + 1;
  return adDate(
    month > 2 ? marchYear : marchYear + 1,
    month,
    dayOfYear - daysBeforeMonth(monthFromMarch) + 1,
  );
}

export function daysInAdMonth(year: number, month: number): number {
  if (month === 2) return daysBeforeYear(year) - daysBeforeYear(year - 1) - 337;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

/** The vara: 0 is Sunday, 6 is Saturday. */
export function weekdayOf(day: DayNumber): number {
  return (((day + 4) % 7) + 7) % 7;
}
