import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber, Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';

export const dateOfDay = (day: DayNumber) => isoDate(dayToAd(day));

/** The AD date in Nepal, as "YYYY-MM-DD". */
export const nepalDate = (instant: Instant) => dateOfDay(packClock(instant).day);
