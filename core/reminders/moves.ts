import { isoDate } from '../dates/iso';
import type { DayNumber } from '../dates/types';
import { isAhead, type Present } from './agenda';
import type { Move, Rule, Timing } from './reminder';
import { SAME_YEAR_DAYS, savedDay, stepName, type Occurrence } from './days-of-year';

/**
 * A rule's moves with one date put on `to`. Undefined for a day that is too far to be the same date, or is
 * past. The first year is also a record, so its rites can go to any day since the death.
 */
export function movedTo(
  rule: Rule & Timing,
  { day, ruleDay = day, move, sorha, step }: Occurrence,
  to: DayNumber,
  present: Present,
): Move[] | undefined {
  const { calendar } = present.almanac;
  const others = rule.moves?.filter((other) => other !== move) ?? [];
  if (to === ruleDay) return others;
  const open = step ? to >= savedDay(calendar, rule.bsDate)! : isAhead(rule, to, present);
  if (!open || Math.abs(to - ruleDay) > SAME_YEAR_DAYS) return undefined;
  const iso = (each: DayNumber) => isoDate(calendar.toBs(each));
  return [...others, { from: iso(ruleDay), to: iso(to), sorha, step: step && stepName(step) }];
}
