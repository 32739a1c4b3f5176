import { isoDate, isoMonth } from '../dates/iso';
import { bsDate, type BsDate } from '../dates/types';
import type { Bilingual } from '../text/language';

export const PERIODS = ['daily', 'monthly', 'yearly'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_NAMES: Record<Period, Bilingual> = {
  daily: { ne: 'दैनिक', en: 'Daily' },
  monthly: { ne: 'मासिक', en: 'Monthly' },
  yearly: { ne: 'वार्षिक', en: 'Yearly' },
};

/** From Mesha to Mina. */
export const SIGNS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export const KEY_FORMS: Record<Period, RegExp> = {
  daily: /^\d{4}-\d\d-\d\d$/,
  monthly: /^\d{4}-\d\d$/,
  yearly: /^\d{4}$/,
};

/** "2083-09-23", "2083-09" or "2083": the period in which a date lies. */
export function periodKeyOf(period: Period, date: BsDate): string {
  if (period === 'daily') return isoDate(date);
  return period === 'monthly' ? isoMonth(date.year, date.month) : `${date.year}`;
}

/** The first day of the period that a key names. */
export function keyStart(key: string): BsDate {
  const [year = NaN, month = 1, day = 1] = key.split('-').map(Number);
  return bsDate(year, month, day);
}
