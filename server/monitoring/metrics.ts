import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Health } from './health';

const SECONDS = [0.005, 0.025, 0.1, 0.5, 1, 2.5, 10, 30];

/**
 * Counts the requests to `app`, and serves the figures on a port of their own, which no proxy rule for
 * the app can expose. A request is known only by its route's pattern and its status.
 */
export function serveMetrics(
  app: FastifyInstance,
  address: { host: string; port: number },
  health: () => Promise<Health>,
): void {
  const register = new Registry();
  const named = (name: string, help: string) => ({ name: `ghadipala_${name}`, help, registers: [register] });
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    ...named('request_duration_seconds', 'Time taken to answer a request.'),
    labelNames: ['route', 'status'],
    buckets: SECONDS,
  });
  const ratesAge = new Gauge(named('rates_age_days', 'Age of the exchange rates; +Inf without any.'));
  const packVersion = new Gauge(named('pack_version', 'Version of the published pack; 0 without one.'));
  const damaged = new Gauge({ ...named('file_damaged', '1 while a file is refused.'), labelNames: ['file'] });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = { route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const metrics = fastify({ forceCloseConnections: true });
  metrics.get('/metrics', async (_request, reply) => {
    const { rates, pack } = await health();
    ratesAge.set(rates.ageDays ?? Infinity);
    packVersion.set(pack.version ?? 0);
    damaged.set({ file: 'rates' }, Number(rates.fault === 'damaged'));
    damaged.set({ file: 'pack' }, Number(pack.fault === 'damaged'));
    return reply.type(register.contentType).send(await register.metrics());
  });
  app.addHook('onReady', async () => app.log.info({ url: await metrics.listen(address) }, 'Serving metrics'));
  app.addHook('onClose', () => metrics.close());
}
