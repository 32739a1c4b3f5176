import { Calendar } from '../../dates/calendar';
import { DateError } from '../../dates/errors';
import { adToDay } from '../../dates/gregorian';
import { fromIsoDate } from '../../dates/iso';
import { openFestivals, openHolidays } from '../festivals/open';
import { openMuhurats } from '../muhurat/open';
import { openPanchanga } from '../panchanga/open';
import { dayEntry } from './entry';
import { PACK_FORMAT, PackError } from './format';
import type { Pack, PackYear } from './schema';
import type { Almanac } from './types';
import type { AlmanacBase } from '../panchanga/types';

/** A year's months are twelve digits, each the month's days beyond this. */
export const SHORTEST_MONTH = 29;

function monthLengths(years: readonly PackYear[]): number[] {
  const lengths: number[] = [];
  const shift = SHORTEST_MONTH - '0'.charCodeAt(0);
  for (const { months } of years) {
    for (let month = 0; month < 12; month++) lengths.push(months.charCodeAt(month) + shift);
  }
  return lengths;
}

export function openBase({ adStart, years }: Pick<Pack, 'adStart' | 'years'>): AlmanacBase {
  const calendar = new Calendar(
    years[0]!.year,
    adToDay(fromIsoDate('AD', adStart)!),
    monthLengths(years),
    years.map(({ status }) => status.months),
  );
  return {
    calendar,
    panchanga: openPanchanga(years, calendar),
    status(bsYear) {
      const year = years[bsYear - calendar.firstYear];
      if (!year) throw new DateError(calendar.outOfRange('BS'));
      return year.status;
    },
  };
}

/** Runs `read` on what claims to be a pack of our format. Whatever goes wrong comes out as a `PackError`. */
export function readingPack<T>(json: unknown, read: (pack: Pack) => T): T {
  const format = (json as Partial<Pack> | null | undefined)?.format;
  if (typeof format === 'number' && format > PACK_FORMAT)
    throw new PackError(
      'newer-format',
      `The pack has format ${format}; this app reads format ${PACK_FORMAT}.`,
    );
  if (format !== PACK_FORMAT) throw new PackError('bad-schema', 'This is not an almanac pack.');
  try {
    return read(json as Pack);
  } catch (error) {
    throw error instanceof PackError
      ? error
      : new PackError('bad-schema', `The pack is damaged. ${(error as Error).message}`);
  }
}

/** Opens a pack that is trusted: the bundled one, or one that has passed `validatePack`. */
export function openPack(json: unknown): Almanac {
  return readingPack(json, (pack) => {
    const base = openBase(pack);
    const almanac: Almanac = {
      ...base,
      version: pack.version,
      festivals: openFestivals(pack.festivals, base),
      holidays: openHolidays(pack.holidays, base),
      muhurats: openMuhurats(pack.muhurats, base),
      entry: (day) => dayEntry(almanac, day),
    };
    return almanac;
  });
}
