import { parseArgs } from 'node:util';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate, isoTime } from '@/core/dates/iso';
import type { DayNumber, Instant } from '@/core/dates/types';
import { NEPAL_OFFSET, packClock } from '@/core/dates/zone';
import { openPackFile } from '../bundled';
import { InputError } from '../errors';
import { bsDay } from '../tables/cells';

function isoInstant(instant: Instant): string {
  const { day, minute } = packClock(instant);
  return `${isoDate(dayToAd(day))}T${isoTime(minute)}:00+${isoTime(NEPAL_OFFSET)}`;
}

/** `almanac days FROM TO [--pack FILE]`: what the app's reader gets for each day, for proofreading. */
export function days(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { pack: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2)
    throw new InputError('Give two BS dates, such as: days 2083-01-01 2083-01-31');
  const almanac = openPackFile(values.pack);
  const [from, to] = positionals.map(bsDay(almanac.calendar)) as [DayNumber, DayNumber];
  if (from > to) throw new InputError(`${positionals[0]} is after ${positionals[1]}.`);
  const lines: string[] = [];
  for (let day = from; day <= to; day++) {
    const entry = almanac.entry(day);
    lines.push(
      JSON.stringify({
        ...entry,
        day: undefined,
        tithiEnd: isoInstant(entry.tithiEnd),
        nakshatraEnd: isoInstant(entry.nakshatraEnd),
        yogaEnd: isoInstant(entry.yogaEnd),
        karanaEnd: isoInstant(entry.karanaEnd),
      }),
    );
  }
  console.log(lines.join('\n'));
}
