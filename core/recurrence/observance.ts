import type { DayNumber, Interval } from '../dates/types';
import { packClock } from '../dates/zone';
import type { Almanac } from '../pack/types';
import type { LunarMonth, Panchanga, Span } from '../panchanga/types';

/** The part of the day that a tithi must cover for that day to keep it. */
export const DAY_PARTS = ['sunrise', 'midday', 'afternoon', 'evening', 'midnight'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** All that these rules need of an almanac. */
export type LunarCalendar = Pick<Almanac, 'calendar' | 'panchanga'>;

/** Something kept once in every lunar year. */
export interface YearlyTithi {
  /** Amanta: 1 is Vaishakha. */
  readonly month: number;
  readonly tithi: number;
  readonly part: DayPart;
  /** Take the adhik month of that name in a year that has one. Otherwise wait for the regular month. */
  readonly adhik?: boolean;
}

function fraction(start: number, end: number, nth: number, of: number): Interval {
  const length = (end - start) / of;
  return { start: start + (nth - 1) * length, end: start + nth * length };
}

/** When a part of the day falls in Kathmandu. The night belongs to the day before it. */
export function partOfDay(panchanga: Panchanga, day: DayNumber, part: DayPart): Interval {
  switch (part) {
    case 'sunrise': {
      const start = panchanga.sunrise(day);
      return { start, end: start + 1 };
    }
    case 'midday':
      return fraction(panchanga.sunrise(day), panchanga.sunset(day), 3, 5);
    case 'afternoon':
      return fraction(panchanga.sunrise(day), panchanga.sunset(day), 4, 5);
    case 'evening':
      return fraction(panchanga.sunset(day), panchanga.sunrise(day + 1), 1, 5);
    case 'midnight':
      return fraction(panchanga.sunset(day), panchanga.sunrise(day + 1), 8, 15);
  }
}

/**
 * The one day that keeps a tithi: the day whose deciding part it covers more of, and the first when it
 * covers both alike. A tithi that misses that part on both days goes to the day whose sunrise it holds,
 * and one that holds no sunrise to the day in which it runs. Undefined past either end of the calendar.
 */
export function dayKeeping(almanac: LunarCalendar, tithi: Interval, part: DayPart): DayNumber | undefined {
  const { calendar, panchanga } = almanac;
  const startsOn = packClock(tithi.start).day;
  const endsOn = packClock(tithi.end).day;
  const first = Math.max(part === 'midnight' ? startsOn - 1 : startsOn, calendar.firstDay);
  let kept: DayNumber | undefined;
  let most = 0;
  for (let day = first; day <= endsOn && day <= calendar.lastDay; day++) {
    const { start, end } = partOfDay(panchanga, day, part);
    const cover = (Math.min(end, tithi.end) - Math.max(start, tithi.start)) / (end - start);
    if (cover > most) {
      most = cover;
      kept = day;
    }
  }
  if (kept !== undefined || !calendar.hasDay(startsOn) || !calendar.hasDay(endsOn)) return kept;
  return part === 'sunrise' ? startsOn : dayKeeping(almanac, tithi, 'sunrise');
}

/** A month's tithi, or undefined where the calendar begins or ends inside the month and lacks it. */
export function tithiIn(
  { calendar, panchanga }: LunarCalendar,
  month: LunarMonth,
  tithi: number,
): Span | undefined {
  const startsInside = calendar.hasDay(packClock(month.start).day);
  const endsInside = calendar.hasDay(packClock(month.end).day);
  if (startsInside && endsInside) return panchanga.tithiOf(month, tithi);
  const start = startsInside ? month.start : panchanga.sunrise(calendar.firstDay);
  const end = endsInside ? month.end : panchanga.sunrise(calendar.lastDay + 1);
  return panchanga.during('tithi', { start, end }).find((span) => span.number === tithi);
}

/** The day that keeps a tithi of one given month, as for "every Purnima". */
export function observanceIn(
  almanac: LunarCalendar,
  month: LunarMonth,
  tithi: number,
  part: DayPart,
): DayNumber | undefined {
  const span = tithiIn(almanac, month, tithi);
  return span && dayKeeping(almanac, span, part);
}

/** The month that holds a named month's rites. A kshaya month holds those of both its names. */
export function monthKeeping(
  panchanga: Panchanga,
  lunarYear: number,
  number: number,
  adhik = false,
): LunarMonth | undefined {
  // An adhik month comes just before the regular one of its name, so the first match is the right one.
  return panchanga
    .lunarMonths(lunarYear)
    .find(
      (month) =>
        (adhik || !month.adhik) &&
        (month.number === number || (month.kshaya && (month.number % 12) + 1 === number)),
    );
}

/** The one day of a lunar year that keeps a yearly tithi. Undefined only past the calendar's ends. */
export function observanceDay(
  almanac: LunarCalendar,
  lunarYear: number,
  { month, tithi, part, adhik }: YearlyTithi,
): DayNumber | undefined {
  const keeper = monthKeeping(almanac.panchanga, lunarYear, month, adhik);
  return keeper && observanceIn(almanac, keeper, tithi, part);
}
