import { parseArgs } from 'node:util';
import { almanacAt } from '@/core/almanac/pack/at-city';
import type { Almanac } from '@/core/almanac/pack/types';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate, isoTime } from '@/core/dates/iso';
import type { DayNumber, Instant } from '@/core/dates/types';
import { isNepalZone, NEPAL_OFFSET, packClock, wallClock } from '@/core/dates/zone';
import { KATHMANDU_ID } from '@/core/day/sun';
import { citySunTimes } from '@/core/places/city-sun';
import type { City } from '@/core/places/types';
import { openPackFile } from '../bundled';
import { InputError } from '../errors';
import { bsDay } from '../tables/cells';
import { city as cityNamed } from '../tables/city';

function isoInstant(instant: Instant): string {
  const { day, minute } = packClock(instant);
  return `${isoDate(dayToAd(day))}T${isoTime(minute)}:00+${isoTime(NEPAL_OFFSET)}`;
}

/** The fields that a city has of its own. Its times are on its clock, and null where the sun does not rise or set. */
function cityFields(almanac: Almanac, city: City, day: DayNumber) {
  const { sunrise, sunset } = citySunTimes(city, day);
  const clock = (at?: Instant) =>
    at === undefined
      ? null
      : isoTime((isNepalZone(city.zone) ? packClock(at) : wallClock(at, city.zone)).minute);
  const kept = almanacAt(almanac, city).festivals.on(day);
  return {
    sunrise: clock(sunrise),
    sunset: clock(sunset),
    festivals: kept.map(({ festival }) => festival.id),
  };
}

/** `almanac days FROM TO [--pack FILE] [--city NAME]`: what the app's reader gets for each day, for proofreading. */
export function days(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { pack: { type: 'string' }, city: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2)
    throw new InputError('Give two BS dates, such as: days 2083-01-01 2083-01-31');
  const city = values.city === undefined ? undefined : cityNamed(values.city);
  const almanac = openPackFile(values.pack);
  const [from, to] = positionals.map(bsDay(almanac.calendar)) as [DayNumber, DayNumber];
  if (from > to) throw new InputError(`${positionals[0]} is after ${positionals[1]}.`);
  const lines: string[] = [];
  for (let day = from; day <= to; day++) {
    const entry = almanac.entry(day);
    lines.push(
      JSON.stringify({
        ...entry,
        ...(city && city.id !== KATHMANDU_ID && cityFields(almanac, city, day)),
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
