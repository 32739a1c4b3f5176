import { weekdayOf } from '@/core/dates/gregorian';
import { MINUTE_MS } from '@/core/dates/types';
import type { MuhuratDay, Rite } from '@/core/almanac/muhurat/types';
import type { AlmanacBase } from '@/core/almanac/panchanga/types';
import { RULES } from '@/core/muhurat/windows/rules';
import { THRESHOLDS } from '@/core/muhurat/windows/seasons';
import { bestWindows, FORGIVEN, judgeDay, windowsWith } from '@/core/muhurat/windows/windows';

/** The days of a year that the rules alone find for a rite. */
export function possibleDays(
  almanac: AlmanacBase,
  year: number,
  rite: Rite,
  thresholds = THRESHOLDS,
): MuhuratDay[] {
  const { calendar, panchanga } = almanac;
  const { months, weekdays, closed, fromSunrise } = RULES[rite];
  const leastMinutes = rite === 'bibaha' ? thresholds.weddingMinutes : 1;
  const { firstDay, lastDay } = calendar.year(year);
  const found: MuhuratDay[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    if (months && !months.includes(calendar.toBs(day).month)) continue;
    if (weekdays && !weekdays.includes(weekdayOf(day))) continue;
    if (closed.some((season) => season(panchanga, day, thresholds))) continue;
    // On a sankranti, the Sun spends part of the day in the sign of the month next door.
    const moments = judgeDay(almanac, rite, day).filter(
      ({ stretch }) => !months || months.includes(panchanga.at('sunSign', stretch.start).number),
    );
    const windows = windowsWith(moments, FORGIVEN);
    if (fromSunrise && windows[0]?.start !== panchanga.sunrise(day)) continue;
    const minutes = windows.reduce((sum, { start, end }) => sum + (end - start) / MINUTE_MS, 0);
    if (minutes >= leastMinutes) found.push(bestWindows(day, moments));
  }
  return found;
}
