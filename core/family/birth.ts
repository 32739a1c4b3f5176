import type { Almanac } from '../almanac/pack/types';
import type { Panchanga } from '../almanac/panchanga/types';
import { fromIsoDate } from '../dates/iso';
import { addMs, DAY_MINUTES, type DayNumber, type Instant, type Interval } from '../dates/types';
import { instantAt } from '../dates/zone';
import { zoneOf } from '../day/local-day';
import type { City } from '../places/types';
import { minuteOf } from '../reminders/reminder';
import type { BirthDetails } from './person';
import { NAKSHATRA_DEGREES, quarterAt } from './quarters';

export interface Birth extends Pick<BirthDetails, 'modern'> {
  /** The date at the birthplace. */
  readonly day: DayNumber;
  /** Kathmandu stands in where this is missing. */
  readonly place?: City;
  readonly zone: string;
  /** That date, from midnight to midnight. */
  readonly wholeDay: Interval;
  /** These are missing where the time is not known. */
  readonly minute?: number;
  readonly at?: Instant;
}

/** Nothing for a date that the almanac lacks. */
export function birthOf(almanac: Almanac, details: BirthDetails | undefined): Birth | undefined {
  const day = details && almanac.calendar.locate(fromIsoDate('AD', details.adDate)!);
  if (!details || typeof day !== 'number') return undefined;
  const { time, place, modern } = details;
  const zone = zoneOf({ almanac, city: place });
  const clock = (minute: number) => instantAt({ day, minute }, zone);
  const dated = { day, place, zone, wholeDay: { start: clock(0), end: clock(DAY_MINUTES) } };
  if (!time) return dated;
  const minute = minuteOf(time);
  return { ...dated, minute, at: clock(minute), modern };
}

/** The Moon as a jyotishi takes it from the patro: by the share of its nakshatra's time that has passed. */
export function patroMoon(panchanga: Panchanga, at: Instant): number {
  const { number, start, end } = panchanga.at('nakshatra', at);
  // The half millisecond keeps a nakshatra's first moment from rounding into the one before.
  return (number - 1 + (at - start + 0.5) / (end - start)) * NAKSHATRA_DEGREES;
}

/** Every quarter that the patro's Moon touches in an interval, in order. */
export function quartersDuring(panchanga: Panchanga, { start, end }: Interval): number[] {
  const first = quarterAt(patroMoon(panchanga, start));
  const last = quarterAt(patroMoon(panchanga, addMs(end, -1)));
  return Array.from({ length: ((last - first + 108) % 108) + 1 }, (_, step) => (first + step) % 108);
}
