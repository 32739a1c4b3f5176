import type { DayNumber, Instant } from '../../dates/types';
import type { Festivals, Holidays } from '../festivals/types';
import type { Muhurats } from '../muhurat/types';
import type { Paksha } from '../panchanga/names';
import type { AlmanacBase } from '../panchanga/types';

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

/** An opened pack. A year is decoded when something first asks for it. */
export interface Almanac extends AlmanacBase {
  readonly version: number;
  readonly festivals: Festivals;
  readonly holidays: Holidays;
  readonly muhurats: Muhurats;
  entry(day: DayNumber): DayEntry;
}
