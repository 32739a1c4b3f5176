import { addDays, addMs, type DayNumber, type Instant, type Interval } from '../../dates/types';
import { packClock } from '../../dates/zone';
import { daylightOf, partOf } from '../panchanga/day-parts';
import type { AlmanacBase, LunarMonth, Panchanga } from '../panchanga/types';

/** The part of the day that a tithi must cover for that day to keep it. */
export const DAY_PARTS = [
  'sunrise',
  'forenoon',
  'midday',
  'afternoon',
  'sunset',
  'evening',
  'night',
  'midnight',
] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** All that these rules need of an almanac. */
export type LunarCalendar = Pick<AlmanacBase, 'calendar' | 'panchanga'>;

/** Something kept once in every lunar year. */
export interface YearlyTithi {
  /** Amanta: 1 is Vaishakha. */
  readonly month: number;
  readonly tithi: number;
  readonly part: DayPart;
  /** Take the adhik month of that name in a year that has one. Otherwise wait for the regular month. */
  readonly adhik?: boolean;
}

const moment = (start: Instant): Interval => ({ start, end: addMs(start, 1) });

/** When a part of the day falls in Kathmandu. The night belongs to the day before it. */
export function partOfDay(panchanga: Panchanga, day: DayNumber, part: DayPart): Interval {
  if (part === 'sunrise') return moment(panchanga.sunrise(day));
  const daylight = daylightOf(panchanga, day);
  if (part === 'forenoon') return partOf(daylight, 1, 2);
  if (part === 'midday') return partOf(daylight, 3, 5);
  if (part === 'afternoon') return partOf(daylight, 4, 5);
  if (part === 'sunset') return moment(daylight.end);
  const dark = { start: daylight.end, end: panchanga.sunrise(addDays(day, 1)) };
  if (part === 'evening') return partOf(dark, 1, 5);
  return part === 'night' ? partOf(dark, 1, 2) : partOf(dark, 8, 15);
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
  if (endsOn < calendar.firstDay || startsOn > calendar.lastDay + 1) return undefined;
  let kept: DayNumber = startsOn;
  let most = 0;
  for (let day = part === 'midnight' ? addDays(startsOn, -1) : startsOn; day <= endsOn; day++) {
    const { start, end } = partOfDay(panchanga, day, part);
    const cover = (Math.min(end, tithi.end) - Math.max(start, tithi.start)) / (end - start);
    if (cover > most) {
      most = cover;
      kept = day;
    }
  }
  if (most === 0 && part !== 'sunrise') return dayKeeping(almanac, tithi, 'sunrise');
  return calendar.hasDay(kept) ? kept : undefined;
}

/** The day that keeps a tithi of one given month, as for "every Purnima". */
export function observanceIn(
  almanac: LunarCalendar,
  month: LunarMonth,
  tithi: number,
  part: DayPart,
): DayNumber | undefined {
  return dayKeeping(almanac, almanac.panchanga.tithiOf(month, tithi), part);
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
