import { LRUCache } from 'lru-cache';
import type { Rashifal, RashifalQuery } from '@/core/api/rashifal';
import { DateError } from '@/core/dates/errors';
import type { Almanac } from '@/core/almanac/pack/types';
import { HttpError } from '../http/errors';
import { composeRashifal } from './compose';
import { readOwnTexts, slotOf, type OwnTable } from './own-texts';

/** About a year of daily readings, or thirty yearly ones. */
const CACHED_CHARACTERS = 2_500_000;

/** The answers that follow from one pack and one state of the astrologer's file. */
export function createEdition(almanac: Almanac, table: OwnTable | undefined) {
  const own = readOwnTexts(table ?? [], almanac.calendar);

  function write({ period, key }: RashifalQuery): Rashifal[] {
    try {
      return composeRashifal(almanac, period, key).map((composed) => {
        const text = own.texts.get(slotOf(key, composed.sign));
        return { ...composed, textNe: text?.ne || composed.textNe, textEn: text?.en || composed.textEn };
      });
    } catch (error) {
      throw error instanceof DateError
        ? new HttpError(400, 'bad-request', `key is not in the calendar. ${error.message}`)
        : error;
    }
  }

  /** All twelve signs' texts, by the period's key. */
  function createCache() {
    const periods = new LRUCache<string, Rashifal[], RashifalQuery>({
      maxSize: CACHED_CHARACTERS,
      sizeCalculation: (texts) =>
        texts.reduce((sum, { textNe, textEn }) => sum + textNe.length + textEn.length, 0),
      memoMethod: (_key, _stale, { context }) => write(context),
    });
    return {
      ready: (query: RashifalQuery) => periods.get(query.key),
      read: (query: RashifalQuery) => periods.memo(query.key, { context: query }),
    };
  }

  // Kept apart, so that a walk through other periods cannot push out the ones that every phone wants.
  return { almanac, table, faults: own.faults, current: createCache(), others: createCache() };
}
