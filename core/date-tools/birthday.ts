import type { Calendar } from '../dates/calendar';
import { DAY_MINUTES, type DayNumber } from '../dates/types';
import { packInstant } from '../dates/zone';
import type { Span } from '../panchanga/types';
import { observanceDay, type LunarCalendar } from '../recurrence/observance';
import { monthsAfter } from './span';

/** The first birthday on or after `from`. Undefined past the calendar's end. */
export function nextBirthday(calendar: Calendar, birth: DayNumber, from: DayNumber): DayNumber | undefined {
  const born = calendar.toBs(birth);
  for (let year = Math.max(calendar.toBs(from).year, born.year + 1); calendar.hasYear(year); year++) {
    const day = monthsAfter(calendar, born, (year - born.year) * 12);
    if (day >= from) return day;
  }
  return undefined;
}

/** The tithis in which someone born on a day, midnight to midnight, may have been born. */
export function birthTithis({ panchanga }: LunarCalendar, birth: DayNumber): Span[] {
  return panchanga.during('tithi', { start: packInstant(birth, 0), end: packInstant(birth, DAY_MINUTES) });
}

/** The first day on or after `from` whose sunrise holds the birth's tithi in the birth's lunar month. */
export function nextTithiBirthday(almanac: LunarCalendar, tithi: Span, from: DayNumber): DayNumber | undefined {
  const { calendar, panchanga } = almanac;
  const { number: month, adhik, lunarYear } = panchanga.lunarMonthAt(tithi.start);
  for (let year = Math.max(calendar.toBs(from).year - 1, lunarYear + 1); year <= calendar.lastYear; year++) {
    const day = observanceDay(almanac, year, { month, adhik, tithi: tithi.number, part: 'sunrise' });
    if (day !== undefined && day >= from) return day;
  }
  return undefined;
}
