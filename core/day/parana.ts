import type { Festival } from '../almanac/festivals/types';
import { almanacAt } from '../almanac/pack/at-city';
import { partOf } from '../almanac/panchanga/day-parts';
import { addDays, addMs, DAY_MS, type DayNumber, earliest, type Interval, latest } from '../dates/types';
import { dayAfter, type Day } from './day';
import { localDayOn } from './local-day';

/** When an Ekadashi's fast is broken, given its Dwadashi and the daylight of the day after the fast. */
export function paranaWindow(dwadashi: Interval, daylight: Interval): Interval {
  const morning = partOf(daylight, 1, 5);
  if (dwadashi.end <= daylight.start) return morning;
  const hariVasaraEnd = partOf(dwadashi, 1, 4).end;
  // Midday is passed over. Far from Nepal, hari vasara can outlast the afternoon, and even the day.
  const part = [morning, partOf(daylight, 4, 5), daylight].find(({ end }) => end > hariVasaraEnd) ?? dwadashi;
  return { start: latest(part.start, hariVasaraEnd), end: earliest(part.end, dwadashi.end) };
}

/** The city's window for one who keeps an Ekadashi on that day. Nothing where the Sun does not rise and set. */
export function paranaAfter(fast: Day): Interval | undefined {
  const { daylight } = localDayOn(fast, addDays(fast.number, 1));
  if (!daylight) return undefined;
  const dwadashi = fast.almanac.panchanga
    .during('tithi', { start: addMs(daylight.start, -3 * DAY_MS), end: addMs(daylight.end, DAY_MS) })
    .find(({ number }) => number % 15 === 12);
  return dwadashi && paranaWindow(dwadashi, daylight);
}

export const isEkadashiFast = ({ series, vaishnavaOf }: Festival) => series === 'ekadashi' || !!vaishnavaOf;

export interface Parana {
  readonly festival: Festival;
  readonly fastDay: DayNumber;
  readonly window: Interval;
  /** The city keeps this Ekadashi on another day, so the window is for those who follow Nepal. */
  readonly nepalsDayOnly: boolean;
}

function paranaOfFast(fast: Day | undefined): Parana[] {
  if (!fast) return [];
  const [inCity, inNepal] = [almanacAt(fast.almanac, fast.city), fast.almanac].map(({ festivals }) =>
    festivals.on(fast.number).find(({ festival }) => isEkadashiFast(festival)),
  );
  const festival = (inCity ?? inNepal)?.festival;
  const window = festival && paranaAfter(fast);
  return window ? [{ festival, fastDay: fast.number, window, nepalsDayOnly: !inCity }] : [];
}

/** The parana of yesterday's fast, and of today's. */
export const paranasOf = (day: Day) => [dayAfter(day, -1), day].flatMap(paranaOfFast);
