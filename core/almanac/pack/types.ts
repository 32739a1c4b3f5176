import type { DayNumber, Instant } from '../../dates/types';
import type { Paksha } from '../panchanga/names';
import type { AlmanacBase } from '../panchanga/types';
import type * as sections from './sections';
import type { PackBase } from './years-schema';

type Sections = typeof sections;
export type SectionName = keyof Sections;
type StoredSections = { [Name in SectionName]: Parameters<Sections[Name]['open']>[0] };
export type OpenedSections = { readonly [Name in SectionName]: ReturnType<Sections[Name]['open']> };

/** A pack as today's builder writes it. */
export interface Pack extends PackBase, StoredSections {
  format: number;
  version: number;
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

/** An opened pack. A year is decoded when something first asks for it. */
export interface Almanac extends AlmanacBase, OpenedSections {
  readonly version: number;
  entry(day: DayNumber): DayEntry;
}
