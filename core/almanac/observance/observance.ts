import { addDays, addMs, midpoint, type DayNumber, type Instant, type Interval } from '../../dates/types';
import { packClock } from '../../dates/zone';
import { partOf } from '../panchanga/day-parts';
import type { AlmanacBase, LunarMonth, Panchanga } from '../panchanga/types';
import type { LocalSun, Sun } from './local-sun';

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
export interface LunarCalendar extends Pick<AlmanacBase, 'calendar' | 'panchanga'> {
  /** The sun of a city abroad, where days are not kept by Kathmandu's. */
  readonly localSun?: LocalSun;
}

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

/** No rule looks at the sun of a day further than this from its tithi. */
export const SUN_REACH = 3;

/** The sun that decides around a day. Under the midnight sun and in the polar night it is Kathmandu's. */
export const sunNear = ({ localSun, panchanga }: LunarCalendar, day: DayNumber): Sun =>
  localSun && !localSun.isPolarNear(day, SUN_REACH) ? localSun : panchanga;

export const sunDuring = (almanac: LunarCalendar, { start, end }: Interval): Sun =>
  almanac.localSun ? sunNear(almanac, packClock(midpoint(start, end)).day) : almanac.panchanga;

/** When a part of the day falls. The night belongs to the day before it. */
export function partOfDay(sun: Sun, day: DayNumber, part: DayPart): Interval {
  if (part === 'sunrise') return moment(sun.sunrise(day));
  const daylight = { start: sun.sunrise(day), end: sun.sunset(day) };
  if (part === 'forenoon') return partOf(daylight, 1, 2);
  if (part === 'midday') return partOf(daylight, 3, 5);
  if (part === 'afternoon') return partOf(daylight, 4, 5);
  if (part === 'sunset') return moment(daylight.end);
  const dark = { start: daylight.end, end: sun.sunrise(addDays(day, 1)) };
  if (part === 'evening') return partOf(dark, 1, 5);
  return part === 'night' ? partOf(dark, 1, 2) : partOf(dark, 8, 15);
}

/** The day, from one sunrise to the next, that holds a moment. */
function dayHolding(sun: Sun, instant: Instant): DayNumber {
  let day = packClock(instant).day;
  while (sun.sunrise(day) > instant) day--;
  while (sun.sunrise(addDays(day, 1)) <= instant) day++;
  return day;
}

/**
 * The one day that keeps a tithi: the day whose deciding part it covers more of, and the first when it
 * covers both alike. A tithi that misses that part on both days goes to the day whose sunrise it holds,
 * and one that holds no sunrise to the day in which it runs. Undefined past either end of the calendar.
 */
export function dayKeeping(almanac: LunarCalendar, tithi: Interval, part: DayPart): DayNumber | undefined {
  const { calendar, panchanga } = almanac;
  const sun = sunDuring(almanac, tithi);
  // Nepal's civil dates do as well there, and need no sunrise from beyond the pack's ends.
  const startsOn = sun === panchanga ? packClock(tithi.start).day : dayHolding(sun, tithi.start);
  const endsOn = sun === panchanga ? packClock(tithi.end).day : dayHolding(sun, tithi.end);
  if (endsOn < calendar.firstDay || startsOn > calendar.lastDay + 1) return undefined;
  let kept: DayNumber = startsOn;
  let most = 0;
  for (let day = part === 'midnight' ? addDays(startsOn, -1) : startsOn; day <= endsOn; day++) {
    const { start, end } = partOfDay(sun, day, part);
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
