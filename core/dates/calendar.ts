import { DateError, type DateProblem, type Unsettled } from './errors';
import { adToDay, dayToAd, daysInAdMonth } from './gregorian';
import { fromIsoDate, isoDate } from './iso';
import {
  addDays,
  bsDate,
  type BsDate,
  type CivilDate,
  type DayNumber,
  type Era,
  type TableStatus,
} from './types';

const LONGEST_MONTH = 32;

export interface BsMonth {
  readonly bsYear: number;
  readonly bsMonth: number;
  readonly days: number;
  readonly adStart: string;
  readonly firstDay: DayNumber;
}

/** Converts between BS and AD by a table of month lengths alone. Refusals are `DateError`s. */
export class Calendar {
  readonly firstYear: number;
  readonly lastYear: number;
  readonly firstDay: DayNumber;
  readonly lastDay: DayNumber;
  /** The first day of every month, then the day after the last month. */
  private readonly starts: Int32Array;
  private readonly monthsPerDay: number;
  private readonly firstAdYear: number;
  private readonly statuses: readonly TableStatus[];
  /** As `starts`, for the AD years that the calendar touches. */
  private adStarts: Int32Array | undefined;

  /**
   * `monthLengths` holds twelve numbers a year, from Baisakh of `firstYear`, which begins on `firstDay`.
   * `statuses` holds one for each year.
   */
  constructor(
    firstYear: number,
    firstDay: DayNumber,
    monthLengths: readonly number[],
    statuses: readonly TableStatus[] = [],
  ) {
    this.statuses = statuses;
    this.starts = new Int32Array(monthLengths.length + 1);
    let next: number = (this.starts[0] = firstDay);
    monthLengths.forEach((length, index) => (this.starts[index + 1] = next += length));
    this.firstYear = firstYear;
    this.lastYear = firstYear + monthLengths.length / 12 - 1;
    this.firstDay = firstDay;
    this.lastDay = (next - 1) as DayNumber;
    this.monthsPerDay = monthLengths.length / (next - firstDay);
    this.firstAdYear = dayToAd(firstDay).year;
  }

  hasYear(bsYear: number): boolean {
    return Number.isInteger(bsYear) && bsYear >= this.firstYear && bsYear <= this.lastYear;
  }

  hasDay(day: DayNumber): boolean {
    return day >= this.firstDay && day <= this.lastDay;
  }

  toBs(day: DayNumber): BsDate {
    if (!this.hasDay(day)) throw new DateError(this.outOfRange('AD'));
    const { starts } = this;
    let index = Math.floor((day - this.firstDay) * this.monthsPerDay);
    while (starts[index]! > day) index--;
    while (starts[index + 1]! <= day) index++;
    const year = this.firstYear + Math.floor(index / 12);
    return { era: 'BS', year, month: (index % 12) + 1, day: day - starts[index]! + 1 };
  }

  toDate(era: Era, day: DayNumber): CivilDate {
    return era === 'BS' ? this.toBs(day) : dayToAd(day);
  }

  toDay(date: CivilDate): DayNumber {
    const found = this.locate(date);
    if (typeof found !== 'number') throw new DateError(found);
    return found;
  }

  /** The day of a stored BS "YYYY-MM-DD". */
  dayOfIso(bsIso: string): DayNumber {
    const date = fromIsoDate('BS', bsIso);
    if (!date) throw new DateError({ kind: 'unreadable' });
    return this.toDay(date);
  }

  /** The day of a date in either era, or the reason that there is none. */
  locate(date: CivilDate): DayNumber | DateProblem {
    const { era, year, month, day } = date;
    if (!Number.isInteger(month) || month < 1 || month > 12) return { kind: 'no-such-month', month };
    const starts = era === 'BS' ? this.starts : (this.adStarts ??= this.listAdStarts());
    const index = (year - (era === 'BS' ? this.firstYear : this.firstAdYear)) * 12 + month - 1;
    if (!Number.isInteger(year) || index < 0 || index >= starts.length - 1) return this.outOfRange(era);
    const daysInMonth = starts[index + 1]! - starts[index]!;
    // No table could have such a day, so this refusal rests on none.
    if (!Number.isInteger(day) || day < 1 || day > LONGEST_MONTH)
      return { kind: 'no-such-day', date, daysInMonth };
    if (day > daysInMonth) return { kind: 'no-such-day', date, daysInMonth, unsettled: this.unsettled(date) };
    const found = (starts[index]! + day - 1) as DayNumber;
    return this.hasDay(found) ? found : this.outOfRange(era);
  }

  /** Why the table may be wrong about a date's year, if it may. A refusal that rests on it says so. */
  unsettled({ era, year }: CivilDate): Unsettled | undefined {
    const status = era === 'BS' ? this.statuses[year - this.firstYear] : undefined;
    return status === 'published' ? undefined : status;
  }

  /** Undefined for a BS year that the table lacks. */
  daysInMonth(era: Era, year: number, month: number): number | undefined {
    if (era === 'AD') return daysInAdMonth(year, month);
    return this.hasYear(year) ? this.startOf(year, month + 1) - this.startOf(year, month) : undefined;
  }

  month(bsYear: number, bsMonth: number): BsMonth {
    const firstDay = this.toDay(bsDate(bsYear, bsMonth, 1));
    const days = this.startOf(bsYear, bsMonth + 1) - firstDay;
    return { bsYear, bsMonth, days, adStart: isoDate(dayToAd(firstDay)), firstDay };
  }

  year(bsYear: number): { firstDay: DayNumber; lastDay: DayNumber } {
    return { firstDay: this.toDay(bsDate(bsYear, 1, 1)), lastDay: addDays(this.startOf(bsYear, 13), -1) };
  }

  outOfRange(era: Era): DateProblem {
    return {
      kind: 'out-of-range',
      first: this.toDate(era, this.firstDay),
      last: this.toDate(era, this.lastDay),
    };
  }

  private listAdStarts(): Int32Array {
    const months = (dayToAd(this.lastDay).year + 1 - this.firstAdYear) * 12;
    return new Int32Array(months + 1).map((_, index) =>
      adToDay({ year: this.firstAdYear + Math.floor(index / 12), month: (index % 12) + 1, day: 1 }),
    );
  }

  private startOf(bsYear: number, bsMonth: number): DayNumber {
    return this.starts[(bsYear - this.firstYear) * 12 + bsMonth - 1] as DayNumber;
  }
}
