import type { Planets } from '../almanac/planets/section';
import { addMs, type Instant, type Interval } from '../dates/types';
import { houseFrom } from '../sky/grahas';
import { YEAR_MS } from './dashas';

export interface SaturnStay extends Interval {
  readonly sign: number;
}

/** Saturn goes back and forth, so there can be gaps between a passage's stays. */
export interface SaturnPassage extends Interval {
  readonly kind: 'sadeSati' | 'adhaiya';
  readonly stays: readonly SaturnStay[];
}

const KIND_OF_HOUSE: Partial<Record<number, SaturnPassage['kind']>> = {
  12: 'sadeSati',
  1: 'sadeSati',
  2: 'sadeSati',
  4: 'adhaiya',
  8: 'adhaiya',
};

/** Saturn is back within this time if it turns back at all. */
const LONGEST_GAP_MS = YEAR_MS;
const LONGEST_PASSAGE_MS = 10 * YEAR_MS;

/** Every Sade Sati and adhaiya of a rashi that ends after `from`, as far as the pack knows its end. */
export function saturnPassages(planets: Planets, rashi: number, from: Instant): SaturnPassage[] {
  const reach = { start: addMs(from, -LONGEST_PASSAGE_MS), end: addMs(from, 120 * YEAR_MS) };
  const ingresses = planets.ingresses('saturn', reach);
  const passages: SaturnPassage[] = [];
  ingresses.slice(0, -1).forEach(({ at: start, sign }, index) => {
    const kind = KIND_OF_HOUSE[houseFrom(rashi, sign)];
    if (!kind) return;
    const stay = { sign, start, end: ingresses[index + 1]!.at };
    const goesOn = start - (passages.at(-1)?.end ?? -Infinity) < LONGEST_GAP_MS;
    const stays = [...(goesOn ? passages.pop()!.stays : []), stay];
    passages.push({ kind, start: stays[0]!.start, end: stay.end, stays });
  });
  return passages.filter(({ end }) => end > from && end + LONGEST_GAP_MS < ingresses.at(-1)!.at);
}
