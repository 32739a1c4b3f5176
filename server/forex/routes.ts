import type { FastifyInstance } from 'fastify';
import { historyQuerySchema, type LatestRates, type RateTable } from '@/core/api/forex';
import { addDays } from '@/core/dates/types';
import { dayOfRates, historyOf, SPAN_DAYS } from '@/core/forex/history';
import type { ServerContext } from '../context';
import { watchFile, type WatchedFile } from '../files/watched-file';
import { cdnCaching } from '../http/caching';
import { HttpError, readQuery } from '../http/errors';
import { keepPrepared, sendPrepared } from '../http/prepared';
import { followFeed } from './feed';
import { historyFile, readStoredHistory } from './history';
import { dateOfDay } from './nepal-date';

const CACHING = cdnCaching(300);

interface ForexOptions extends ServerContext {
  rates: WatchedFile<RateTable>;
  feedUrl?: string;
}

export async function forexRoutes(
  app: FastifyInstance,
  { dataDir, now, rates, feedUrl }: ForexOptions,
): Promise<void> {
  const history = watchFile(app.log, historyFile(dataDir), readStoredHistory);
  const prepared = keepPrepared();

  /** An answer that follows from the current table and the days before it. */
  async function answer(name: string, write: (table: RateTable, earlier: RateTable[]) => unknown) {
    const { value: table, damaged } = await rates();
    if (!table) {
      const cause = damaged
        ? 'The stored rates are damaged. The log has the cause.'
        : 'No exchange rates have been imported yet.';
      throw new HttpError(503, 'no-rates', cause);
    }
    const { value: kept } = await history();
    return prepared(name, [table, kept], () =>
      write(table, kept?.filter(({ publishedOn }) => publishedOn < table.publishedOn) ?? []),
    );
  }

  app.get('/forex', { compress: false }, async (_request, reply) => {
    const latest = await answer('latest', (table, earlier): LatestRates => ({
      ...table,
      previous: earlier.at(-1),
    }));
    return sendPrepared(reply.headers(CACHING), latest);
  });

  app.get('/forex/history', { compress: false }, async (request, reply) => {
    const { currency, to } = readQuery(historyQuerySchema, request);
    const year = await answer(`${currency} ${to}`, (table, earlier) => {
      const last = to ?? table.publishedOn;
      const first = dateOfDay(addDays(dayOfRates(last), 1 - SPAN_DAYS.year));
      const tables = [...earlier, table].filter(
        ({ publishedOn }) => publishedOn >= first && publishedOn <= last,
      );
      const rate = tables.flatMap((each) => each.rates).findLast((each) => each.currency === currency);
      if (!rate) throw new HttpError(404, 'no-history', `There are no rates for ${currency} in that year.`);
      return historyOf(tables, rate);
    });
    return sendPrepared(reply.headers(CACHING), year);
  });

  if (feedUrl) {
    let stop: (() => Promise<void>) | undefined;
    app.addHook('onReady', async () => {
      stop = followFeed({ url: feedUrl, dataDir, now, log: app.log });
    });
    app.addHook('onClose', async () => stop?.());
  }
}
