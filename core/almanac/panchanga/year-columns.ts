import { DAY_MS, type DayNumber, type Instant } from '../../dates/types';
import { packClock, packInstant } from '../../dates/zone';
import { decodeMoments, decodeSpans, type Moments } from '../columns/column';
import type { LunarMonth, Series } from './types';

/** Value `i` holds from `bounds[i]` up to `bounds[i + 1]`. */
export interface Run<T> {
  readonly values: ArrayLike<T>;
  readonly bounds: Moments;
}

export type SunEvent = 'sunrise' | 'sunset';

/** How many values each stored series has. Tithis are not stored: each is two karanas. */
export const CYCLES = {
  karana: 60,
  nakshatra: 27,
  yoga: 27,
  moonSign: 12,
  sunSign: 12,
  jupiterSign: 12,
} as const;
export type StoredSeries = keyof typeof CYCLES;
export const STORED_SERIES = Object.keys(CYCLES) as StoredSeries[];

/** A year's columns, as the pack spells them. */
export type StoredYear = { year: number } & Record<SunEvent | StoredSeries | 'lunarMonth', string>;

const YEAR_MS = 365.2588 * DAY_MS;

/** The index of the value that holds at a moment, or −1 outside the run. */
export function indexAt(bounds: ArrayLike<Instant>, instant: Instant): number {
  const count = bounds.length - 1;
  const start = bounds[0]!;
  const end = bounds[count]!;
  if (!(instant >= start && instant < end)) return -1;
  // Spans are of much the same length, so the proportion is seldom more than one off.
  let index = (((instant - start) / (end - start)) * count) | 0;
  while (bounds[index]! > instant) index--;
  while (bounds[index + 1]! <= instant) index++;
  return index;
}

/** One year of a pack. Each column is decoded when it is first read. */
export class YearColumns {
  private readonly stored: StoredYear;
  private readonly origin: Instant;
  private readonly runs: Partial<Record<Series, Run<number>>> = {};
  private readonly sun: Partial<Record<SunEvent, { firstDay: DayNumber; moments: Moments }>> = {};
  private months: Run<LunarMonth> | undefined;

  constructor(stored: StoredYear, firstDay: DayNumber) {
    this.stored = stored;
    this.origin = packInstant(firstDay, 0);
  }

  sunEvent(event: SunEvent, day: DayNumber): Instant | undefined {
    let column = this.sun[event];
    if (!column) {
      const moments = decodeMoments(this.stored[event], this.origin);
      column = this.sun[event] = { firstDay: packClock(moments[0]!).day, moments };
    }
    return column.moments[day - column.firstDay];
  }

  run(series: Series): Run<number> {
    return (this.runs[series] ??= this.decode(series));
  }

  lunarMonths(): Run<LunarMonth> {
    if (this.months) return this.months;
    const { labels, bounds } = decodeSpans(this.stored.lunarMonth, this.origin);
    const values = labels.map((label, index): LunarMonth => {
      const number = parseInt(label, 10);
      const start = bounds[index]!;
      // A month starts while the Sun is in the sign of its number, so it lies whole years from that sign's middle.
      const yearsAway = Math.round((start - this.origin) / YEAR_MS - (number - 0.5) / 12);
      return {
        start,
        end: bounds[index + 1]!,
        number,
        adhik: label.endsWith('a'),
        kshaya: label.endsWith('k'),
        lunarYear: this.stored.year + yearsAway,
      };
    });
    return (this.months = { values, bounds });
  }

  private decode(series: Series): Run<number> {
    if (series === 'tithi') return pairKaranas(this.run('karana'));
    const { labels, bounds } = decodeSpans(this.stored[series], this.origin);
    const cycle = CYCLES[series];
    const values = labels.map(Number);
    for (let index = values.length; index < bounds.length - 1; index++)
      values.push((values[index - 1]! % cycle) + 1);
    return { values, bounds };
  }
}

function pairKaranas(karanas: Run<number>): Run<number> {
  const count = karanas.values.length >> 1;
  const values = new Uint8Array(count);
  const bounds = new Float64Array(count + 1);
  for (let index = 0; index < count; index++) values[index] = karanas.values[index * 2 + 1]! >> 1;
  for (let index = 0; index <= count; index++) bounds[index] = karanas.bounds[index * 2]!;
  return { values, bounds: bounds as Moments };
}
