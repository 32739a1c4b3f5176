import type { DayNumber } from '../dates/types';
import { isNepalZone } from '../dates/zone';
import { coming, type AgendaItem, type Present } from './agenda';
import type { Occurrence } from './occurrences';
import { PLACED_REPEATS, type Follows, type Rule, type Timing } from './reminder';

/** As many dates as the form shows. */
const DATES_COMPARED = 3;

/** A city's day is never further than this from Nepal's. */
const MOST_DAYS_APART = 2;

/** Whether the rule's days could be other than Nepal's where the user is. */
export const dependsOnPlace = ({ repeat }: Pick<Rule, 'repeat'>, { city }: Present) =>
  city !== undefined && !isNepalZone(city.zone) && PLACED_REPEATS.includes(repeat);

/** It could follow a city's day, and the user has not said. */
export const isUndecided = ({ repeat, follows }: Rule) => !follows && PLACED_REPEATS.includes(repeat);

/** The first of a rule's next dates that Nepal and the user's city keep on different days. */
export function firstDifference(
  rule: Rule & Timing,
  present: Present,
): (Record<Follows, DayNumber> & Pick<Occurrence, 'festival' | 'step'>) | undefined {
  if (!dependsOnPlace(rule, present)) return undefined;
  const count = rule.repeat === 'firstYear' ? Infinity : DATES_COMPARED;
  const here = coming({ ...rule, follows: 'city' }, count + 1, present);
  for (const { day, sorha, step, festival } of coming({ ...rule, follows: 'nepal' }, count, present)) {
    const near = here.filter(
      (other) =>
        other.sorha === sorha &&
        other.step?.kind === step?.kind &&
        Math.abs(other.day - day) <= MOST_DAYS_APART,
    );
    if (near[0] && near.every((other) => other.day !== day))
      return { nepal: day, city: near[0].day, festival, step };
  }
  return undefined;
}

/** Abroad, the first of these reminders whose day there is not Nepal's, while the user has yet to choose. */
export function openQuestion(items: readonly AgendaItem[], present: Present) {
  const { city } = present;
  if (!city) return undefined;
  for (const { reminder } of items) {
    const days = isUndecided(reminder) && firstDifference(reminder, present);
    if (days) return { reminder, days, city };
  }
  return undefined;
}
