import type { Calendar } from '@/core/dates/calendar';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate, isoTime } from '@/core/dates/iso';
import { addMs, DAY_MS, type DayNumber, type Instant } from '@/core/dates/types';
import { packClock, packInstant } from '@/core/dates/zone';
import { karanaName, nakshatraName, rashiName, tithiName, yogaName } from '@/core/almanac/panchanga/names';
import { CYCLES, indexAt, type StoredSeries, type SunEvent } from '@/core/almanac/panchanga/year-columns';
import type { Bilingual } from '@/core/text/language';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats, type Cell, type Place } from '../tables/table';
import type { Sky } from './calculate';

const HOUR_MS = DAY_MS / 24;

interface Element {
  readonly series: StoredSeries;
  /** How many spans of the series make one of the element. */
  readonly width: number;
  readonly name: (number: number) => Bilingual;
  /** A printed time further than this from the calculated one is taken for a slip. */
  readonly hours: number;
}

const ELEMENTS = {
  tithi: { series: 'karana', width: 2, name: tithiName, hours: 9 },
  nakshatra: { series: 'nakshatra', width: 1, name: nakshatraName, hours: 9 },
  yoga: { series: 'yoga', width: 1, name: yogaName, hours: 9 },
  karana: { series: 'karana', width: 1, name: karanaName, hours: 9 },
  moon_sign: { series: 'moonSign', width: 1, name: rashiName, hours: 9 },
  sun_sign: { series: 'sunSign', width: 1, name: rashiName, hours: 48 },
  jupiter_sign: { series: 'jupiterSign', width: 1, name: rashiName, hours: 60 * 24 },
} satisfies Record<string, Element>;

type Heading = keyof typeof ELEMENTS;
const HEADINGS = Object.keys(ELEMENTS) as Heading[];

const ELEMENT_COLUMNS = Object.fromEntries(
  HEADINGS.flatMap((heading): [string, Cell<unknown>][] => {
    const { series, width, name } = ELEMENTS[heading];
    return [
      [heading, cell.optional(cell.numberOrName(CYCLES[series] / width, name))],
      [`${heading}_end`, cell.optional(cell.time)],
    ];
  }),
) as Record<Heading, Cell<number[] | undefined>> & Record<`${Heading}_end`, Cell<number | undefined>>;

/** A bound of a timeline, and the moment that a row gives it. */
interface Move {
  readonly row: Place;
  readonly heading: Heading;
  readonly index: number;
  readonly to: Instant;
}

function shown(instant: Instant, calendar: Calendar): string {
  const { day, minute } = packClock(instant);
  return `${isoTime(minute)} on ${calendar.hasDay(day) ? isoDate(calendar.toBs(day)) : `AD ${isoDate(dayToAd(day))}`}`;
}

/** The bound nearest to a moment at which one of the wanted values ends. */
function nearestEnd(
  sky: Sky,
  { series, width }: Element,
  wanted: readonly number[],
  instant: Instant,
): number {
  const { numbers, bounds } = sky[series];
  const here = indexAt(bounds, instant);
  let best = -1;
  for (let index = here - CYCLES[series] * 2; index <= here + CYCLES[series] * 2; index++) {
    if (!wanted.includes((numbers[index - 1] ?? NaN) / width)) continue;
    if (best < 0 || Math.abs(bounds[index]! - instant) < Math.abs(bounds[best]! - instant)) best = index;
  }
  return best;
}

function applyMoves(sky: Sky, moves: readonly Move[]): void {
  const made = new Map<string, Move>();
  for (const move of moves) {
    const { series } = ELEMENTS[move.heading];
    const other = made.get(`${series} ${move.index}`);
    if (other && other.to !== move.to)
      refuse(
        move.row,
        `${move.heading}_end is the same moment as ${other.heading}_end on line ${other.row.line}, but their times differ.`,
      );
    made.set(`${series} ${move.index}`, move);
    sky[series].bounds[move.index] = move.to;
  }
  for (const { row, heading, index, to } of moves) {
    const { series } = ELEMENTS[heading];
    const { bounds } = sky[series];
    if (to <= bounds[index - 1]! || to >= bounds[index + 1]!)
      refuse(row, `${heading}_end leaves no time for the ${series} next to it.`);
  }
}

/** Puts the printed times of overrides.csv in place of the calculated ones. */
export function applyOverrides(sky: Sky, sources: string, calendar: Calendar): void {
  const rows = readTable(sources, 'overrides.csv', {
    date: cell.bsDay(calendar),
    sunrise: cell.optional(cell.time),
    sunset: cell.optional(cell.time),
    ...ELEMENT_COLUMNS,
  });
  type OverrideRow = (typeof rows)[number];
  const sunriseOf = (day: DayNumber) => sky.sunrise[day - sky.firstDay]!;

  function moveSun(event: SunEvent): void {
    const given = rows.filter((row) => row[event] !== undefined);
    refuseRepeats(given, ({ date }) => `The ${event} of ${isoDate(calendar.toBs(date))}`);
    for (const row of given) {
      const calculated = sky[event][row.date - sky.firstDay]!;
      const printed = packInstant(row.date, row[event]!);
      if (Math.abs(printed - calculated) > HOUR_MS / 2)
        refuse(
          row,
          `${event} is over half an hour from the calculated ${shown(calculated, calendar)}. Use the 24-hour clock.`,
        );
      sky[event][row.date - sky.firstDay] = printed;
    }
  }

  function movesOf(row: OverrideRow, heading: Heading): Move[] {
    const [wanted, minute] = [row[heading], row[`${heading}_end`]];
    if (minute === undefined) return [];
    if (!wanted) refuse(row, `${heading}_end needs the ${heading} that ends then.`);
    const element = ELEMENTS[heading];
    // A patro's day runs from sunrise to sunrise, so an earlier hour is the next morning's.
    const written = packInstant(row.date, minute);
    const to = written < sunriseOf(row.date) ? addMs(written, DAY_MS) : written;
    const index = nearestEnd(sky, element, wanted, to);
    const calculated =
      sky[element.series].bounds[index] ?? refuse(row, `That ${heading} does not end near this date.`);
    if (Math.abs(to - calculated) > element.hours * HOUR_MS)
      refuse(
        row,
        `${heading}_end reads as ${shown(to, calendar)}, too far from the calculated ${shown(calculated, calendar)}.`,
      );
    return [{ row, heading, index, to }];
  }

  /** A value without a time moves nothing, so it has to be the one that holds at sunrise. */
  function checkUntimed(row: OverrideRow, heading: Heading): void {
    const wanted = row[heading];
    if (!wanted || row[`${heading}_end`] !== undefined) return;
    const { series, width, name } = ELEMENTS[heading];
    const holding = Math.ceil(sky[series].numbers[indexAt(sky[series].bounds, sunriseOf(row.date))]! / width);
    if (!wanted.includes(holding))
      refuse(
        row,
        `The ${heading} at sunrise is ${holding} (${name(holding).en}). To change it, give the printed end time that falls near this sunrise.`,
      );
  }

  moveSun('sunrise');
  moveSun('sunset');
  applyMoves(
    sky,
    rows.flatMap((row) => HEADINGS.flatMap((heading) => movesOf(row, heading))),
  );
  for (const row of rows) for (const heading of HEADINGS) checkUntimed(row, heading);
}
