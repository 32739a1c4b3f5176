import { samvatsaraOf, shakaYearOf } from '../almanac/panchanga/samvatsara';
import type { Day } from './day';
import { lunarMonthOf } from './tithi';

/** The two years that turn at Chaitra Shukla Pratipada. */
export function samvatsOf(day: Day) {
  const month = lunarMonthOf(day);
  return { samvatsara: samvatsaraOf(month), shaka: shakaYearOf(month) };
}
