import type { Language } from '../text/language';

export const HOUR_CYCLES = ['12', '24'] as const;

export type HourCycle = (typeof HOUR_CYCLES)[number];

/** A stretch of the clock, named as people name it. The night runs on past midnight. */
export interface DayPeriod {
  readonly name: string;
  readonly firstHour: number;
  readonly hours: number;
}

export const DAY_PERIODS: Record<Language, readonly DayPeriod[]> = {
  en: [
    { name: 'am', firstHour: 0, hours: 12 },
    { name: 'pm', firstHour: 12, hours: 12 },
  ],
  ne: [
    { name: 'बिहान', firstHour: 4, hours: 8 },
    { name: 'दिउँसो', firstHour: 12, hours: 5 },
    { name: 'साँझ', firstHour: 17, hours: 3 },
    { name: 'राति', firstHour: 20, hours: 8 },
  ],
};

export const holdsHour = ({ firstHour, hours }: Omit<DayPeriod, 'name'>, hour: number) =>
  (hour - firstHour + 24) % 24 < hours;

/** A period's hours in order, each from 0 to 23. */
export const hoursOf = ({ firstHour, hours }: DayPeriod) =>
  Array.from({ length: hours }, (_, index) => (firstHour + index) % 24);

/** The period that holds an hour from 0 to 23. */
export const periodAt = (hour: number, periods: readonly DayPeriod[]) =>
  periods.find((period) => holdsHour(period, hour))!;

/** What a clock's face shows for an hour from 0 to 23. */
export const faceHour = (hour: number) => hour % 12 || 12;
