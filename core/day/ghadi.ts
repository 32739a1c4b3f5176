import type { DayNumber, Instant, Interval } from '../dates/types';
import type { Day, DayContext } from './day';
import { localDayHolding, localDayOf } from './local-day';

/** A ghadi is 24 minutes and a pala 24 seconds, whatever the day's length. */
export const GHADI_MINUTES = 24;
const PALA_MS = 24_000;

export interface GhadiPala {
  readonly ghadi: number;
  readonly pala: number;
}

export function inGhadiPala({ start, end }: Interval): GhadiPala {
  const palas = Math.round((end - start) / PALA_MS);
  return { ghadi: Math.floor(palas / 60), pala: palas % 60 };
}

/** A moment as a patro gives it: the time since the last sunrise, and that sunrise's day. */
export function sinceSunrise(
  context: DayContext,
  end: Instant,
): (GhadiPala & { day: DayNumber }) | undefined {
  const { number, sunrise } = localDayHolding(context, end);
  return sunrise && { ...inGhadiPala({ start: sunrise, end }), day: number };
}

/** The length of daylight. */
export function dinamanaOf(day: Day): GhadiPala | undefined {
  const { daylight } = localDayOf(day);
  return daylight && inGhadiPala(daylight);
}
