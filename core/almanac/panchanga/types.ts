import type { Calendar } from '../../dates/calendar';
import type { DayNumber, Instant, Interval } from '../../dates/types';
import type { Method } from '../../sky/methods';

/** What changes at known moments: tithi 1–30, nakshatra and yoga 1–27, karana 1–60, signs 1–12. */
export type Series = 'tithi' | 'nakshatra' | 'yoga' | 'karana' | 'moonSign' | 'sunSign' | 'jupiterSign';

/** One value of a series, for as long as it holds. */
export interface Span extends Interval {
  readonly number: number;
}

/** An amanta month: new moon to new moon. */
export interface LunarMonth extends Interval {
  /** 1 is Vaishakha, 12 is Chaitra. */
  readonly number: number;
  readonly adhik: boolean;
  /** A kshaya month also bears the next month's name. */
  readonly kshaya: boolean;
  /** The BS year in which this run of months, Vaishakha to Chaitra, began. */
  readonly lunarYear: number;
}

/** The Sun and Moon over Kathmandu, to the minute. */
export interface Panchanga {
  /** Also answers for the day before the calendar's first and the day after its last. */
  sunrise(day: DayNumber): Instant;
  sunset(day: DayNumber): Instant;
  at(series: Series, instant: Instant): Span;
  /** Every span that overlaps the interval, in order and uncut. */
  during(series: Series, interval: Interval): Span[];
  lunarMonthAt(instant: Instant): LunarMonth;
  /** The months of a lunar year that touch the calendar, in order. */
  lunarMonths(lunarYear: number): readonly LunarMonth[];
  tithiOf(month: LunarMonth, tithi: number): Span;
}

export interface Approval {
  readonly authority: string;
  readonly reference: string;
  /** BS "YYYY-MM-DD". */
  readonly date: string;
}

/** How far a year's figures can be trusted. */
export interface YearStatus {
  readonly months: 'published' | 'disputed' | 'provisional';
  readonly panchanga: 'checked' | 'calculated' | 'provisional';
  readonly method: Method;
  readonly approval?: Approval;
}

/** The part of a pack on which its festivals, holidays and muhurats stand. */
export interface AlmanacBase {
  readonly calendar: Calendar;
  readonly panchanga: Panchanga;
  /** Throws a `DateError` for a year that the pack lacks. */
  status(bsYear: number): YearStatus;
}
