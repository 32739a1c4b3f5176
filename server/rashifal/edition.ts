import { LRUCache } from 'lru-cache';
import { MAX_ANSWER_BYTES } from '@/core/api/patience';
import type { Rashifal, RashifalQuery } from '@/core/api/rashifal';
import { nextKey } from '@/core/api/rashifal-period';
import { DateError } from '@/core/dates/errors';
import type { Almanac } from '@/core/almanac/pack/types';
import { HttpError } from '../http/errors';
import { composeRashifal } from './compose';
import { readOwnTexts, slotOf, type OwnTable } from './own-texts';

/** Some months of daily readings, or thirty yearly ones. */
const CACHED_BYTES = 5_000_000;

const bytesOf = (texts: Rashifal[]) => Buffer.byteLength(JSON.stringify(texts));

/** The answers that follow from one pack and one state of the astrologer's file. */
export function createEdition(almanac: Almanac, table: OwnTable | undefined) {
  const own = readOwnTexts(table ?? [], almanac.calendar);

  function write({ period, key }: RashifalQuery): Rashifal[] {
    try {
      return composeRashifal(almanac, period, key).map((composed) => {
        const text = own.texts.get(slotOf(key, composed.sign));
        if (!text) return composed;
        return {
          ...composed,
          textNe: text.ne || composed.textNe,
          textEn: text.en || composed.textEn,
          outline: undefined,
        };
      });
    } catch (error) {
      throw error instanceof DateError
        ? new HttpError(400, 'bad-request', `key is not in the calendar. ${error.message}`)
        : error;
    }
  }

  /** All twelve signs' texts, by the period's key. */
  const periods = new LRUCache<string, Rashifal[], RashifalQuery>({
    maxSize: CACHED_BYTES,
    sizeCalculation: bytesOf,
    memoMethod: (_key, _stale, { context }) => write(context),
  });

  /** The period and those ahead of it. An astrologer's long texts may leave room for fewer than were asked for. */
  function withAhead({ period, key, ahead = 0 }: RashifalQuery): Rashifal[] {
    const texts: Rashifal[] = [];
    let room = MAX_ANSWER_BYTES;
    let next: string | undefined = key;
    for (let step = 0; next && step <= ahead; step++) {
      const twelve = periods.memo(next, { context: { period, key: next } });
      room -= bytesOf(twelve);
      if (step > 0 && room < 0) break;
      texts.push(...twelve);
      next = nextKey(almanac.calendar, period, next);
    }
    return texts;
  }

  return {
    almanac,
    table,
    faults: own.faults,
    isWritten: ({ key, ahead }: RashifalQuery) => !ahead && periods.has(key),
    answer: (query: RashifalQuery) =>
      query.sign ? periods.memo(query.key, { context: query })[query.sign - 1] : withAhead(query),
  };
}
