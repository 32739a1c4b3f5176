import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { watchFile } from '../files/watched-file';
import { HttpError } from '../http/errors';
import { prepareJson, sendPrepared } from '../http/prepared';
import { followFeed } from './feed';
import { ratesFile, readStoredRates } from './store';

/** The app keeps its own copy, so it always asks again; a CDN asks every five minutes. */
const CACHING = 'public, max-age=0, s-maxage=300';

export async function forexRoutes(
  app: FastifyInstance,
  { dataDir, now, feedUrl }: ServerContext & { feedUrl?: string },
): Promise<void> {
  const stored = watchFile(app, ratesFile(dataDir), (text) => prepareJson(readStoredRates(text)));

  app.get('/forex', (_request, reply) => {
    if (stored.value) return sendPrepared(reply, stored.value, CACHING);
    const cause = stored.damaged
      ? 'The stored rates are damaged. The log has the cause.'
      : 'No exchange rates have been imported yet.';
    throw new HttpError(503, 'no-rates', cause);
  });

  if (feedUrl) {
    let stop: (() => Promise<void>) | undefined;
    app.addHook('onReady', async () => {
      stop = followFeed({ url: feedUrl, dataDir, now, log: app.log });
    });
    app.addHook('onClose', async () => stop?.());
  }
}
