import { useMemo } from 'react';
import { feedingMonthOn } from '@/core/almanac/muhurat/pasni';
import type { Ceremony, Muhurat, Rite } from '@/core/almanac/muhurat/types';
import { wallClock } from '@/core/dates/zone';
import { isWeeklyDayOff } from '@/core/day/holidays';
import { useDayContext } from '@/lib/day/use-day';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useNow, useStartDay } from '@/lib/time/use-time';
import { listedDays } from './selection';
import type { Party } from './use-party';
import { useAtVenue, useVenue } from './venue';

export type Finder = ReturnType<typeof useFinder>;

/** The Muhurat screen's filters, and the days that they leave. */
export function useFinder(ceremony: Ceremony, year: number, party: Party) {
  const context = useDayContext();
  const { almanac } = context;
  const now = useNow();
  const thisYear = almanac.calendar.toBs(useStartDay()).year;
  const today = wallClock(now, useVenue().f.zone).day;
  const { atVenue, retry } = useAtVenue();
  const [weekendsOnly, setWeekendsOnly] = useKeptState('muhurat.weekendsOnly', false);
  const [otherRite, setOtherRite] = useKeptState<Rite>('muhurat.otherRite');
  const { feedingMonths } = party;
  const isRanked = party.people.length > 0;

  const all = useMemo(
    () => listedDays(almanac, ceremony, year, thisYear),
    [almanac, ceremony, year, thisYear],
  );
  const days = useMemo(() => {
    const ofRite = all.filter(({ rite }) => ceremony !== 'other' || !otherRite || rite === otherRite);
    // A ranking hides no day.
    if (isRanked) return ofRite;
    return ofRite
      .filter(({ day }) => !weekendsOnly || isWeeklyDayOff({ ...context, number: day }))
      .filter(({ day }) => !feedingMonths || feedingMonthOn(feedingMonths, day));
  }, [all, ceremony, context, feedingMonths, isRanked, otherRite, weekendsOnly]);

  // Yesterday's wedding window may lie after midnight, and be still to come.
  const hasPassed = (muhurat: Muhurat) =>
    muhurat.day === today - 1
      ? !atVenue?.(muhurat).windows.some(({ end }) => end > now)
      : muhurat.day < today;

  return {
    ceremony,
    year,
    /** In order of date, so those that have passed come first. */
    days,
    passedCount: days.filter(hasPassed).length,
    standing: all[0]?.standing ?? 'published',
    atVenue,
    retry,
    isFiltered: days.length < all.length,
    clearFilters() {
      setWeekendsOnly(false);
      setOtherRite(undefined);
      if (feedingMonths && !weekendsOnly) party.clear();
    },
    weekendsOnly,
    setWeekendsOnly,
    otherRite,
    setOtherRite,
  };
}
