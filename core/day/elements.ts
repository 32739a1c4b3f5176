import type { Series, Span } from '../almanac/panchanga/types';
import type { Instant } from '../dates/types';
import type { Day } from './day';
import { sunriseToSunrise } from './sun';

/** The elements of the panchanga that change during a day. The fifth is the weekday. */
export const CHANGING_ELEMENTS = ['tithi', 'nakshatra', 'yoga', 'karana'] as const;

/** How a series runs from a day's sunrise in Kathmandu to the next. */
export interface Course {
  /** The one that gives the day its name. */
  readonly atSunrise: Span;
  /** Those that begin and end between the two sunrises. No day is named for them, so this one must show them. */
  readonly skipped: readonly Span[];
  /** The one that takes over and holds the next sunrise, if it begins before that. */
  readonly next?: Span;
  /** `atSunrise` holds the next sunrise too. */
  readonly lastsAllDay: boolean;
}

export function courseOf(day: Day, series: Series): Course {
  const whole = sunriseToSunrise(day);
  const [first, ...later] = day.almanac.panchanga.during(series, whole);
  const atSunrise = first!;
  return {
    atSunrise,
    skipped: later.filter(({ end }) => end <= whole.end),
    next: later.find(({ end }) => end > whole.end),
    lastsAllDay: atSunrise.end > whole.end,
  };
}

/**
 * What runs now, if it is not the one that names today. Far west of Nepal, that one can end before
 * the day begins; far east, it may not begin until noon.
 */
export function otherRunning(today: Day, series: Series, now: Instant): Span | undefined {
  const { start, end } = courseOf(today, series).atSunrise;
  return now < start || now >= end ? today.almanac.panchanga.at(series, now) : undefined;
}
