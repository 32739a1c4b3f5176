import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import type { Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';

/** The AD date in Nepal, as "YYYY-MM-DD". */
export const nepalDate = (instant: Instant) => isoDate(dayToAd(packClock(instant).day));
