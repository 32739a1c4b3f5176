import { parseArgs } from 'node:util';
import * as z from 'zod/mini';
import { DateError } from '@/core/dates/errors';
import { asInstant, type Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { birthChart, modernSky, patroSky } from '@/core/family/chart';
import type { Place } from '@/core/sky/sun-times';
import { toLatinDigits } from '@/core/text/digits';
import { openPackFile } from '../bundled';
import { InputError } from '../errors';

const EXAMPLE = 'chart 1996-03-14T04:50Z --place=27.72,85.32';

/** With or without seconds. A time with no offset would be read on this computer's clock, so it is refused. */
const MOMENT = z.union([z.iso.datetime({ offset: true, precision: -1 }), z.iso.datetime({ offset: true })]);

function readMoment(text: string): Instant {
  const { data } = MOMENT.safeParse(toLatinDigits(text).trim().toUpperCase().replace(' ', 'T'));
  if (data) return asInstant(Date.parse(data));
  throw new InputError(
    `"${text}" is not an AD date and time with Z or an offset, such as 1996-03-14T10:35+05:45.`,
  );
}

function readPlace(text: string): Place {
  const [, north, east] = /^([+-]?[\d.]+)\s*[, ]\s*([+-]?[\d.]+)$/.exec(toLatinDigits(text).trim()) ?? [];
  const [latitude, longitude] = [Number(north), Number(east)];
  if (Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180) return { latitude, longitude };
  throw new InputError(`"${text}" is not degrees north and east, such as 27.72,85.32 or -33.87,151.21.`);
}

function skyOfPack(file: string | undefined, at: Instant) {
  const almanac = openPackFile(file);
  if (!almanac.calendar.hasDay(packClock(at).day)) throw new DateError(almanac.calendar.outOfRange('AD'));
  return patroSky(almanac, at);
}

/** `almanac chart MOMENT --place=NORTH,EAST [--modern] [--pack FILE]`: the chart that the app draws. */
export function chart(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    options: { place: { type: 'string' }, modern: { type: 'boolean' }, pack: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1 || !values.place)
    throw new InputError(`Give a moment and a place, such as: ${EXAMPLE}`);
  const [at, place] = [readMoment(positionals[0]!), readPlace(values.place)];
  const drawn = birthChart(at, place, values.modern ? modernSky(at) : skyOfPack(values.pack, at));
  if (!drawn)
    throw new InputError('A place inside the polar circles has no lagna: some signs never rise there.');
  // Cut, not rounded, so that no graha is carried into the next sign.
  const degrees = (longitude: number) => Math.floor(longitude * 1e4) / 1e4;
  const grahas = drawn.grahas.map(({ graha, longitude }) => [graha, degrees(longitude)]);
  console.log(JSON.stringify({ lagna: degrees(drawn.lagna), ...Object.fromEntries(grahas) }));
}
