import { normalizeIP } from '@fastify/rate-limit';
import type { onRequestHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, type Instant } from '@/core/dates/types';
import { HttpError } from './errors';

/** The quietest caller is forgotten first, and it is the furthest from the limit. */
const CALLERS_REMEMBERED = 5000;

/**
 * Refuses an address that has had its requests for the minute. An IPv6 caller counts by its /64.
 *
 * @fastify/rate-limit's own hook takes three promises for each request, which puts a small answer under
 * half the speed of a bare server.
 */
export function limitRate(perMinute: number, now: () => Instant): onRequestHookHandler {
  const callers = new LRUCache<string, { since: Instant; count: number }>({ max: CALLERS_REMEMBERED });
  return ({ ip = '' }, reply, done) => {
    const address = ip.includes(':') ? normalizeIP(ip) : ip;
    const time = now();
    let minute = callers.get(address);
    if (!minute || time < minute.since || time >= minute.since + MINUTE_MS)
      callers.set(address, (minute = { since: time, count: 0 }));
    if (++minute.count <= perMinute) return done();

    const seconds = Math.ceil((minute.since + MINUTE_MS - time) / 1000);
    void reply.header('retry-after', seconds);
    done(
      new HttpError(429, 'rate-limited', `Too many requests from this address. Try again in ${seconds} s.`),
    );
  };
}
