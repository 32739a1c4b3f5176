import { join } from 'node:path';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import fastify, { type FastifyInstance } from 'fastify';
import { asInstant } from '../core/dates/types';
import type { ServerContext } from './context';
import { watchFile } from './files/watched-file';
import { forexRoutes } from './forex/routes';
import { ratesFile, readStoredRates } from './forex/store';
import { AnonymousLog } from './http/anonymous-log';
import { HttpError, sendError } from './http/errors';
import { limitRate } from './http/rate-limit';
import { readHealth } from './monitoring/health';
import { serveMetrics } from './monitoring/metrics';
import { packRoutes, readSignedPack, SIGNED_PACK_FILE } from './packs/routes';
import { palmRoutes } from './palm/routes';
import { rashifalRoutes } from './rashifal/routes';
import type { Settings } from './settings';

/** No route takes a JSON or text body. The palm route limits its own upload. */
const BODY_LIMIT = 1024;

/** Twice as long as the app waits for an answer. */
const REQUEST_TIMEOUT_MS = 60_000;

export interface Surroundings {
  now?: ServerContext['now'];
  logTo?: { write(line: string): void };
}

export async function buildServer(
  settings: Settings,
  { now = () => asInstant(Date.now()), logTo }: Surroundings = {},
): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, stream: logTo },
    logController: new AnonymousLog(),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not-found', 'There is no such route.');
  });

  // Every answer is public and no call carries credentials, so any site may ask.
  await app.register(cors, { origin: '*', exposedHeaders: ['ETag', 'Retry-After'], maxAge: 86_400 });
  // Weak, because an answer's encodings share one tag.
  await app.register(etag, { weak: true });
  // On a day's texts Brotli takes four times as long as gzip, and saves nothing.
  await app.register(compress, { encodings: ['gzip', 'identity'], globalDecompression: false });

  const rates = watchFile(app.log, ratesFile(settings.DATA_DIR), readStoredRates);
  const pack = watchFile(app.log, join(settings.DATA_DIR, SIGNED_PACK_FILE), readSignedPack);
  const health = () => readHealth(rates, pack, now());
  if (settings.METRICS_PORT !== undefined) {
    serveMetrics(app, { host: settings.METRICS_HOST, port: settings.METRICS_PORT }, health);
  }
  app.get('/health', async (_request, reply) =>
    reply.header('cache-control', 'no-store').send(await health()),
  );

  const context: ServerContext = { dataDir: settings.DATA_DIR, now };
  await app.register(async (limited) => {
    await limitRate(limited, settings);
    await limited.register(rashifalRoutes, context);
    await limited.register(forexRoutes, { ...context, rates, feedUrl: settings.FOREX_FEED_URL });
    await limited.register(packRoutes, { published: pack });
    await limited.register(palmRoutes, { workers: settings.PALM_WORKERS });
  });
  return app;
}
