import type { CitySaitsSection } from '@/core/almanac/festivals/city-saits';
import type { DayNumber } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import type { BuildContext } from '../context';
import * as cell from '../tables/cells';
import { city } from '../tables/city';
import { readTable, refuse, refuseRepeats } from '../tables/table';
import { festivalOf, type FestivalRow } from './tables';

/** The days and saits announced for cities abroad. They are given in AD, on each city's own clock. */
export function buildCitySaits(
  { sources, calendar }: BuildContext,
  festivals: readonly FestivalRow[],
  daysOf: (id: string) => readonly DayNumber[],
): CitySaitsSection {
  const rows = readTable(sources, 'festivals/city-saits.csv', {
    ad_date: cell.adDay,
    festival: festivalOf(festivals),
    city,
    sait: cell.optional(cell.time),
  });
  for (const row of rows) {
    if (isNepalZone(row.city.zone)) refuse(row, 'city: All of Nepal has one sait. Put it in published.csv.');
    if (!daysOf(row.festival.id).some((day) => Math.abs(day - row.ad_date) <= 1))
      refuse(row, `ad_date: Nepal does not keep ${row.festival.id} within a day of this.`);
  }
  refuseRepeats(
    rows,
    (row) => `${row.festival.id} of ${calendar.toBs(row.ad_date).year} in ${row.city.name.en}`,
  );
  return rows.map((row) => ({ id: row.festival.id, city: row.city.id, day: row.ad_date, minute: row.sait }));
}
