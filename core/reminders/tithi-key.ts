import { DAY_MINUTES, type DayNumber, latest } from '../dates/types';
import { instantAt, NEPAL_ZONE } from '../dates/zone';
import type { Panchanga, Span } from '../almanac/panchanga/types';
import { twoDigits } from '../text/digits';

/** A tithi (1–30) of an amanta month (1 is Vaishakha). */
export interface LunarDate {
  readonly month: number;
  readonly tithi: number;
  readonly adhik: boolean;
}

/** "06-10" is Ashwin Shukla Dashami; "02-10-adhik" is Adhik Jyeshtha Shukla Dashami. */
export const TITHI_KEY = /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|30)(-adhik)?$/;

export function toTithiKey({ month, tithi, adhik }: LunarDate): string {
  return `${twoDigits(month)}-${twoDigits(tithi)}${adhik ? '-adhik' : ''}`;
}

export function fromTithiKey(key: string): LunarDate {
  return { month: Number(key.slice(0, 2)), tithi: Number(key.slice(3, 5)), adhik: key.length > 5 };
}

export interface TithiOfDay {
  readonly key: string;
  readonly span: Span;
  readonly atSunrise: boolean;
}

/** The tithis that touch a day in Nepal, from midnight to midnight, as a birth or a death is dated. */
export function tithisTouching(panchanga: Panchanga, day: DayNumber): TithiOfDay[] {
  const start = instantAt({ day, minute: 0 }, NEPAL_ZONE);
  const end = instantAt({ day, minute: DAY_MINUTES }, NEPAL_ZONE);
  const sunrise = panchanga.sunrise(day);
  return panchanga.during('tithi', { start, end }).map((span) => {
    const { number: month, adhik } = panchanga.lunarMonthAt(latest(span.start, start));
    const key = toTithiKey({ month, tithi: span.number, adhik });
    return { key, span, atSunrise: span.start <= sunrise && sunrise < span.end };
  });
}
