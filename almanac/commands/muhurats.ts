import { parseArgs } from 'node:util';
import { isoDate, isoTime } from '@/core/dates/iso';
import { MINUTE_MS, type Instant } from '@/core/dates/types';
import { packInstant } from '@/core/dates/zone';
import { RITES, ritesOf } from '@/core/almanac/muhurat/types';
import { rashiName } from '@/core/almanac/panchanga/names';
import { openPackFile } from '../bundled';
import { InputError } from '../errors';
import { possibleDays } from '../muhurat/possible';
import { choice, integer } from '../tables/cells';

/** `almanac muhurats YEAR CEREMONY [--pack FILE]`: the days that the rules find, whatever is published. */
export function muhurats(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { pack: { type: 'string' } },
    allowPositionals: true,
  });
  const [yearText, ceremony, ...extra] = positionals;
  if (!yearText || !ceremony || extra.length > 0)
    throw new InputError('Give a BS year and a ceremony, such as: muhurats 2084 bibaha');
  const almanac = openPackFile(values.pack);
  const year = integer(almanac.calendar.firstYear, almanac.calendar.lastYear)(yearText);
  const found = ritesOf(choice([...RITES, 'other'])(ceremony))
    .flatMap((rite) => possibleDays(almanac, year, rite).map((each) => ({ ...each, rite })))
    .sort((a, b) => a.day - b.day);

  const lines = found.map(({ day, rite, windows, relaxed }) => {
    // As in a patro, the hours count on past 24:00 until sunrise.
    const time = (instant: Instant) => isoTime((instant - packInstant(day, 0)) / MINUTE_MS);
    return JSON.stringify({
      bsDate: isoDate(almanac.calendar.toBs(day)),
      rite,
      windows: windows.map(({ start, end, lagnas }) => ({
        start: time(start),
        end: time(end),
        lagnas: lagnas.map((sign) => rashiName(sign).en),
      })),
      relaxed,
    });
  });
  if (lines.length > 0) console.log(lines.join('\n'));
}
