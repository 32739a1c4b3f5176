import type { Calendar } from '../../dates/calendar';
import type { DayNumber, Instant } from '../../dates/types';
import type { Festivals, Holidays } from '../festivals/types';
import type { Muhurats } from '../muhurat/types';
import type { Paksha } from '../panchanga/names';
import type { Panchanga } from '../panchanga/types';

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
  readonly method: 'surya-siddhanta' | 'modern';
  readonly approval?: Approval;
}

/** A Nepal day, with the elements that hold at sunrise in Kathmandu. */
export interface DayEntry {
  readonly day: DayNumber;
  readonly bsDate: string;
  readonly adDate: string;
  /** This and the other elements' strings are lower-case English names, such as "chatushpada". */
  readonly tithi: string;
  readonly paksha: Paksha;
  readonly vara: number;
  readonly nakshatra: string;
  readonly yoga: string;
  readonly karana: string;
  /** Nepal "HH:MM". */
  readonly sunrise: string;
  readonly sunset: string;
  readonly isHoliday: boolean;
  /** Festival ids, highest rank first. */
  readonly festivals: readonly string[];
  readonly tithiNumber: number;
  readonly nakshatraNumber: number;
  readonly yogaNumber: number;
  readonly tithiEnd: Instant;
  readonly nakshatraEnd: Instant;
  readonly yogaEnd: Instant;
  readonly karanaEnd: Instant;
}

/** The part of a pack on which its festivals, holidays and muhurats stand. */
export interface AlmanacBase {
  readonly calendar: Calendar;
  readonly panchanga: Panchanga;
  /** Throws a `DateError` for a year that the pack lacks. */
  status(bsYear: number): YearStatus;
}

/** An opened pack. A year is decoded when something first asks for it. */
export interface Almanac extends AlmanacBase {
  readonly version: number;
  readonly festivals: Festivals;
  readonly holidays: Holidays;
  readonly muhurats: Muhurats;
  entry(day: DayNumber): DayEntry;
}
