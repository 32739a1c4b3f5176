import type { Calendar } from '../../dates/calendar';
import { DateError } from '../../dates/errors';
import { addDays, addMs, clampDay, type DayNumber, type Instant, type Interval } from '../../dates/types';
import { packClock, packInstant } from '../../dates/zone';
import { cached } from '../columns/cached';
import type { LunarMonth, Panchanga, Series, Span } from './types';
import { indexAt, YearColumns, type StoredYear, type SunEvent } from './year-columns';

export function openPanchanga(years: readonly StoredYear[], calendar: Calendar): Panchanga {
  const openYear = cached((bsYear: number) => {
    const { firstDay, lastDay } = calendar.year(bsYear);
    const columns = new YearColumns(years[bsYear - calendar.firstYear]!, firstDay);
    return { start: packInstant(firstDay, 0), end: packInstant(addDays(lastDay, 1), 0), columns };
  });
  let recent: ReturnType<typeof openYear> | undefined;

  function outOfRange(): never {
    throw new DateError(calendar.outOfRange('BS'));
  }

  /** The first and last years also answer for the margins beyond them. */
  function columnsAt(instant: Instant): YearColumns {
    if (!recent || instant < recent.start || instant >= recent.end) {
      const day = clampDay(packClock(instant).day, calendar);
      recent = openYear(calendar.toBs(day).year);
    }
    return recent.columns;
  }

  const sunEvent = (event: SunEvent) => (day: DayNumber) =>
    columnsAt(packInstant(day, 0)).sunEvent(event, day) ?? outOfRange();

  function at(series: Series, instant: Instant): Span {
    const { values, bounds } = columnsAt(instant).run(series);
    const index = indexAt(bounds, instant);
    return index < 0
      ? outOfRange()
      : { number: values[index]!, start: bounds[index]!, end: bounds[index + 1]! };
  }

  function during(series: Series, { start, end }: Interval): Span[] {
    const spans: Span[] = [];
    for (let next = start; next < end; next = spans[spans.length - 1]!.end) spans.push(at(series, next));
    return spans;
  }

  const lunarMonths = cached((lunarYear: number): readonly LunarMonth[] => {
    const found: LunarMonth[] = [];
    for (const bsYear of [lunarYear - 1, lunarYear, lunarYear + 1]) {
      if (!calendar.hasYear(bsYear)) continue;
      const { start, end, columns } = openYear(bsYear);
      for (const month of Array.from(columns.lunarMonths().values)) {
        // Both years hold the month that joins them, at slightly different times if they come from two packs.
        const isNew = (month.start + month.end) / 2 > (found.at(-1)?.end ?? -Infinity);
        if (isNew && month.lunarYear === lunarYear && month.end > start && month.start < end)
          found.push(month);
      }
    }
    return found;
  });

  function lunarMonthAt(instant: Instant): LunarMonth {
    const { values, bounds } = columnsAt(instant).lunarMonths();
    return values[indexAt(bounds, instant)] ?? outOfRange();
  }

  function tithiOf({ start, end }: LunarMonth, tithi: number): Span {
    if (!Number.isInteger(tithi) || tithi < 1 || tithi > 30)
      throw new RangeError(`There is no tithi ${tithi}.`);
    let span = at('tithi', addMs(start, ((end - start) * (tithi - 0.5)) / 30));
    while (span.number < tithi) span = at('tithi', span.end);
    while (span.number > tithi) span = at('tithi', addMs(span.start, -1));
    return span;
  }

  return {
    sunrise: sunEvent('sunrise'),
    sunset: sunEvent('sunset'),
    at,
    during,
    lunarMonthAt,
    lunarMonths,
    tithiOf,
  };
}
