import { MakeTime, Search } from 'astronomy-engine';
import { asInstant, type Instant, type Interval } from '../dates/types';

/** When, to the second, a smooth function that crosses zero once in the interval does so upwards. */
export function risesThroughZero(
  value: (at: Instant) => number,
  { start, end }: Interval,
): Instant | undefined {
  const found = Search(
    ({ date }) => value(asInstant(date.getTime())),
    MakeTime(new Date(start)),
    MakeTime(new Date(end)),
    { iter_limit: 60 },
  );
  return found ? asInstant(found.date.getTime()) : undefined;
}
