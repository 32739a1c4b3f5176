import type { Calendar } from '@/core/dates/calendar';
import { addDays, addMs, clampDay, type Instant } from '@/core/dates/types';
import { packClock, packInstant } from '@/core/dates/zone';
import { encodeMoments, encodeSpans } from '@/core/almanac/columns/column';
import { MARGIN_DAYS } from '@/core/almanac/pack/format';
import { SHORTEST_MONTH } from '@/core/almanac/pack/base';
import type { PackYear } from '@/core/almanac/pack/years-schema';
import { indexAt, type StoredSeries, type SunEvent } from '@/core/almanac/panchanga/year-columns';
import type { SourceYear } from '../years';
import { calculateSky, type Sky } from './calculate';
import { lunarMonthsOf, type LunarMonths } from './lunar-months';
import { applyOverrides } from './overrides';

/** A year holds every span that overlaps it, uncut, so that it can be read without its neighbours. */
function packYear(
  { year, monthLengths, status }: SourceYear,
  calendar: Calendar,
  sky: Sky,
  lunar: LunarMonths,
): PackYear {
  const { firstDay, lastDay } = calendar.year(year);
  const origin = packInstant(firstDay, 0);
  const fromDay = addDays(firstDay, year === calendar.firstYear ? -MARGIN_DAYS : 0);
  const endDay = addDays(lastDay, 1 + (year === calendar.lastYear ? MARGIN_DAYS : 0));

  const overlap = (bounds: readonly Instant[]) => ({
    from: indexAt(bounds, packInstant(fromDay, 0)),
    end: indexAt(bounds, addMs(packInstant(endDay, 0), -1)) + 1,
  });

  const sunColumn = (event: SunEvent) =>
    encodeMoments(sky[event].slice(fromDay - sky.firstDay, endDay - sky.firstDay), origin);

  function seriesColumn(series: StoredSeries): string {
    const { numbers, bounds } = sky[series];
    let { from, end } = overlap(bounds);
    if (series === 'karana') {
      // Whole tithis: from an odd karana to an even one.
      from -= 1 - (numbers[from]! % 2);
      end += numbers[end - 1]! % 2;
    }
    const labels = numbers.slice(from, series === 'jupiterSign' ? end : from + 1);
    return encodeSpans(labels, bounds.slice(from, end + 1), origin);
  }

  function monthColumn(): string {
    const { from, end } = overlap(lunar.bounds);
    const labels = lunar.months
      .slice(from, end)
      .map(({ number, adhik, kshaya }) => `${number}${adhik ? 'a' : ''}${kshaya ? 'k' : ''}`);
    return encodeSpans(labels, lunar.bounds.slice(from, end + 1), origin);
  }

  return {
    year,
    months: monthLengths.map((days) => days - SHORTEST_MONTH).join(''),
    status,
    sunrise: sunColumn('sunrise'),
    sunset: sunColumn('sunset'),
    karana: seriesColumn('karana'),
    nakshatra: seriesColumn('nakshatra'),
    yoga: seriesColumn('yoga'),
    moonSign: seriesColumn('moonSign'),
    sunSign: seriesColumn('sunSign'),
    jupiterSign: seriesColumn('jupiterSign'),
    lunarMonth: monthColumn(),
  };
}

export function buildYears(sources: string, calendar: Calendar, years: readonly SourceYear[]): PackYear[] {
  const sky = calculateSky(calendar, (instant) => {
    const day = clampDay(packClock(instant).day, calendar);
    return years[calendar.toBs(day).year - calendar.firstYear]!.status.method;
  });
  applyOverrides(sky, sources, calendar);
  const lunar = lunarMonthsOf(sky, sources, calendar);
  return years.map((year) => packYear(year, calendar, sky, lunar));
}
