import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { rashifalQuerySchema, type Rashifal, type RashifalQuery } from '@/core/api/rashifal';
import { DateError } from '@/core/dates/errors';
import type { Almanac } from '@/core/pack/types';
import type { ServerContext } from '../context';
import { watchFile } from '../files/watched-file';
import { HttpError, readQuery } from '../http/errors';
import { prepareJson, sendPrepared, type Prepared } from '../http/prepared';
import { SIGNED_PACK_FILE } from '../packs/routes';
import { almanacAfter, BUNDLED_ALMANAC } from './almanac';
import { composeRashifal } from './compose';
import { OWN_TEXTS_FILE, readOwnTable, readOwnTexts, slotOf, type OwnTable } from './own-texts';

/** The app keeps its own copy; a CDN shows an astrologer's correction within five minutes. */
const CACHING = 'public, max-age=0, s-maxage=300';

/** About a year of daily readings, or thirty yearly ones. */
const CACHED_CHARACTERS = 2_500_000;

/** The answers that follow from one pack and one state of the astrologer's file. */
function createEdition(almanac: Almanac, table: OwnTable | undefined) {
  const own = readOwnTexts(table ?? [], almanac.calendar);
  const periods = new LRUCache<string, { texts: Rashifal[]; answers: Prepared[] }>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: ({ texts }) =>
      texts.reduce((sum, { textNe, textEn }) => sum + textNe.length + textEn.length, 0),
  });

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

  function answer(query: RashifalQuery): Prepared {
    const { key, sign = 0 } = query;
    let period = periods.get(key);
    if (!period) periods.set(key, (period = { texts: write(query), answers: [] }));
    return (period.answers[sign] ??= prepareJson(sign ? period.texts[sign - 1] : period.texts));
  }

  return { almanac, table, faults: own.faults, answer };
}

export async function rashifalRoutes(app: FastifyInstance, { dataDir }: ServerContext): Promise<void> {
  const file = join(dataDir, OWN_TEXTS_FILE);
  const ownTable = watchFile(app, file, readOwnTable);
  const published = watchFile(app, join(dataDir, SIGNED_PACK_FILE), almanacAfter);
  // Every phone asks for the same few periods, and checking a query costs more than answering it.
  const queries = new LRUCache<string, RashifalQuery>({ max: 128 });
  let edition = createEdition(BUNDLED_ALMANAC, undefined);

  app.get('/rashifal', (request, reply) => {
    let query = queries.get(request.url);
    if (!query) queries.set(request.url, (query = readQuery(rashifalQuerySchema, request)));
    const almanac = published() ?? BUNDLED_ALMANAC;
    const table = ownTable();
    if (edition.almanac !== almanac || edition.table !== table) {
      edition = createEdition(almanac, table);
      for (const cause of edition.faults) app.log.error({ file, cause }, 'A row was ignored');
    }
    sendPrepared(reply, edition.answer(query), CACHING);
  });
}
