import type { Festival, Holiday } from '../almanac/festivals/types';
import type { Day } from './day';
import { mainFestivals } from './festivals';
import { holidaysOf } from './holidays';

/** What the day is known for: its main festivals or, without any, its holiday. */
export function occasionsOf(day: Day): readonly (Festival | Holiday)[] {
  const festivals = mainFestivals(day);
  return festivals.length > 0 ? festivals : holidaysOf(day).slice(0, 1);
}
