import type { DayNumber, Instant } from '../dates/types';
import type { Bilingual } from '../text/language';

/** Home names major ones, the grid also marks notable ones, and Day Detail lists all. */
export type FestivalRank = 'major' | 'notable' | 'minor';

export interface Festival {
  readonly id: string;
  readonly name: Bilingual;
  readonly rank: FestivalRank;
  readonly about?: Bilingual;
}

export interface FestivalDay {
  readonly festival: Festival;
  readonly day: DayNumber;
  /** The auspicious moment that the committee announced. */
  readonly sait?: Instant;
}

/** Whom a holiday is for. The id of everyone is "national". */
export interface HolidayScope {
  readonly id: string;
  readonly name: Bilingual;
}

export interface Holiday {
  readonly name: Bilingual;
  readonly scope: HolidayScope;
  /** Missing where the notice gives no date and none was reported. */
  readonly day?: DayNumber;
  /** Dated by the notice; left open by it and reported later; still open; or usual, with no notice out. */
  readonly basis: 'gazetted' | 'reported' | 'undated' | 'expected';
}

export interface Festivals {
  all(): readonly Festival[];
  byId(id: string): Festival | undefined;
  /** Highest rank first. */
  on(day: DayNumber): readonly FestivalDay[];
  inYear(bsYear: number): readonly FestivalDay[];
  /** Its first day on or after `from`. */
  next(id: string, from: DayNumber): FestivalDay | undefined;
}

export interface Holidays {
  scopes(): readonly HolidayScope[];
  /** Whether the pack holds the government's notice for that year. */
  hasNotice(bsYear: number): boolean;
  /** The day's holidays under a notice; never expected ones. */
  on(day: DayNumber): readonly Holiday[];
  inYear(bsYear: number): readonly Holiday[];
  isWeeklyDayOff(day: DayNumber): boolean;
}
