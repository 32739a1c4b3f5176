import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { watchFile } from '../files/watched-file';
import { cdnCaching } from '../http/caching';
import { HttpError } from '../http/errors';
import { followFeed } from './feed';
import { ratesFile, readStoredRates } from './store';

const CACHING = cdnCaching(300);

export async function forexRoutes(
  app: FastifyInstance,
  { dataDir, now, feedUrl }: ServerContext & { feedUrl?: string },
): Promise<void> {
  const stored = watchFile(app, ratesFile(dataDir), readStoredRates);

  app.get('/forex', async (_request, reply) => {
    if (stored.value) return reply.headers(CACHING).send(stored.value);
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
