import type { Almanac } from '../almanac/pack/types';
import { birthOf, patroMoon, quartersDuring } from './birth';
import type { Clues } from './person';
import {
  fitsChina,
  nakshatraOf,
  only,
  padaOf,
  quarterAt,
  quartersOfChina,
  rashiOf,
  valuesOf,
} from './quarters';
import { readName } from './syllables';

/** Where a person's Moon is or, if that is not certain, everywhere that it may be. */
export interface Star {
  /** "given" is a rashi or a nakshatra with neither a birth nor a name behind it. */
  readonly basis: 'birth' | 'name' | 'given';
  readonly quarters: readonly number[];
  readonly rashis: readonly number[];
  readonly nakshatras: readonly number[];
  /** Each of these is set only where it is certain. */
  readonly rashi?: number;
  readonly nakshatra?: number;
  readonly pada?: number;
}

function starIn(basis: Star['basis'], quarters: readonly number[]): Star {
  const [rashis, nakshatras] = [valuesOf(quarters, rashiOf), valuesOf(quarters, nakshatraOf)];
  const certain = { rashi: only(rashis), nakshatra: only(nakshatras), pada: only(quarters.map(padaOf)) };
  return { basis, quarters, rashis, nakshatras, ...certain };
}

function calculated(almanac: Almanac, clues: Clues): Star | undefined {
  const birth = birthOf(almanac, clues.birth);
  if (birth?.at !== undefined)
    return starIn('birth', [quarterAt(birth.modern?.moon ?? patroMoon(almanac.panchanga, birth.at))]);
  const readings = readName(clues.nwaranName ?? '');
  const chosen = readings.find(({ syllable }) => syllable.ne === clues.syllable);
  const named = chosen?.quarters ?? readings.flatMap(({ quarters }) => quarters);
  if (!birth) return named.length > 0 ? starIn('name', named) : undefined;
  // A nwaran name was given by the time of birth, so one that fits the day stands for the forgotten time.
  const ofDay = quartersDuring(almanac.panchanga, birth.wholeDay);
  const shared = ofDay.filter((quarter) => named.includes(quarter));
  return starIn('birth', shared.length > 0 ? shared : ofDay);
}

/** The china first, then the birth, then the nwaran name. It needs no ephemeris, and never guesses. */
export function starOf(almanac: Almanac, clues: Clues): Star | undefined {
  const found = calculated(almanac, clues);
  if (!clues.rashi && !clues.nakshatra) return found;
  const agreed = found?.quarters.filter((quarter) => fitsChina(clues, quarter)) ?? [];
  const quarters = agreed.length > 0 ? agreed : quartersOfChina(clues);
  return quarters.length > 0 ? starIn(found?.basis ?? 'given', quarters) : found;
}
