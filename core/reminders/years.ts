import { DAY_MS } from '../dates/types';
import type { Almanac } from '../almanac/pack/types';
import { savedDay, type Occurrence } from './occurrences';
import { YEARLY_REPEATS, type Reminder, type Rule } from './reminder';

const YEAR_DAYS = 365.25;

type Counted = Rule & Pick<Reminder, 'countsYears'>;

/** Unless the user said, a yearly date that was already a year old when it was saved is an anniversary. */
export function isAnniversary({ calendar }: Almanac, { repeat, bsDate, createdAt, countsYears }: Counted) {
  const day = savedDay(calendar, bsDate);
  if (day === undefined || !YEARLY_REPEATS.includes(repeat)) return false;
  return countsYears ?? (createdAt !== undefined && Date.parse(createdAt) / DAY_MS - day >= YEAR_DAYS);
}

/** The years that a birthday or anniversary completes on that day. */
export function yearsOn(almanac: Almanac, reminder: Counted, { day }: Occurrence): number | undefined {
  if (!isAnniversary(almanac, reminder)) return undefined;
  const years = Math.round((day - savedDay(almanac.calendar, reminder.bsDate)!) / YEAR_DAYS);
  return years > 0 ? years : undefined;
}
