import type { DayNumber, Instant } from '../../dates/types';
import type { Bilingual } from '../../text/language';
import type { Rule } from '../observance/rule';

/** Home names major ones, the grid also marks notable ones, and Day Detail lists all. */
export const FESTIVAL_RANKS = ['major', 'notable', 'minor'] as const;
export type FestivalRank = (typeof FESTIVAL_RANKS)[number];

/** Days that come round each fortnight or month under changing names. */
export const FESTIVAL_SERIES = ['ekadashi', 'purnima', 'aunsi'] as const;
export type FestivalSeries = (typeof FESTIVAL_SERIES)[number];

export interface Festival {
  readonly id: string;
  readonly name: Bilingual;
  /** Fits a cell of the month's grid. Every major festival has one. */
  readonly shortName?: Bilingual;
  readonly rank: FestivalRank;
  readonly about?: Bilingual;
  /** Other names that people search by. */
  readonly alsoCalled?: readonly string[];
  /** Each turn of a series has one such festival, but two on the same day in a kshaya month. */
  readonly series?: FestivalSeries;
  /** For a Vaishnava fast, the Ekadashi that Smartas keep the day before. It is listed only when they differ. */
  readonly vaishnavaOf?: string;
  /** "lunar" when its day hangs on a lunar month's name; "announced" when it has no rule at all. */
  readonly dating?: 'lunar' | 'announced';
  /** Dates it for a city abroad. Nepal's days are stored, since a published date may overrule it. */
  readonly rule?: Rule;
  /** It belongs to a place in Nepal, as a jatra does, and has no other day abroad. */
  readonly nepalOnly?: boolean;
  /** A sait is announced for it each year, some weeks before. */
  readonly hasSait?: boolean;
}

export interface FestivalDay {
  readonly festival: Festival;
  readonly day: DayNumber;
  /** The auspicious moment that the committee announced. */
  readonly sait?: Instant;
  /** It falls around a kshaya month on which the committee has yet to rule, and may move. */
  readonly unsettled?: boolean;
}

/** The id of the scope that is everyone. */
export const NATIONAL = 'national';

/** Whom a holiday is for. */
export interface HolidayScope {
  readonly id: string;
  readonly name: Bilingual;
  /** For a province, or a part of one, the province's id. Their lists are partial, and never projected. */
  readonly province?: string;
}

/** Dated by the notice; left open by it and reported later; still open; or usual, with no notice out. */
export const HOLIDAY_BASES = ['gazetted', 'reported', 'undated', 'expected'] as const;
export type HolidayBasis = (typeof HOLIDAY_BASES)[number];

/** One day off. A holiday of several days, such as Dashain's, is one of these for each. */
export interface Holiday {
  readonly id: string;
  /** The festival that it is given for, where that is a single one. */
  readonly festivalId?: string;
  readonly name: Bilingual;
  readonly scope: HolidayScope;
  /** Missing where the notice gives no date and none was reported. */
  readonly day?: DayNumber;
  readonly basis: HolidayBasis;
}

export interface Festivals {
  all(): readonly Festival[];
  byId(id: string): Festival | undefined;
  /** Highest rank first. */
  on(day: DayNumber): readonly FestivalDay[];
  inYear(bsYear: number): readonly FestivalDay[];
  /** One festival's days in a year. Much cheaper than searching `inYear`. */
  daysOf(id: string, bsYear: number): readonly FestivalDay[];
  /** Its first day on or after `from`. */
  next(id: string, from: DayNumber): FestivalDay | undefined;
}

export interface Holidays {
  scopes(): readonly HolidayScope[];
  /** Whether the pack holds the government's notice for that year. */
  hasNotice(bsYear: number): boolean;
  /** Who issued that notice. */
  source(bsYear: number): Bilingual | undefined;
  /** The first year that has a notice. Earlier years list no holidays. */
  readonly firstYear: number;
  /** The day's holidays under a notice, national ones first; never expected ones. */
  on(day: DayNumber): readonly Holiday[];
  /** The same or, in a year with no notice yet, the expected ones. */
  declaredOrExpectedOn(day: DayNumber): readonly Holiday[];
  /** By date, with undated ones last. After the last notice, the usual holidays as expected. */
  inYear(bsYear: number): readonly Holiday[];
  isWeeklyDayOff(day: DayNumber): boolean;
}
