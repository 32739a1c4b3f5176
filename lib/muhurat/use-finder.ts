import { useMemo } from 'react';
import { type DayNumber, latest } from '@/core/dates/types';
import { feedingMonthOn, feedingMonths, type Child } from '@/core/almanac/muhurat/pasni';
import type { Ceremony, Rite } from '@/core/almanac/muhurat/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useNow, useToday } from '@/lib/time/use-time';

export interface Baby {
  readonly birth: DayNumber;
  readonly child: Child;
}

export type Finder = ReturnType<typeof useFinder>;

/** The Muhurat screen's filters, and the days that they leave. */
export function useFinder(
  ceremony: Ceremony | undefined,
  year: number | undefined,
  showYear: (year: number) => void,
) {
  const { calendar, holidays, muhurats } = useAlmanac();
  const today = useToday();
  const now = useNow();
  const [weekendsOnly, setWeekendsOnly] = useKeptState('muhurat.weekendsOnly', false);
  const [otherRite, setOtherRite] = useKeptState<Rite>('muhurat.otherRite');
  const [baby, setBaby] = useKeptState<Baby>('muhurat.baby');
  // Each list is asked for afresh, so that possible days are never taken for published ones.
  const list = `${ceremony} ${year}`;
  const [possibleShownFor, setPossibleShownFor] = useKeptState('muhurat.possibleShownFor', '');
  const [earlierShownFor, setEarlierShownFor] = useKeptState('muhurat.earlierShownFor', '');

  const months = useMemo(
    () => (ceremony === 'pasni' && baby ? feedingMonths(calendar, baby.birth, baby.child) : undefined),
    [baby, calendar, ceremony],
  );

  const published = ceremony && year ? muhurats.published(year, ceremony) : [];
  const possible = ceremony && year ? muhurats.possible(year, ceremony) : [];
  const showsPossible = possible.length > 0 && possibleShownFor === list;
  const all = showsPossible ? possible : published;
  const matching = all
    .filter(({ day }) => !weekendsOnly || holidays.isWeeklyDayOff(day))
    .filter(({ day }) => !months || feedingMonthOn(months, day))
    .filter(({ rite }) => ceremony !== 'other' || !otherRite || rite === otherRite);
  // Yesterday's wedding window may lie after midnight, and be still to come.
  const upcoming = matching.filter(
    ({ day, windows }) => day >= today || windows.some(({ end }) => end > now),
  );
  const shown = upcoming.length === 0 || earlierShownFor === list ? matching : upcoming;

  return {
    shown,
    hasPublished: published.length > 0,
    allPassed: matching.length > 0 && upcoming.length === 0,
    earlierCount: matching.length - shown.length,
    showEarlier: () => setEarlierShownFor(list),
    showsPossible,
    offersPossible: possible.length > 0 && !showsPossible,
    showPossible: () => setPossibleShownFor(list),
    isFiltered: matching.length < all.length,
    clearFilters() {
      setWeekendsOnly(false);
      setOtherRite(undefined);
      if (months) setBaby(undefined);
    },
    weekendsOnly,
    setWeekendsOnly,
    otherRite,
    setOtherRite,
    baby,
    feedingMonths: months,
    /** Also turns to the year of the child's next feeding month. */
    chooseBaby(chosen: Baby | undefined) {
      setBaby(chosen);
      if (!chosen) return;
      const feeding = feedingMonths(calendar, chosen.birth, chosen.child);
      const next = feeding.find(({ lastDay }) => lastDay >= today);
      const day = next ? latest(next.firstDay, today) : feeding[0]?.firstDay;
      if (day !== undefined) showYear(calendar.toBs(day).year);
    },
  };
}
