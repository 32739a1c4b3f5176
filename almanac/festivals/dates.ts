import type { DayNumber } from '@/core/dates/types';
import type { LunarCalendar } from '@/core/almanac/observance/observance';
import { refuse } from '../tables/table';
import { FURTHEST_MOVE, nearestDay, ruleDays } from '@/core/almanac/observance/rule-days';
import type { FestivalRow, PublishedRow } from './tables';

/** Each published date takes the place of the rule's nearest. */
function withPublished(
  festival: FestivalRow,
  byRule: readonly DayNumber[],
  published: readonly PublishedRow[],
) {
  const replaced = new Map<DayNumber, PublishedRow>();
  const standsAlone = festival.root.kind === 'announced' || festival.when.kind === 'vaishnava';
  for (const row of published) {
    const inReach = byRule.filter((day) => Math.abs(day - row.date) <= FURTHEST_MOVE);
    const nearest = nearestDay(inReach, row.date);
    if (nearest === undefined) {
      if (!standsAlone)
        refuse(row, `date: The rule for ${festival.id} gives no day within ${FURTHEST_MOVE} days of this.`);
      continue;
    }
    const rival = replaced.get(nearest);
    if (rival) refuse(row, `date: Line ${rival.line} gives this ${festival.id} another day.`);
    replaced.set(nearest, row);
  }
  return [...byRule.filter((day) => !replaced.has(day)), ...published.map((row) => row.date)].sort(
    (a, b) => a - b,
  );
}

/** The days of each festival over the whole calendar. One that follows another follows its published date. */
export function festivalDates(
  almanac: LunarCalendar,
  festivals: readonly FestivalRow[],
  published: readonly PublishedRow[],
): (id: string) => readonly DayNumber[] {
  const known = new Map<string, DayNumber[]>();
  return function daysOf(id) {
    let days = known.get(id);
    if (!days) {
      const festival = festivals.find((each) => each.id === id)!;
      const { when, since = 0 } = festival;
      const byRule = ruleDays(almanac, when, daysOf).filter(
        (day) => almanac.calendar.toBs(day).year >= since,
      );
      days = withPublished(
        festival,
        byRule,
        published.filter((row) => row.festival === festival),
      );
      known.set(id, days);
    }
    return days;
  };
}
