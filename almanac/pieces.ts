import { AWAITED } from '@/core/almanac/columns/column';
import { awaitedBlocks } from '@/core/almanac/columns/events';
import { calendarOf } from '@/core/almanac/pack/base';
import { columnHolders, type PackHead } from '@/core/almanac/pack/pieces';
import type { Pack } from '@/core/almanac/pack/types';
import { STORED_SERIES } from '@/core/almanac/panchanga/year-columns';
import { packInstant } from '@/core/dates/zone';
import { packText } from './build';

const YEAR_COLUMNS = ['sunrise', 'sunset', ...STORED_SERIES];

const KARTIK = 7;

/**
 * The texts of the two files in which the app ships a pack. A year is published some months before it
 * begins, so the head serves from the Kartik before the last published year to the end of the year after.
 */
export function splitPack(text: string): { head: string; rest: string } {
  const pack = JSON.parse(text) as Pack;
  const calendar = calendarOf(pack);
  const published = pack.years.findLast(({ status }) => status.months === 'published')!.year;
  const nearDays = {
    firstDay: calendar.month(published - 1, KARTIK).firstDay,
    lastDay: calendar.year(published + 1).lastDay,
  };
  const isShown = (year: number) => Math.abs(year - published) <= 1;
  // A year opens in the lunar year before it, and notifications reach more than a year ahead.
  const isRead = (year: number) => year >= published - 2 && year <= published + 3;

  const rest = new Map(columnHolders(pack).map((holder) => [holder, {} as Record<string, string>]));
  function putOff(holder: object, columns: string[], kept = AWAITED) {
    const fields = holder as Record<string, string>;
    for (const column of columns) {
      rest.get(holder)![column] = fields[column]!;
      fields[column] = kept;
    }
  }

  for (const [index, row] of pack.years.entries()) {
    if (isRead(row.year)) continue;
    putOff(row, YEAR_COLUMNS);
    // A lunar year's months are looked for in both its neighbours.
    if (!isRead(row.year - 1) && !isRead(row.year + 1)) putOff(row, ['lunarMonth']);
    putOff(pack.festivals.years, [`${index}`]);
  }
  for (const row of pack.holidays.years) if (!isRead(row.year)) putOff(row, ['days']);
  for (const list of pack.muhurats.lists) if (!isShown(list.year)) putOff(list, ['days', 'windows']);
  for (const column of [...Object.values(pack.planets.ingresses), pack.planets.astas])
    putOff(column, ['blocks'], awaitedBlocks(column));
  const { world } = pack.eclipses;
  const newYear = (year: number) => packInstant(calendar.year(year).firstDay, 0);
  putOff(
    world,
    ['blocks'],
    awaitedBlocks(world, { start: newYear(published - 1), end: newYear(published + 3) }),
  );

  const head: PackHead = { ...pack, nearDays };
  return {
    head: packText(head),
    rest: `[\n${Array.from(rest.values(), (columns) => JSON.stringify(columns)).join(',\n')}\n]\n`,
  };
}
