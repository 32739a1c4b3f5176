import { abhijit, partOf, rahuKaal } from '../almanac/panchanga/day-parts';
import { weekdayOf } from '../dates/gregorian';
import type { Interval } from '../dates/types';
import type { Day } from './day';
import { localDayOf } from './local-day';

/** Which eighth of daylight each takes, from Sunday. */
const YAMAGANDA_EIGHTHS = [5, 4, 3, 2, 1, 7, 6];
const GULIKA_EIGHTHS = [7, 6, 5, 4, 3, 2, 1];

export const KAALS = ['abhijit', 'rahuKaal', 'yamaganda', 'gulika'] as const;

/** The named parts of the city's daylight, if it has any. */
export function kaalsOf(day: Day): Record<(typeof KAALS)[number], Interval> | undefined {
  const { daylight } = localDayOf(day);
  const weekday = weekdayOf(day.number);
  return (
    daylight && {
      abhijit: abhijit(daylight),
      rahuKaal: rahuKaal(daylight, weekday),
      yamaganda: partOf(daylight, YAMAGANDA_EIGHTHS[weekday]!, 8),
      gulika: partOf(daylight, GULIKA_EIGHTHS[weekday]!, 8),
    }
  );
}

export interface Period<Name> extends Interval {
  readonly name: Name;
}

/** Both are empty where the Sun does not rise and set. */
export type Periods<Name> = Record<'day' | 'night', Period<Name>[]>;

/** Equal parts, named by going round a cycle from `first` in strides of `stride`. */
function divide<Name>(
  whole: Interval | undefined,
  count: number,
  cycle: readonly Name[],
  first: number,
  stride = 1,
) {
  if (!whole) return [];
  return Array.from({ length: count }, (_, index): Period<Name> => {
    const { start, end } = partOf(whole, index + 1, count);
    return { start, end, name: cycle[(first + index * stride) % cycle.length]! };
  });
}

/** Each weekday's lord stands three places after the last one's, in both these cycles. */
const HORA_LORDS = ['sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter', 'mars'] as const;
const CHOGHADIYAS = ['udvega', 'chara', 'labha', 'amrita', 'kala', 'shubha', 'roga'] as const;
export type Choghadiya = (typeof CHOGHADIYAS)[number];

export const isGoodChoghadiya = (name: Choghadiya) => !['udvega', 'kala', 'roga'].includes(name);

export function choghadiyasOf(day: Day): Periods<Choghadiya> {
  const { daylight, night } = localDayOf(day);
  const first = 3 * weekdayOf(day.number);
  return { day: divide(daylight, 8, CHOGHADIYAS, first), night: divide(night, 8, CHOGHADIYAS, first + 5, 5) };
}

/** Twelfths of the day and of the night, not hours of sixty minutes. */
export function horasOf(day: Day): Periods<(typeof HORA_LORDS)[number]> {
  const { daylight, night } = localDayOf(day);
  const first = 3 * weekdayOf(day.number);
  return { day: divide(daylight, 12, HORA_LORDS, first), night: divide(night, 12, HORA_LORDS, first + 12) };
}
