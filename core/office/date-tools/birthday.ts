import { isoDate } from '../../dates/iso';
import { addDays, type DayNumber, latest } from '../../dates/types';
import type { Almanac } from '../../almanac/pack/types';
import { nextOccurrences, SAME_YEAR_DAYS } from '../../reminders/occurrences';
import type { Rule } from '../../reminders/reminder';

/**
 * The first birthday on or after `from`, by BS date or, given its key, by tithi. These are the days on
 * which a yearly reminder would fall. Undefined past the calendar's end.
 */
export function nextBirthday(
  almanac: Almanac,
  birth: DayNumber,
  from: DayNumber,
  tithiKey?: string,
): DayNumber | undefined {
  const bsDate = isoDate(almanac.calendar.toBs(birth));
  const rule: Rule = { bsDate, tithiKey, repeat: tithiKey ? 'yearlyTithi' : 'yearlyBs' };
  return nextOccurrences(almanac, rule, latest(from, addDays(birth, SAME_YEAR_DAYS)), 1)[0]?.day;
}
