import { dayToAd } from '../dates/gregorian';
import { isoDate } from '../dates/iso';
import { addDays, type DayNumber, latest } from '../dates/types';
import type { Almanac } from '../almanac/pack/types';
import { nextOccurrences, SAME_YEAR_DAYS } from './occurrences';
import type { Repeat, Rule } from './reminder';

/**
 * The first birthday on or after `from`, by BS date or, given its key, by tithi. These are the days on
 * which a yearly reminder would fall. Undefined past the calendar's end.
 */
export function nextBirthday(
  almanac: Almanac,
  birth: DayNumber,
  from: DayNumber,
  tithiKey?: string,
  repeat: Repeat = tithiKey ? 'yearlyTithi' : 'yearlyBs',
): DayNumber | undefined {
  const bsDate = isoDate(almanac.calendar.toBs(birth));
  const rule: Rule = { bsDate, adDate: isoDate(dayToAd(birth)), tithiKey, repeat };
  return nextOccurrences(almanac, rule, latest(from, addDays(birth, SAME_YEAR_DAYS)), 1)[0]?.day;
}
